import { findCases } from "../../../../rules/cases/caseSearch.js";
import { limits } from "../../../../rules/limits.js";
import { recordKinds } from "../../../../rules/records/recordKinds.js";

const asCases = (records) => records.map((record) => ["case", record]);
const childKinds = Object.values(recordKinds).filter(({ name }) => name !== "case");
const recordParts = ["case", ...childKinds.map(({ collection }) => collection)];

export const caseRead = (caseId) => ({
  key: `case/${caseId}`,
  path: `/cases/${encodeURIComponent(caseId)}`,
  caseId,
  recordsIn: (record) => asCases([record]),
});

/** Everything that a case's tabs show. Its summary is whatever in it is not a record, such as `history`. */
export const dashboardRead = (caseId) => ({
  key: `dashboard/${caseId}`,
  path: `${caseRead(caseId).path}/dashboard`,
  caseId,
  group: caseId,
  recordsIn: (reply) => [
    ["case", reply.case],
    ...childKinds.flatMap(({ name, collection }) =>
      (reply[collection] ?? []).map((record) => [name, record]),
    ),
  ],
  expected: (cache) => cache.ofCase(caseId),
  summarise: (reply) =>
    Object.fromEntries(Object.entries(reply).filter(([part]) => !recordParts.includes(part))),
});

export const recentCasesRead = {
  key: "recent-cases",
  path: "/cases",
  query: { sort: "recent", limit: limits.recentCases },
  group: "home",
  recordsIn: ({ items }) => asCases(items),
  summarise: ({ items }) => ({ ids: items.map(({ id }) => id) }),
};

/** One page of the case list. `previous` is the summary of the page before it. */
export const casePageRead = (filters, previous) => ({
  key: `cases/${JSON.stringify([filters, previous?.next])}`,
  path: "/cases",
  query: { ...filters, cursor: previous?.next },
  recordsIn: ({ items }) => asCases(items),
  expected(cache, { items, next }) {
    const listed = findCases(cache.all("case"), filters);
    const placeAfter = (id) => listed.findIndex((record) => record.id === id) + 1;
    const start = previous ? placeAfter(previous.lastId) || listed.length : 0;
    const onPage = listed.slice(start, next ? placeAfter(items.at(-1).id) : undefined);
    // Nothing else would ever learn that the case of a stray record is gone.
    return asCases([...onPage, ...cache.missingCaseIds().map((id) => ({ id }))]);
  },
  // It may only have changed so that it no longer fits the filters.
  recheck: ({ id }) => caseRead(id),
  summarise: ({ items, next }) => ({
    next,
    lastId: items.at(-1)?.id,
    count: (previous?.count ?? 0) + items.length,
  }),
});

export const trusteesRead = {
  key: "trustees",
  path: "/trustees",
  group: "home",
  summarise: ({ items }) => ({ items }),
};
