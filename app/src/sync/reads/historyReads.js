import { caseRead } from "./caseReads.js";

/** One page of a case's history. Only the first is kept for reading offline. */
export const historyPageRead = (caseId, cursor) => ({
  key: `history/${caseId}/${cursor ?? ""}`,
  path: `${caseRead(caseId).path}/history`,
  query: { cursor },
  caseId,
  group: cursor ? undefined : caseId,
  summarise: (page) => page,
});
