import { calendarDateOf, formatDate } from "../../../../rules/dates";
import { isKnownEdition } from "../../../../rules/forms/officialForms";
import { useFirmCall } from "../../hooks/useFirmCall";
import { ask, showFailure } from "../../services/questions";
import { showToast } from "../../services/toast";
import { firmFormsRead } from "../../sync/reads/formReads";
import ListRow from "../common/ListRow";

function standingOf(form, blank) {
  if (!blank)
    return { icon: "add", tone: "grey", words: form.edition ? `Add edition ${form.edition}` : "Not added" };
  return isKnownEdition(form, blank.edition)
    ? { icon: "checkmark", tone: "green", words: `Edition ${blank.edition}` }
    : { icon: "warning-outline", tone: "amber", words: `Replace ${blank.edition} with ${form.edition}` };
}

/** One official form and the firm's `blank` of it, if any. `onPick` chooses a file to add or replace it. */
export default function BlankFormRow({ form, blank, disabled, onPick }) {
  const call = useFirmCall(firmFormsRead);
  const { words, ...look } = standingOf(form, blank);

  const remove = () =>
    call("DELETE", `/firm/forms/${blank.id}`).then(() => showToast(`${form.label} removed`), showFailure);

  async function manage() {
    const choice = await ask({
      title: `${form.label}, edition ${blank.edition}`,
      message: `Added on ${formatDate(calendarDateOf(blank.addedAt))} from ${blank.fileName}. Without it, new packets cannot fill in this form.`,
      icon: "document-text-outline",
      answers: [
        { label: "Cancel", variant: "secondary" },
        { label: "Replace", value: onPick },
        { label: "Remove", value: remove, variant: "danger" },
      ],
    });
    choice?.();
  }

  const open = blank ? manage : onPick;
  return (
    <ListRow
      {...look}
      title={form.title}
      subtitle={`${form.label} · ${words}`}
      onPress={disabled ? undefined : open}
    />
  );
}
