import pLimit from "p-limit";
import { keepBothTexts } from "../../../rules/merges.js";

const TYPING_PAUSE = 700;

/** Where a draft leaves off. Nobody is asked before it is saved, so it may add to a newer text but not replace it. */
function resume({ opened, typed }, current) {
  if (!current || current.text === opened?.text) return { opened, text: typed.text };
  return {
    opened: current,
    text: keepBothTexts({ from: opened?.text, to: typed.text, theirs: current.text }),
  };
}

/**
 * Saves my note for a day as it is typed. Every key goes to a draft at once and to the outbox after a pause.
 * A newer copy replaces the text only while nobody is typing in it.
 */
export function createNoteWriter({ workspace, caseId, date, note, clock }) {
  const draftName = `note/today/${caseId}`;
  const draft = workspace.drafts.get(draftName);
  const inTurn = pLimit(1);
  const start = draft
    ? resume(draft, workspace.get("note", draft.recordId))
    : { opened: note, text: note?.text };
  let { opened } = start;
  let noteDate = draft?.typed.date ?? date;
  let unusedId = workspace.newId();
  let state = {
    text: start.text ?? "",
    noteId: draft?.recordId ?? note?.id ?? unusedId,
    isSaved: !draft,
  };
  let today = { date, note };
  let isFocused = false;
  let timer;
  let listener;

  function change(changes) {
    if (Object.entries(changes).every(([name, value]) => state[name] === value)) return;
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
    [opened, noteDate] = [record, record?.date ?? today.date];
    change({
      text: record?.text ?? "",
      noteId: record?.id ?? unusedId,
      isSaved: true,
      error: undefined,
    });
  }

  function showTodaysIfIdle() {
    if (!state.isSaved || isFocused) return;
    const record = workspace.get("note", today.note?.id ?? state.noteId);
    show(record?.date === today.date ? record : undefined);
  }

  async function saveNow() {
    const { text, noteId, isSaved } = state;
    if (isSaved) return showTodaysIfIdle();
    try {
      if (opened) opened = await workspace.update("note", opened, { text });
      else if (text.trim()) opened = await workspace.create("note", noteId, { caseId, date: noteDate, text });
    } catch (error) {
      return change({ error: error.message });
    }
    if (state.text !== text) return keepDraft();
    workspace.drafts.remove(draftName);
    change({ isSaved: true, error: undefined });
    return showTodaysIfIdle();
  }

  function save() {
    clock.clearTimeout(timer);
    return inTurn(saveNow);
  }

  return {
    save,
    state: () => state,

    type(text) {
      if (state.noteId === unusedId) unusedId = workspace.newId();
      change({ text, isSaved: false });
      keepDraft();
      clock.clearTimeout(timer);
      timer = clock.setTimeout(save, TYPING_PAUSE);
    },

    setFocused(focused) {
      isFocused = focused;
      if (!focused) save();
    },

    /** Tells the writer the `date` and how that day's `note` now stands, if there is one. */
    offer(latest) {
      today = latest;
      showTodaysIfIdle();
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
