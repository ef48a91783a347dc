import { invalid, Problem } from "../problems.js";
import { formUploadKey } from "./packetDocuments.js";
import { publicForms } from "./packetTemplates.js";

export function publicForm(formId) {
  const form = publicForms.find(({ id }) => id === formId);
  if (!form) throw new Problem(404, "no_such_form", "A packet has no such form.");
  return form;
}

/** The fields of the document that holds a form which was completed outside. */
export function completedForm(formId) {
  const { label, title } = publicForm(formId);
  return { name: `${title} (${label})`, type: "other", checklistKey: formUploadKey(formId) };
}

export const noBlank = ({ label }) =>
  invalid(
    { formId: `Your firm has not added ${label} yet. An admin can add it in Firm settings.` },
    "no_blank",
  );
