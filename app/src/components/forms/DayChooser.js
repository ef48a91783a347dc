import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import moment from "moment";
import { useState } from "react";
import { Platform } from "react-native";
import { calendarDateOf } from "../../../../rules/dates";
import ActionButton from "../common/ActionButton";
import Dialog from "../common/Dialog";
import IconButton from "../common/IconButton";

export default function DayChooser({ label, date, onChoose }) {
  const [shown, setShown] = useState();

  function choose(chosen) {
    setShown(undefined);
    onChoose(calendarDateOf(chosen));
  }

  function open() {
    const value = moment(date).toDate();
    if (Platform.OS === "android")
      DateTimePickerAndroid.open({ value, onValueChange: (_event, chosen) => choose(chosen) });
    else setShown(value);
  }

  return (
    <>
      <IconButton label={label} icon="calendar-outline" onPress={open} />
      {shown && (
        <Dialog title="Choose a date" onDismiss={() => setShown(undefined)}>
          <DateTimePicker
            value={shown}
            display="inline"
            themeVariant="light"
            onValueChange={(_event, chosen) => setShown(chosen)}
          />
          <ActionButton label="Done" onPress={() => choose(shown)} />
          <ActionButton label="Cancel" variant="secondary" onPress={() => setShown(undefined)} />
        </Dialog>
      )}
    </>
  );
}
