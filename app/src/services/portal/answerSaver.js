import { compacted, shapedValues } from "../../../../rules/fields/fieldTree.js";
import { questionsIn } from "../../../../rules/intake/questionnaire.js";
import { applyPatch, patchBetween, sameValue } from "../../../../rules/patches.js";
import { backoff } from "../../sync/backoff.js";

const LONGEST_PAUSE = 8000;

/**
 * Sends a client's answers as they change, one section at a time, and keeps trying while the server is out of reach.
 * Nothing is stored on the device, which may not be the client's own.
 */
export function createAnswerSaver({ answers, finishedSections, send, clock, onChange }) {
  const wanted = { answers: { ...answers }, finished: new Set(finishedSections) };
  const saved = { answers: { ...answers }, finished: new Set(finishedSections) };
  // A save whose answer was lost may have been applied, so it is repeated as it was before any later one.
  let unconfirmed;
  let running;
  let failure;
  let failures = 0;
  let timer;

  function nextSave() {
    const section = Object.keys(wanted.answers).find(
      (name) =>
        !sameValue(saved.answers[name], wanted.answers[name]) ||
        saved.finished.has(name) !== wanted.finished.has(name),
    );
    return section && { section, result: wanted.answers[section], finished: wanted.finished.has(section) };
  }

  async function sendAll() {
    while ((unconfirmed ??= nextSave())) {
      const { section, result, finished } = unconfirmed;
      // Shaped, so that removing my last row never clears a list that a spouse is adding to on another phone.
      const shaped = (payload) => shapedValues(questionsIn(section).fields, payload);
      const body = { payload: patchBetween(shaped(saved.answers[section]), shaped(result)), finished };
      await send({ method: "PUT", path: `/portal/${section}`, body });
      saved.answers[section] = result;
      if (finished) saved.finished.add(section);
      unconfirmed = undefined;
    }
    [failure, failures] = [undefined, 0];
  }

  function failed(error) {
    failure = error;
    if (error.status < 500 && error.status !== 429) unconfirmed = undefined;
    else timer = clock.setTimeout(saveNow, backoff(++failures, LONGEST_PAUSE, clock));
  }

  function saveNow() {
    clock.clearTimeout(timer);
    running ??= sendAll()
      .catch(failed)
      .then(() => {
        running = undefined;
        return !failure && nextSave() ? saveNow() : onChange();
      });
    onChange();
    return running;
  }

  return {
    saveNow,
    state: () => ({
      answers: wanted.answers,
      finishedSections: [...wanted.finished],
      isSaved: !unconfirmed && !nextSave(),
      failure,
    }),

    change(section, patch) {
      wanted.answers = {
        ...wanted.answers,
        [section]: compacted(applyPatch(wanted.answers[section], patch)),
      };
      saveNow();
    },

    finish(section) {
      wanted.finished.add(section);
      saveNow();
    },
  };
}
