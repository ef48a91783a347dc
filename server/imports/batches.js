// The embedded database has one connection, so everyone else waits for as long as a batch takes.
const CASES_IN_BATCH = 50;

export const inBatches = (cases) =>
  Array.from({ length: Math.ceil(cases.length / CASES_IN_BATCH) }, (_, place) =>
    cases.slice(place * CASES_IN_BATCH, (place + 1) * CASES_IN_BATCH),
  );
