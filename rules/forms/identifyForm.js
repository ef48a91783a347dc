import { fileRefusal } from "../files/fileTypes.js";
import { Problem } from "../problems.js";
import { isKnownEdition, officialForms } from "./officialForms.js";

export const COURT_FORMS_PAGE = "https://www.uscourts.gov/forms/bankruptcy-forms";

const DASH = / ?[\p{Pd}−─] ?/gu;
const LABEL = /(?:Official |\()Form (?:B ?)?(\d{3,4}[\w/-]*)/;
const EDITION = /(?<![\d/])(0[1-9]|1[0-2])\/\d\d(?![\d/])/;
const GET_IT = "Download the blank form from uscourts.gov and add it unchanged.";

export const notAPdf = () => new Problem(415, "wrong_kind_of_file", `This file is not a PDF. ${GET_IT}`);

export const wrongFields = ({ label }) =>
  fileRefusal("unknown_fields", `This copy of ${label} lacks the fields that Quittance fills. ${GET_IT}`);

export const notBlank = ({ label }) =>
  fileRefusal("not_blank", `This copy of ${label} already has answers in it. ${GET_IT}`);

/** The `form` and `edition` that the text of a first page names, or a refusal. */
export function identifyForm(text) {
  const [, number] = LABEL.exec(text.replace(DASH, "-")) ?? [];
  const [edition] = EDITION.exec(text) ?? [];
  if (!number || !edition)
    throw fileRefusal("unknown_form", `This is not an official bankruptcy form. ${GET_IT}`);
  const form = officialForms.find((known) => known.number.toLowerCase() === number.toLowerCase());
  if (!form) throw fileRefusal("unknown_form", `This is Form ${number}, which Quittance does not fill.`);
  if (isKnownEdition(form, edition)) return { form, edition };
  throw fileRefusal(
    "unknown_edition",
    `This is the ${edition} edition of ${form.label}, and Quittance can fill only the ${form.edition} edition. If your court needs this one, complete it outside and upload it to the case's packet.`,
  );
}
