import { useState } from "react";
import { leadingToNewEvent } from "../../navigation/eventMoves";
import { leadingToNewCase } from "../../navigation/moves";
import ActionButton from "../common/ActionButton";
import Dialog from "../common/Dialog";
import Divider from "../common/Divider";
import FloatingButton from "../common/FloatingButton";
import ListRow from "../common/ListRow";
import { Box } from "../common/primitives";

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
          <Box>
            <ListRow
              icon="briefcase-outline"
              subtitle="Chapter 7, 11 or 13"
              {...choice("New case", leadingToNewCase.onPress)}
            />
            <Divider />
            <ListRow
              icon="calendar-outline"
              tone="violet"
              subtitle="Meeting, court date or deadline"
              {...choice("New event", leadingToNewEvent().onPress)}
            />
          </Box>
          <ActionButton label="Cancel" variant="secondary" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
