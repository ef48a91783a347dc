import { caseKind } from "../../../rules/cases/caseKind";
import { districtById } from "../../../rules/districts";
import { displayValue } from "../../../rules/fields/valueKinds";
import { dotted } from "./when";

/** "Chapter 7 · N.D. Ill. · 26-18442" */
export const caseReference = ({ chapter, district, caseNumber }) =>
  dotted(`Chapter ${chapter}`, districtById(district).shortName, caseNumber);

/** "Chapter 13 · Joint", "Chapter 11 · Subchapter V" */
export function caseNature({ chapter, chapter11Kind, joint, debtorKind }) {
  const special = chapter11Kind !== "ordinary" && displayValue(caseKind.fields.chapter11Kind, chapter11Kind);
  return dotted(`Chapter ${chapter}`, special, joint && "Joint", debtorKind === "company" && "Company");
}
