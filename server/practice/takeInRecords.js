import { inQuotes } from "../../rules/csv/cells.js";
import { mapValues } from "../../rules/fields/fieldTree.js";
import { identityKeys, identityOf, incomingCase, isNumberKey } from "../../rules/imports/incomingCase.js";
import { providers } from "../../rules/integrations/providers.js";
import { cleanLine } from "../../rules/text.js";
import { fullName } from "../../rules/workflow/names.js";
import { addCases, knownCases, remember, withNewId } from "../imports/addCases.js";
import { inBatches } from "../imports/batches.js";
import { takeImportTurn } from "../imports/importTurn.js";
import { insertLinks, listDeletedMarks, listLinks } from "./practiceSql.js";

const asText = (value) => (["string", "number"].includes(typeof value) ? cleanLine(String(value)) : "");

export const partnerIdOf = (record) => asText(record?.id);

/** A partner's matter or contact as an incoming draft case, or as a `fault`. A wrong contact detail is only left out. */
export function readRecord(record, defaults) {
  const partnerId = partnerIdOf(record);
  if (!/^(?!\.+$).{1,200}$/.test(partnerId)) return { fault: "One has no usable id." };
  const {
    name,
    firstName,
    lastName,
    companyName,
    jointDebtorName,
    chapter,
    district,
    caseNumber,
    phone,
    email,
  } = record;
  const { street, street2, city, state, zip, county } = record.address ?? {};
  const names = { debtorName: name, firstName, lastName, companyName, jointDebtorName };
  const contact = { phone, email, street, street2, city, state, zip, county };
  const texts = mapValues({ ...names, chapter, district, caseNumber, ...contact }, asText);
  const { faults, ...incoming } = incomingCase(texts, defaults);
  if (incoming.values) return { ...incoming, partnerId, hasChapter: Boolean(texts.chapter) };
  return { fault: `${inQuotes(texts.debtorName || fullName(texts) || partnerId)}: ${faults.join(" ")}` };
}

/** Gives the function that settles which case a record is: one that the firm has, or had, or a new one. */
async function casePlacer(request, links) {
  const { db, actor, secrets } = request;
  const [known, deleted] = [await knownCases(request), new Map()];
  for (const { fingerprint, caseId } of await listDeletedMarks(db, actor.firmId))
    remember(deleted, fingerprint, caseId);
  const casesBy = (key) =>
    key ? [...(deleted.get(secrets.fingerprint(key)) ?? []), ...(known.get(key) ?? [])] : [];
  const linked = new Set(links.map(({ caseId }) => caseId));
  const numbered = new Set([...known].flatMap(([key, ids]) => (isNumberKey(key) ? ids : [])));

  return (incoming) => {
    const { byNumber, byNameAndChapter, byName } = identityOf(incoming.values);
    // One name is two cases if the partner lists it twice, or if their numbers differ.
    const mayBeIt = (id) => !linked.has(id) && !(byNumber && numbered.has(id));
    const namesake = casesBy(incoming.hasChapter ? byNameAndChapter : byName).findLast(mayBeIt);
    const id = casesBy(byNumber).at(-1) ?? namesake;
    const placed = id ? { ...incoming, id } : { ...withNewId(incoming), isNew: true };
    if (!id) for (const key of identityKeys(incoming.values)) remember(known, key, placed.id);
    linked.add(placed.id);
    return placed;
  };
}

/** Links each record from readRecord to its case, adding those that are new. No existing case is changed. */
export async function takeInRecords(services, source, records) {
  if (!records.length) return;
  const { db } = services;
  const actor = { id: null, firmId: source.firmId, displayName: providers[source.provider].label };
  const turn = await takeImportTurn(db, source.firmId, records.length);
  try {
    const links = await listLinks(db, source);
    const taken = new Set(links.map(({ partnerId }) => partnerId));
    const place = await casePlacer({ ...services, actor }, links);
    for (const batch of inBatches(records.filter(({ partnerId }) => !taken.has(partnerId)))) {
      const placed = batch.map(place);
      await turn.commitBatch(batch.length, async (tx) => {
        await addCases(
          { ...services, actor, db: tx },
          placed.filter(({ isNew }) => isNew),
        );
        await insertLinks(tx, source, placed);
      });
    }
  } finally {
    await turn.end();
  }
}
