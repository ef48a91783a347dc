import { useState } from "react";
import { View } from "react-native";
import { startNewEvent } from "../../navigation/eventMoves";
import { startNewCase } from "../../navigation/moves";
import ActionButton from "../common/ActionButton";
import Dialog from "../common/Dialog";
import Divider from "../common/Divider";
import FloatingButton from "../common/FloatingButton";
import ListRow from "../common/ListRow";

/** Home's "+", which offers a new case or a new event. */
export default function AddChooser() {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const choice = (title, start) => ({
    title,
    "aria-label": title,
    onPress() {
      close();
      start();
    },
  });
  return (
    <>
      <FloatingButton label="Add" onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title="Add" onDismiss={close}>
          <View>
            <ListRow
              icon="briefcase-outline"
              subtitle="Chapter 7, 11 or 13"
              {...choice("New case", startNewCase)}
            />
            <Divider />
            <ListRow
              icon="calendar-outline"
              tone="violet"
              subtitle="Meeting, court date or deadline"
              {...choice("New event", startNewEvent)}
            />
          </View>
          <ActionButton label="Cancel" variant="secondary" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
