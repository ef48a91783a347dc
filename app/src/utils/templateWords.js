import { districtById } from "../../../rules/districts";
import { countOf } from "../../../rules/text";
import { dotted } from "./when";

/** "Chapter 13 · N.D. Ill. · R. Castellano · 19 parts" */
export const templateSummary = ({ chapter, district, trustee, parts }) =>
  dotted(
    chapter ? `Chapter ${chapter}` : "Any chapter",
    districtById(district)?.shortName,
    trustee,
    countOf(parts.length, "part"),
  );

export const firmFileSummary = ({ pageCount, fieldCount, matchedCount }) =>
  dotted(
    countOf(pageCount, "page"),
    fieldCount ? `${matchedCount} of ${countOf(fieldCount, "field")} matched` : "included as it is",
  );
