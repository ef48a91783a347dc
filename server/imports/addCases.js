import { v7 as orderedId } from "uuid";
import { caseKind } from "../../rules/cases/caseKind.js";
import { identityKeys } from "../../rules/imports/incomingCase.js";
import { isEmpty, listChanges } from "../../rules/patches.js";
import { defaultWork } from "../../rules/tasks/defaultProcess.js";
import { sectionId, sectionKind } from "../../rules/workflow/sectionKind.js";
import { addCountedEvents } from "../calendar/countedEvents.js";
import { indexEntry } from "../cases/caseSearchSql.js";
import { missingAtFirst, seedChecklists } from "../documents/seedChecklist.js";
import { recordHistories } from "../history/historySql.js";
import { insertWork } from "../processes/applyDefaultProcess.js";
import { listDefaultProcesses } from "../processes/processStore.js";
import {
  casePages,
  identityColumns,
  insertCases,
  insertDebtorSections,
  insertIndexEntries,
} from "./importSql.js";

/** Ids that rise keep a large import at one end of each index. */
export const withNewId = (incoming) => ({ ...incoming, id: orderedId() });

export function remember(known, key, caseId) {
  if (!known.has(key)) known.set(key, []);
  known.get(key).push(caseId);
}

/** The ids of the firm's cases, oldest first, under each of their identity keys. */
export async function knownCases({ db, actor }) {
  const known = new Map();
  for await (const page of casePages(db, actor, identityColumns))
    for (const record of page) for (const key of identityKeys(record)) remember(known, key, record.id);
  return known;
}

const caseEntry = (record) => ({
  caseId: record.id,
  kind: caseKind.name,
  recordId: record.id,
  action: "create",
  changes: listChanges({}, caseKind.valuesOf(record)),
});

const sectionEntry = ({ id, caseId, payload }) => ({
  caseId,
  kind: sectionKind.name,
  recordId: id,
  action: "update",
  title: sectionKind.titleOf({ id }),
  changes: listChanges({ payload: { address: {} } }, { payload }),
});

/**
 * Adds checked cases, each `{ id, values, contact }`, with all that follows from creating one, in a few statements.
 * Unlike a case that a person creates, they count as opened by nobody.
 */
export async function addCases(request, incoming) {
  if (!incoming.length) return;
  const { db, actor } = request;
  const processes = await listDefaultProcesses(db, actor);
  const cases = incoming.map(({ id, values }) => ({ id, ...values }));
  const work = cases.map((record) => defaultWork(processes, record, Date.now()));
  const sections = incoming
    .filter(({ contact }) => !isEmpty(contact))
    .map(({ id, contact }) => ({ id: sectionId(id, "debtor"), caseId: id, payload: contact }));
  for (const [place, record] of cases.entries())
    record.missingDocuments = missingAtFirst(record) + work[place].documents.length;

  await insertCases(db, actor, cases);
  await insertIndexEntries(
    db,
    actor,
    cases.map((record) => ({ id: record.id, ...indexEntry(record) })),
  );
  await insertDebtorSections(db, actor, sections);
  await recordHistories(db, actor, [...cases.map(caseEntry), ...sections.map(sectionEntry)]);
  await seedChecklists(request, cases);
  await insertWork(request, work);
  // Last, so that the database has the statements above to work on while the first deadlines are counted.
  await addCountedEvents(request, cases);
}
