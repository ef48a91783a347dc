import { useCallback, useMemo, useState } from "react";
import { isTickedAtFirst, reviewAccounts } from "../../../rules/credit/creditAccounts";
import { decisionFields } from "../../../rules/credit/creditImport";
import { checkFields } from "../../../rules/fields/checkFields";
import { countOf } from "../../../rules/text";
import { importCreditors } from "../services/api/creditCalls";
import { showToast } from "../services/toast";
import { fromTyped } from "../utils/typedValues";
import { useBusyAction } from "./useBusyAction";
import { useOpenCase } from "./useOpenCase";
import { useWorkspace } from "./useSession";
import { useRecords } from "./useSynced";

const checkChoice = ({ amountText, secured }) =>
  checkFields(decisionFields, fromTyped(decisionFields, { amountCents: amountText, secured }));

/** A report's accounts, what has been chosen about each, and the import of the `ticked` ones. */
export function useCreditReview(report) {
  const workspace = useWorkspace();
  const caseRecord = useOpenCase();
  const debts = useRecords("debt", caseRecord.id);
  const accounts = useMemo(() => (report ? reviewAccounts(report, debts) : []), [report, debts]);
  const [choices, setChoices] = useState({});
  const decide = useCallback(
    (id, changes) => setChoices((all) => ({ ...all, [id]: { ...all[id], error: undefined, ...changes } })),
    [],
  );
  const choiceOn = (account) => ({
    isTicked: isTickedAtFirst(account, caseRecord),
    secured: account.secured,
    amountText: "",
    ...choices[account.id],
  });
  const ticked = accounts.filter((account) => !account.isImported && choiceOn(account).isTicked);

  function decisionOn(account) {
    const { values, errors } = checkChoice(choiceOn(account));
    if (!errors.amountCents) return values;
    decide(account.id, { error: errors.amountCents });
    throw new Error(`${account.creditor}: ${errors.amountCents}`);
  }

  async function send() {
    const decisions = Object.fromEntries(ticked.map((account) => [account.id, decisionOn(account)]));
    const { added } = await importCreditors(workspace, caseRecord.id, {
      tradelineIds: Object.keys(decisions),
      decisions,
    });
    showToast(`${countOf(added, "debt")} added`);
  }

  const { onPress: importTicked, busy: isImporting } = useBusyAction(send);
  return { accounts, ticked, choiceOn, decide, importTicked, isImporting };
}
