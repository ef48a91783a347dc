import { instantAt } from "../../../../rules/calendar/zones";
import { formatTime, parseTypedDate, parseTypedTime } from "../../../../rules/dates";
import { useFormValue } from "../../hooks/useFormValue";
import { clockTime, longDay } from "../../utils/when";
import Field from "../forms/Field";
import FieldPair from "../forms/FieldPair";

function startOnThisDevice({ startDate, startTime, zone }) {
  const [date, time] = [parseTypedDate(startDate ?? ""), parseTypedTime(startTime ?? "")];
  const start = date && time && zone && instantAt({ date, time }, zone);
  const differs = start && clockTime(start) !== formatTime(time);
  return differs ? `Where you are, it starts ${longDay(start)} at ${clockTime(start)}.` : "";
}

export default function EventTimeFields({ form }) {
  const [allDay, elsewhere] = useFormValue(form, (values) => [values.allDay, startOnThisDevice(values)]);
  return (
    <>
      <Field form={form} name="allDay" />
      <FieldPair>
        <Field form={form} name="startDate" label={allDay ? "Date" : "Start date"} />
        {!allDay && <Field form={form} name="startTime" />}
      </FieldPair>
      {!allDay && (
        <FieldPair>
          <Field form={form} name="endDate" />
          <Field form={form} name="endTime" />
        </FieldPair>
      )}
      <Field form={form} name="zone" hint={elsewhere} />
    </>
  );
}
