import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { templateFields } from "../../../rules/packets/packetTemplates";
import { sameValue } from "../../../rules/patches";
import { confirmAction } from "../services/questions";
import { showToast } from "../services/toast";
import { packetLibraryRead } from "../sync/reads/packetReads";
import { toTyped } from "../utils/typedValues";
import { whenInSentence } from "../utils/when";
import { useFieldForm } from "./useFieldForm";
import { useFirmCall } from "./useFirmCall";
import { useLeaveGuard } from "./useLeaveGuard";
import { useSteady } from "./useSteady";

const listsOf = ({ parts, checks, requiredDocuments }) => ({ parts, checks, requiredDocuments });

const mayOverwrite = ({ updatedByName, updatedAt }) =>
  confirmAction({
    title: "This template was changed elsewhere",
    message: `${updatedByName} saved it ${whenInSentence(updatedAt)}. Yours would take the place of theirs.`,
    action: "Save mine",
  });

/** A packet template's `form`, and its `lists` (parts, checks and required documents), which `change` changes. */
export function useTemplateForm(template) {
  const navigation = useNavigation();
  const call = useFirmCall(packetLibraryRead);
  const [opened] = useState(template);
  const [lists, setLists] = useState(listsOf(opened));
  const isSettled = useRef(false);
  const path = `${packetLibraryRead.path}/${opened.id}`;

  function leave() {
    isSettled.current = true;
    navigation.popTo("PacketTemplates");
  }

  const update = (values, version) =>
    call("PUT", path, { ...values, version }).catch(async (error) => {
      if (error.status !== 409 || !(await mayOverwrite(error.current))) throw error;
      return update(values, error.current.version);
    });

  const form = useFieldForm({
    fields: templateFields,
    values: opened,
    async onSubmit(fields) {
      const values = { ...fields, ...lists };
      await (opened.id ? update(values, opened.version) : call("POST", packetLibraryRead.path, values));
      showToast("Saved");
      leave();
    },
  });

  const isUnchanged = () =>
    sameValue({ ...form.getValues(), ...lists }, { ...toTyped(templateFields, opened), ...listsOf(opened) });
  useLeaveGuard({
    hasUnsaved: () => !isSettled.current && !isUnchanged(),
    onDiscard: () => (isSettled.current = true),
  });

  const change = (changes) => setLists({ ...lists, ...changes });
  return { form: useSteady(form), lists, change, leave, path, version: opened.version };
}
