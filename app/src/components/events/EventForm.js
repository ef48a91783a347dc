import { eventKind } from "../../../../rules/calendar/eventKind";
import { useEventForm } from "../../hooks/useEventForm";
import { useDebtorName } from "../../hooks/useEvents";
import { useFormValue } from "../../hooks/useFormValue";
import { useGoBack } from "../../hooks/useGoBack";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import { openCase } from "../../navigation/moves";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";
import DeleteRecordLink from "../forms/DeleteRecordLink";
import Field from "../forms/Field";
import FieldPair from "../forms/FieldPair";
import FormPage from "../forms/FormPage";
import CaseLinkField from "./CaseLinkField";
import CountedNote from "./CountedNote";
import EventTimeFields from "./EventTimeFields";

/** Edits an `event`, or makes one on a `date` or in the open case. */
export default function EventForm({ event, date, title }) {
  const { readOnly } = useWorkspace();
  const goBack = useGoBack();
  const form = useEventForm({ event, date, caseId: useOpenCase()?.id, onSaved: goBack });
  const [type, allDay] = useFormValue(form, (values) => [values.type, values.allDay]);
  const debtorName = useDebtorName(event ?? {});
  const isCounted = Boolean(event?.countedDate);
  const canBeSettled = event && (isCounted || type === "deadline" || event.outcome !== "open");

  return (
    <FormPage form={form} title={title} submitLabel={event ? undefined : "Save event"} disabled={readOnly}>
      {debtorName && (
        <RowPanel>
          <ListRow
            icon="briefcase-outline"
            title={debtorName}
            subtitle="Open the case"
            onPress={() => openCase(event.caseId)}
          />
        </RowPanel>
      )}
      {isCounted && <CountedNote form={form} event={event} />}
      <Field form={form} name="title" autoCapitalize="sentences" />
      <FieldPair>
        {!isCounted && <Field form={form} name="type" />}
        {canBeSettled && <Field form={form} name="outcome" />}
      </FieldPair>
      {!isCounted && <CaseLinkField form={form} />}
      <EventTimeFields form={form} />
      {event?.rule && (
        <Field
          form={form}
          name="fromNotice"
          hint="It then stays put if the case's dates are corrected. So does any date that you change here."
        />
      )}
      <Field form={form} name="location" isLast />
      <Field form={form} name="reminderMin" hint={allDay ? "Counted from 9:00 AM." : undefined} />
      {event && !isCounted && !readOnly && (
        <DeleteRecordLink form={form} kind={eventKind} onDeleted={goBack} />
      )}
    </FormPage>
  );
}
