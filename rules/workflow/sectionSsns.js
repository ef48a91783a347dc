import { compacted } from "../fields/fieldTree.js";
import { isSsnMask, lastFourOf, ssnMask } from "../fields/ssnMasks.js";
import { optionsFrom } from "../fields/valueKinds.js";
import { applyPatch, patchOf, valueAt } from "../patches.js";
import { invalid } from "../problems.js";

/** Where each person's fields are in the debtor step. */
const people = Object.entries({ debtor: [], spouse: ["spouse"] });

export const showSsnFields = {
  person: {
    kind: "choice",
    label: "Person",
    initial: "debtor",
    options: optionsFrom({ debtor: "Debtor", spouse: "Joint debtor" }),
  },
};

/** The history's name for showing each person's SSN. */
export const showSsnActions = { debtor: "showSsn", spouse: "showSpouseSsn" };

export const noSsnSaved = () => invalid({ person: "No SSN has been saved for this person." });

const replaceAt = (payload, path, values) =>
  applyPatch(payload, patchOf(Object.entries(values).map(([name, to]) => ({ path: [...path, name], to }))));

/** A stored section's payload with a mask as `ssn` wherever it has `ssnLast4`. */
export const withSsnMasks = ({ payload, ssnEntries }) =>
  people.reduce((masked, [person, path]) => {
    const last4 = valueAt(payload, [...path, "ssnLast4"]);
    return last4 ? replaceAt(masked, path, { ssn: ssnMask(last4, ssnEntries[person]) }) : masked;
  }, payload);

/**
 * Splits a checked payload into what anyone may see (`payload` and `ssnEntries`) and `ssns`: by person, a number
 * that was just entered, or null where there is none.
 */
export function setSsnsApart({ payload, ssnEntries }) {
  const apart = { payload, ssnEntries: { ...ssnEntries }, ssns: {} };
  for (const [person, path] of people) {
    const ssn = valueAt(payload, [...path, "ssn"]);
    if (!isSsnMask(ssn)) apart.ssns[person] = ssn;
    if (apart.ssns[person]) apart.ssnEntries[person] = (ssnEntries[person] ?? 0) + 1;
    if (ssn) apart.payload = replaceAt(apart.payload, path, { ssn: null, ssnLast4: lastFourOf(ssn) });
  }
  return { ...apart, payload: compacted(apart.payload) };
}

/** A mask can only stand for the number that is already there. */
export const strayMaskErrors = (before, after) =>
  Object.fromEntries(
    people
      .map(([, path]) => [...path, "ssn"])
      .filter((path) => isSsnMask(valueAt(after, path)) && valueAt(after, path) !== valueAt(before, path))
      .map((path) => [path.join("."), "Enter all nine digits."]),
  );
