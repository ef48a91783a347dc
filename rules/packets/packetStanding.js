import { v5 as namedId } from "uuid";
import { wasFiled } from "../cases/caseStatus.js";
import { debtFields } from "../debts/debtFields.js";
import { checklistItems } from "../documents/checklist.js";
import { askedValues } from "../fields/answers.js";
import { compacted } from "../fields/fieldTree.js";
import { invalid } from "../problems.js";
import { readWorkflow } from "../workflow/readWorkflow.js";
import { holdsPetition, partsInCase } from "./packetParts.js";
import { checkRequirements } from "./requirements.js";

/** All that the packet's rules read of a case. `now` is an instant. */
export const packetFacts = ({ caseRecord, sections, debts, documents }, now) => ({
  workflow: readWorkflow(caseRecord, sections, debts),
  items: checklistItems(documents),
  now,
});

const digestOf = (values) => namedId(JSON.stringify(values), namedId.URL);

/** Changes with whatever a packet prints of its case. What the `court` assigns is told apart from the `answers`. */
function basisOf(template, facts) {
  const { caseRecord, debtor, assets, debts, income, expenses } = facts.workflow;
  const { chapter, chapter11Kind, debtorKind, debtorName, jointDebtorName, district } = caseRecord;
  const { trustee, caseNumber, petitionDate, first341Date } = caseRecord;
  return {
    answers: digestOf([
      [chapter, chapter11Kind, debtorKind, debtorName, jointDebtorName, district],
      [debtor, assets, income, expenses].map(compacted),
      debts.map((debt) => JSON.stringify(compacted(askedValues(debtFields, debt, facts.workflow)))).sort(),
      partsInCase(template, facts).map(({ uploads }) => uploads.map(({ storagePath }) => storagePath)),
    ]),
    court: digestOf([trustee, caseNumber, petitionDate, first341Date]),
    wasFiled: wasFiled(caseRecord),
  };
}

const filledForms = (plan) =>
  String(plan.filter(({ source }) => source === "filled").map(({ id, blank }) => `${id} ${blank.edition}`));

/** Whether a plan would fill other forms or editions than a packet did. */
export const hasOtherForms = (plan, packet) => filledForms(plan) !== packet.basis.forms;

const unmetIn = (template, facts) => checkRequirements(template, facts).filter(({ problem }) => problem);

/** What is remembered of a packet made now from a plan (see planPacket), and the `name` of its document. */
export function describePacket(template, facts, plan, attorney) {
  const { debtor, caseRecord } = facts.workflow;
  const isDraft = unmetIn(template, facts).length > 0;
  const whose = [...(debtor.lastName ?? caseRecord.debtorName)].slice(0, 44).join("");
  return {
    name: `${whose} ${isDraft ? "draft" : "filing"} packet`,
    // A copy, so that changing or deleting a template leaves the packets made from it alone.
    template,
    attorneyId: attorney?.id ?? null,
    isDraft,
    hasPetition: holdsPetition(plan),
    basis: { ...basisOf(template, facts), forms: filledForms(plan) },
  };
}

/**
 * How a case's latest packet stands: `{ document, isCurrent, hasPetition, unmet }`, where `unmet` are its template's
 * requirements that fail now (see checkRequirements). With no packet there is no `document`.
 */
export function packetStanding(packet, facts) {
  const document =
    packet && facts.items.flatMap(({ files }) => files).find(({ id }) => id === packet.documentId);
  if (!document) return { document: null, isCurrent: false, hasPetition: false, unmet: [] };
  const { template, basis: then, isDraft, hasPetition } = packet;
  const [now, unmet] = [basisOf(template, facts), unmetIn(template, facts)];
  const isFiledSince = now.wasFiled && !then.wasFiled;
  const isCurrent =
    now.answers === then.answers &&
    (isFiledSince || (now.court === then.court && isDraft === unmet.length > 0));
  return { document, isCurrent, hasPetition, unmet };
}

/** Who signs: the one named, the one who did last time, whoever makes the packet, or the firm's only attorney. */
export function signingAttorney(attorneys, { attorneyId = null, lastId, userId }) {
  const withId = (wanted) => attorneys.find(({ id }) => id === wanted);
  if (attorneyId !== null && !withId(attorneyId))
    throw invalid({ attorneyId: "Choose one of your firm's attorneys." });
  return (
    [attorneyId, lastId, userId].map(withId).find(Boolean) ??
    (attorneys.length === 1 ? attorneys[0] : undefined)
  );
}
