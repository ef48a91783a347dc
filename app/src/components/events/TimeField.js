import { useState } from "react";
import { formatTime, parseTypedTime } from "../../../../rules/dates";
import IconButton from "../common/IconButton";
import TextField from "../forms/TextField";
import TimeChooser from "./TimeChooser";

function tidied(typed) {
  const time = parseTypedTime(typed);
  return time && formatTime(time);
}

/** A time of day, typed in any usual way or picked from the working day's half hours. */
export default function TimeField(field) {
  const [isChoosing, setChoosing] = useState(false);
  const time = parseTypedTime(field.value ?? "");

  function take(chosen) {
    setChoosing(false);
    if (chosen) field.onChange(formatTime(chosen));
  }

  return (
    <TextField
      placeholder="9:00 AM"
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      keyboardType="numbers-and-punctuation"
      tidied={tidied}
      trailing={<IconButton label="Pick a time" icon="time-outline" onPress={() => setChoosing(true)} />}
      {...field}
    >
      {isChoosing && <TimeChooser title={field.label} time={time} onClose={take} />}
    </TextField>
  );
}
