const SPELLING = /^(?:\d\s*[:-]\s*)?(\d\d)[\s-]*(?:(bk|ap)[\s-]*|[\s-])(\d{1,5})(?!\d)/i;

const partsOf = (text) => SPELLING.exec(text.replace(/[\u2010-\u2015]/g, "-").trim());

/** The lasting part of a case number, `YY-NNNNN`, or null when the text is not spelled like one. */
export function caseNumberKey(text) {
  const parts = partsOf(text);
  return parts && `${parts[1]}-${parts[3].padStart(5, "0")}`;
}

export const isSameCaseNumber = (a, b) => (caseNumberKey(a) ?? a) === (caseNumberKey(b) ?? b);

/** Courts spell numbers in many ways, so an odd one gets a warning and never a refusal. */
export function caseNumberWarning(text) {
  const parts = partsOf(text);
  if (!parts) return "Case numbers usually look like 27-10432.";
  return parts[2]?.toLowerCase() === "ap"
    ? "“ap” marks a lawsuit inside a case, not the case itself."
    : undefined;
}
