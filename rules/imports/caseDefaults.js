import { caseKind } from "../cases/caseKind.js";

const { chapter, district } = caseKind.fields;

/** What a case from a file or a connected tool takes where it has none of its own. */
export const caseDefaultFields = {
  defaultChapter: { ...chapter, label: "Default chapter", required: false },
  defaultDistrict: { ...district, label: "Default district", required: false },
};
