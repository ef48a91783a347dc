import { XMLParser } from "fast-xml-parser";
import { SyntaxValidator } from "fast-xml-validator";
import { cleanLine } from "../../rules/text.js";

const parser = new XMLParser({
  // Otherwise the ZIP code 07936 becomes 7936.
  parseTagValue: false,
  ignoreAttributes: false,
  removeNSPrefix: true,
  // This also turns on numeric references, such as &#39;.
  htmlEntities: true,
  stopNodes: ["MESSAGE.DOCUMENT_SETS"],
});

/** Throws unless the text is whole XML. The parser alone would read half a file without a word. */
export function parseXml(text) {
  SyntaxValidator.validate(text);
  return parser.parse(text);
}

/** Every element at a path such as "PARTIES/PARTY", below one element or several. */
export const elementsAt = (start, path) =>
  path
    .split("/")
    .reduce((elements, name) => elements.flatMap((element) => element?.[name] ?? []), [start].flat());

export const textsAt = (start, path) =>
  elementsAt(start, path).map((element) =>
    cleanLine(typeof element === "string" ? element : (element["#text"] ?? "")),
  );

export const textAt = (start, path, longest = 120) =>
  cleanLine((textsAt(start, path)[0] ?? "").slice(0, longest));
