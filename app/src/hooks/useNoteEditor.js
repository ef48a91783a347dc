import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { createNoteWriter } from "../sync/noteWriter";
import { systemClock } from "../sync/systemClock";
import { useWorkspace } from "./useSession";

/** The text of a note that saves itself: `{ text, noteId, isSaved, error }`, and `type(text)` to change it. */
export function useNoteEditor({ caseId, date, note }) {
  const workspace = useWorkspace();
  const [writer] = useState(() => createNoteWriter({ workspace, caseId, date, note, clock: systemClock }));
  const [state, setState] = useState(writer.state);

  useEffect(() => {
    const stop = writer.start(setState);
    const appState = AppState.addEventListener("change", writer.save);
    return () => {
      appState.remove();
      stop();
    };
  }, [writer]);

  useEffect(() => writer.offer({ date, note }), [writer, date, note]);

  return { ...state, type: writer.type, save: writer.save, setFocused: writer.setFocused };
}
