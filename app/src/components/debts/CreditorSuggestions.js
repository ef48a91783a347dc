import { useMemo } from "react";
import { creditorsAmong, findDebts } from "../../../../rules/debts/debtLists";
import { useFormValue } from "../../hooks/useFormValue";
import { useRead } from "../../hooks/useRead";
import { useRecords } from "../../hooks/useSynced";
import { creditorsRead } from "../../sync/reads/creditorsRead";
import { toTyped } from "../../utils/typedValues";
import { dotted } from "../../utils/when";
import Suggestions from "../forms/Suggestions";

const MOST_SUGGESTIONS = 3;

/** While a debt has no address, offers the creditors that the firm has used before, with theirs. */
export default function CreditorSuggestions({ form }) {
  const typed = useFormValue(form, ({ creditorName, address }) => (address.street ? null : creditorName));
  const { summary } = useRead(creditorsRead);
  const onDevice = useRecords("debt");
  const isWanted = typed?.length > 1;
  const known = useMemo(
    () => (isWanted ? creditorsAmong([...onDevice, ...(summary?.items ?? [])]) : []),
    [isWanted, onDevice, summary],
  );
  const offered = findDebts(known, typed ?? "").slice(0, MOST_SUGGESTIONS);

  function take(_label, place) {
    const { creditorName, address } = toTyped(form.fields, offered[place]);
    form.setValue("creditorName", creditorName);
    form.setValue("address", address);
  }

  return (
    <Suggestions
      labels={offered.map(({ creditorName, address }) => dotted(creditorName, address.city))}
      onPick={take}
    />
  );
}
