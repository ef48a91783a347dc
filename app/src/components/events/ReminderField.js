import { useState } from "react";
import { eventKind } from "../../../../rules/calendar/eventKind";
import { displayValue } from "../../../../rules/fields/valueKinds";
import FieldPair from "../forms/FieldPair";
import SelectField from "../forms/SelectField";
import TextField from "../forms/TextField";

const OTHER = "other";

const usual = [
  { value: "", label: "No reminder" },
  ...[0, 10, 15, 30, 60, 120, 1440, 4320, 10_080].map((minutes) => ({
    value: String(minutes),
    label: displayValue(eventKind.fields.reminderMin, minutes),
  })),
];
const options = [...usual, { value: OTHER, label: "Another time" }];

/** One of the usual reminders, or any number of minutes. */
export default function ReminderField({ label, hint, ...minutes }) {
  const [wantsOther, setWantsOther] = useState(false);
  const isOther = wantsOther || !usual.some(({ value }) => value === minutes.value);

  function choose(value) {
    setWantsOther(value === OTHER);
    if (value !== OTHER) minutes.onChange(value);
  }

  return (
    <FieldPair>
      <SelectField
        label={label}
        hint={hint}
        options={options}
        value={isOther ? OTHER : minutes.value}
        onChange={choose}
      />
      {isOther && (
        <TextField
          label="Minutes before"
          inputMode="numeric"
          onFocus={() => setWantsOther(true)}
          {...minutes}
        />
      )}
    </FieldPair>
  );
}
