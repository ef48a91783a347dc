import { debtKind } from "../debts/debtKind.js";
import { likelyDuplicateOf } from "../debts/likelyDuplicate.js";
import { compacted, mapValues } from "../fields/fieldTree.js";
import { applyPatch, listChanges, patchOf, sameValue, valueAt } from "../patches.js";

const LONGEST_DESCRIPTION = 250;

/** The client's debts as records would hold them. A creditor is never left out for a missing detail. */
export const completedDebts = (debts = {}, assetIdFor) =>
  mapValues(debts, ({ creditorName = "Unnamed creditor", amountCents, description, collateralId, ...debt }) =>
    compacted({
      ...debt,
      creditorName,
      amountCents: amountCents ?? 0,
      secured: Boolean(debt.secured),
      collateralId: collateralId && assetIdFor(collateralId),
      description:
        amountCents === undefined
          ? `${description?.slice(0, LONGEST_DESCRIPTION) ?? "Debt"} (the client gave no amount)`
          : description,
    }),
  );

/** A debt's values after an "update". An answer that staff's own choices have made moot is dropped, not refused. */
export function revisedDebt(debt, patch, caseRecord) {
  const { priorityCents, ...values } = applyPatch(debtKind.valuesOf(debt), patch);
  const stillFits = priorityCents <= values.amountCents;
  return debtKind.check(null, { ...values, ...(stillFits && { priorityCents }) }, { caseRecord });
}

/**
 * Like mergeSection, for the case's debt records (`ours`) and the client's rows. Gives `writes` in the place of a patch:
 * `{ action, id, values }`. A likely duplicate is left for staff to decide, with the `debtId` that it may repeat.
 */
export function mergeDebts({ ours, theirs, earlier = {} }, { placed: placedBefore = {}, newId }) {
  const [writes, reviewed, placed] = [[], new Map(), { ...placedBefore }];
  const byId = new Map(ours.map((debt) => [debt.id, debt]));
  const accountedFor = new Set(Object.keys(theirs).map((id) => placed[`debts.${id}`]));
  const others = ours.filter(({ id }) => !accountedFor.has(id));

  for (const id of Object.keys({ ...earlier, ...theirs })) {
    const [name, answer = null] = [`debts.${id}`, theirs[id]];
    const changes = listChanges(earlier[id], answer);
    if (!changes.length) continue;
    const wasPlaced = name in placed;
    const debt = wasPlaced ? byId.get(placed[name]) : answer && likelyDuplicateOf(answer, others);
    const isAsImported = () =>
      debt.source === "intake" && changes.every(({ path, from }) => sameValue(valueAt(debt, path), from));

    reviewed.set(name, undefined);
    if (answer && !debt && !wasPlaced)
      writes.push({ action: "create", id: (placed[name] = newId()), values: answer });
    else if (answer && debt && wasPlaced && isAsImported())
      writes.push({ action: "update", id: debt.id, values: patchOf(changes) });
    else if (answer || debt) reviewed.set(name, { debtId: debt?.id, debtorValue: answer });
  }
  return { writes, reviewed, placed };
}
