import pLimit from "p-limit";

const TYPING_PAUSE = 700;

/**
 * Saves my note for a day as it is typed. Every key goes to a draft at once and to the outbox after a pause.
 * A newer copy replaces the text only while nobody is typing in it.
 */
export function createNoteWriter({ workspace, caseId, date, note, clock }) {
  const draftName = `note/today/${caseId}`;
  const draft = workspace.drafts.get(draftName);
  const inTurn = pLimit(1);
  // A crash between a save and the removal of its draft must not make a second note.
  let opened = draft ? (draft.opened ?? workspace.get("note", draft.recordId)) : note;
  let noteDate = draft?.typed.date ?? date;
  let state = {
    text: draft?.typed.text ?? note?.text ?? "",
    noteId: draft?.recordId ?? note?.id ?? workspace.newId(),
    isSaved: !draft,
  };
  let latest = note;
  let isFocused = false;
  let timer;
  let listener;

  function change(changes) {
    state = { ...state, ...changes };
    listener?.(state);
  }

  const keepDraft = () =>
    workspace.drafts.set(draftName, {
      recordId: state.noteId,
      opened,
      typed: { text: state.text, date: noteDate },
    });

  function show(record) {
    [opened, noteDate] = [record, date];
    workspace.drafts.remove(draftName);
    change({
      text: record?.text ?? "",
      noteId: record?.id ?? workspace.newId(),
      isSaved: true,
      error: undefined,
    });
  }

  async function saveNow() {
    const { text, noteId, isSaved } = state;
    if (isSaved) return;
    try {
      if (opened) opened = await workspace.update("note", opened, { text });
      else if (text.trim()) opened = await workspace.create("note", noteId, { caseId, date: noteDate, text });
    } catch (error) {
      return change({ error: error.message });
    }
    if (state.text !== text) return keepDraft();
    workspace.drafts.remove(draftName);
    // What was restored from an earlier day now stands in that day's note.
    return noteDate === date ? change({ isSaved: true, error: undefined }) : show(latest);
  }

  function save() {
    clock.clearTimeout(timer);
    return inTurn(saveNow);
  }

  return {
    save,
    state: () => state,

    type(text) {
      change({ text, isSaved: false });
      keepDraft();
      clock.clearTimeout(timer);
      timer = clock.setTimeout(save, TYPING_PAUSE);
    },

    setFocused(focused) {
      isFocused = focused;
      if (!focused) save();
    },

    /** Tells the writer how the day's note now stands, if there is one. */
    offer(record) {
      if (record === latest) return;
      latest = record;
      if (state.isSaved && !isFocused) show(record);
    },

    start(onChange) {
      listener = onChange;
      save();
      const stopListening = workspace.onDecided((ids) => {
        if (ids.includes(state.noteId) && state.isSaved) show(workspace.get("note", state.noteId));
      });
      return () => {
        listener = undefined;
        stopListening();
        save();
      };
    },
  };
}
