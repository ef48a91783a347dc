import { useState } from "react";
import { useSynced } from "../../hooks/useSynced";
import { isConflict } from "../../sync/entries";
import { parkedAmong } from "../../sync/syncStatus";
import ConflictDialog from "./ConflictDialog";

/** Opens "Changed elsewhere" at once for the case or record on screen. Any other waits behind the banner. */
export default function ConflictWatcher({ caseId, recordId }) {
  const [postponed, setPostponed] = useState([]);
  const isOnScreen = (entry) => (caseId && entry.caseId === caseId) || entry.recordId === recordId;
  const entries = useSynced(({ outbox, readOnly }) => {
    const parked = parkedAmong(outbox.entries()).find(
      (entry) => isConflict(entry) && isOnScreen(entry) && !postponed.includes(entry.id),
    );
    return parked && !readOnly ? outbox.entriesFor(parked.kind, parked.recordId) : undefined;
  });
  if (!entries) return null;
  const [{ id }] = entries;
  return <ConflictDialog key={id} entries={entries} onLater={() => setPostponed([...postponed, id])} />;
}
