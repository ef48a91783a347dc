import { formatTypedDate, parseTypedDate } from "../../../../rules/dates";
import DayChooser from "./DayChooser";
import TextField from "./TextField";

function tidied(typed) {
  const date = parseTypedDate(typed);
  return date && formatTypedDate(date);
}

/** A calendar date, typed in any usual way or picked from the system's calendar. */
export default function DateField({ value, onChange, ...rest }) {
  const date = parseTypedDate(value ?? "");
  const show = (chosen) => onChange(formatTypedDate(chosen));
  return (
    <TextField
      placeholder="MM/DD/YYYY"
      keyboardType="numbers-and-punctuation"
      value={value}
      onChange={onChange}
      tidied={tidied}
      trailing={
        !rest.disabled && <DayChooser label="Pick from a calendar" date={date ?? undefined} onChoose={show} />
      }
      {...rest}
    />
  );
}
