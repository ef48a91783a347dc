import { useEffect, useState } from "react";
import { AppState } from "react-native";
import useLatestCallback from "use-latest-callback";
import { checkEveryField, validValues } from "../../../rules/fields/checkFields";
import { compacted, leafFields, mapLeaves } from "../../../rules/fields/fieldTree";
import { isSsnMask, lastFourOf, ssnMask } from "../../../rules/fields/ssnMasks";
import { clientContext } from "../../../rules/intake/questionnaire";
import { applyPatch, isEmpty, patchBetween, patchOf, valueAt } from "../../../rules/patches";
import { fromTyped, toTyped } from "../utils/typedValues";
import { useFieldForm } from "./useFieldForm";
import { usePortal } from "./usePortal";

const PAUSE_IN_TYPING = 700;

const masked = (ssn) => ssnMask(lastFourOf(ssn), 1);

function openAnswers({ filer, answers }, { name, savedFields }) {
  const context = clientContext(filer, answers);
  const read = (typed) => checkEveryField(savedFields, fromTyped(savedFields, typed, context));
  const shown = mapLeaves(savedFields, answers[name], (value, { secret }) =>
    secret && value ? masked(value) : value,
  );
  const typing = toTyped(savedFields, shown);
  let handedOver = read(typing).values;

  /** What has changed in a form since the last call. A value that is wrong so far stays as it was. */
  function takeChanges(form) {
    const { values, errors } = read(form.getValues());
    const at = (source, dotted) => valueAt(source, dotted.split("."));
    // Emptying the box brings back the mask that it began with, and another number may have been saved since.
    const masks = leafFields(savedFields, {})
      .map((leaf) => leaf.name)
      .filter((dotted) => isSsnMask(at(values, dotted)));
    for (const dotted of masks) {
      const mask = at(handedOver, dotted) ? masked(at(handedOver, dotted)) : "";
      if (mask !== at(values, dotted)) form.setValue(dotted, mask);
    }
    const kept = [...Object.keys(errors), ...masks].map((dotted) => ({
      path: dotted.split("."),
      to: at(handedOver, dotted),
    }));
    const sound = applyPatch(values, patchOf(kept));
    const patch = patchBetween(handedOver, sound);
    handedOver = sound;
    return { patch, isWrong: !isEmpty(errors) };
  }

  return { context, typing, takeChanges };
}

/** The form of one section of the questionnaire. It saves itself at each pause in the typing. */
export function usePortalForm(step) {
  const { store, saver, setTyping } = usePortal();
  const [{ context, typing, takeChanges }] = useState(() => openAnswers(store.get(), step));
  // A row that was added and left blank holds nobody up.
  const check = (values) => validValues(step.fields, compacted(values), context);
  const form = useFieldForm({ fields: step.fields, context, typing, check });
  const { subscribe } = form;

  const save = useLatestCallback(() => {
    const { patch, isWrong } = takeChanges(form);
    if (!isEmpty(patch)) saver.change(step.name, patch);
    setTyping(isWrong ? "wrong" : undefined);
  });

  useEffect(() => {
    let timer;
    function saveSoon() {
      clearTimeout(timer);
      timer = setTimeout(save, PAUSE_IN_TYPING);
      setTyping("waiting");
    }
    const stopFollowing = subscribe({ formState: { values: true }, callback: saveSoon });
    const appState = AppState.addEventListener("change", () => save());
    return () => {
      stopFollowing();
      appState.remove();
      clearTimeout(timer);
      save();
      setTyping(undefined);
    };
  }, [save, setTyping, subscribe]);

  return { ...form, save };
}
