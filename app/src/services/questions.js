import { createStore } from "../utils/store";

export const questionStore = createStore(undefined);

/**
 * Asks in a dialog, and resolves with the chosen answer's `value`, or undefined when it is dismissed. A question
 * is `{ title, message, details, icon, tone, answers: [{ label, value, variant }] }`. The first answer is the way
 * out, which stands left of one other, or below several.
 */
export const ask = (question) =>
  new Promise((resolve) => {
    questionStore.get()?.answer();
    questionStore.set({
      ...question,
      answer(value) {
        questionStore.set(undefined);
        resolve(value);
      },
    });
  });

/** Asks before something that is hard to take back. */
export const confirmAction = ({ action, cancel = "Cancel", destructive = false, ...question }) =>
  ask({
    icon: destructive ? "trash-outline" : "help-circle-outline",
    tone: destructive ? "red" : "blue",
    ...question,
    answers: [
      { label: cancel, value: false, variant: "secondary" },
      { label: action, value: true, variant: destructive ? "danger" : "primary" },
    ],
  });

export const showFailure = (error, title = "That did not work") =>
  ask({
    title,
    message: error.message,
    icon: "alert-circle-outline",
    tone: "red",
    answers: [{ label: "OK" }],
  });
