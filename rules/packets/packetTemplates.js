import { z } from "zod/v3";
import { caseKind } from "../cases/caseKind.js";
import { validValues } from "../fields/checkFields.js";
import { officialForms } from "../forms/officialForms.js";
import { limits } from "../limits.js";
import { invalid } from "../problems.js";
import { searchWords } from "../search.js";
import { cleanLine } from "../text.js";
import { namesATrusteePaper } from "./packetDocuments.js";
import { canGoApart, partKey, reviewPages } from "./packetParts.js";
import { packetChecks } from "./requirements.js";

const optionalChoice = (name) => ({ ...caseKind.fields[name], required: false, initial: null });

export const templateFields = {
  name: { kind: "text", label: "Name", required: "Enter the template's name." },
  chapter: optionalChoice("chapter"),
  debtorKind: optionalChoice("debtorKind"),
  district: optionalChoice("district"),
  trustee: caseKind.fields.trustee,
};

export const publicForms = officialForms.filter(({ isPrivate }) => !isPrivate);

const documentName = z.string().max(400).transform(cleanLine).pipe(z.string().min(1).max(120));
const partOf = (kind, shape) =>
  z.object({ kind: z.literal(kind), isApart: z.boolean().optional(), ...shape });
const listOf = (item) => z.array(item).max(limits.packet.parts);

export const templateLists = {
  parts: listOf(
    z.discriminatedUnion("kind", [
      partOf("form", { id: z.enum(publicForms.map(({ id }) => id)) }),
      partOf("review", { id: z.enum(Object.keys(reviewPages)) }),
      partOf("matrix"),
      partOf("document", { name: documentName }),
      partOf("file", { id: z.string() }),
    ]),
  ),
  checks: listOf(z.enum(Object.keys(packetChecks))),
  requiredDocuments: listOf(documentName),
};

function validList(name, given, what) {
  const { data } = templateLists[name].safeParse(given ?? []);
  if (!data) throw invalid({ [name]: `Send a list of at most ${limits.packet.parts} ${what}.` });
  return [...new Set(data)];
}

/** Why a part cannot join some `others` in a template, if there is a reason. */
export function obstacleToPart(part, others) {
  if (others.some((other) => partKey(other) === partKey(part))) return "A part can be in a packet only once.";
  if (others.length >= limits.packet.parts) return `A packet can have at most ${limits.packet.parts} parts.`;
  if (part.isApart && !canGoApart(part))
    return "Only a form or document that is uploaded can be filed separately.";
  return part.kind === "document" && namesATrusteePaper(part.name)
    ? `${part.name} goes in the trustee's packet, never in the court's.`
    : undefined;
}

/** A firm's template as it is kept, or a refusal. `files` are the firm's own PDFs. */
export function checkTemplate(input, files) {
  const values = validValues(templateFields, input);
  const parts = validList("parts", input.parts, "forms, documents or other known parts");
  const isGone = ({ kind, id }) => kind === "file" && !files.some((file) => file.id === id);
  const obstacle =
    (!parts.length && "Add at least one part.") ||
    (parts.some(isGone) && "One of these PDFs was deleted, or is not your firm's.") ||
    parts.map((part, place) => obstacleToPart(part, parts.slice(0, place))).find(Boolean);
  if (obstacle) throw invalid({ parts: obstacle });
  return {
    ...values,
    parts,
    checks: validList("checks", input.checks ?? Object.keys(packetChecks), "known checks"),
    requiredDocuments: validList("requiredDocuments", input.requiredDocuments, "document names"),
  };
}

/** "R. Castellano" is "Castellano" and "Castellano, Rosa", but not "M. Castellano". */
function isSameTrustee(one, other) {
  const [fewer, more] = [searchWords(one), searchWords(other ?? "")].sort((a, b) => a.length - b.length);
  const shared = fewer.filter((word) => more.includes(word));
  const rest = (words) => words.filter((word) => !shared.includes(word));
  const hasInitial = (word) => rest(more).some((each) => each[0] === word || word[0] === each);
  return shared.some((word) => word.length > 1) && rest(fewer).every(hasInitial);
}

const WEIGHTS = { trustee: 8, district: 4, chapter: 2, debtorKind: 0 };

const isFor = (name, wanted, actual) =>
  name === "trustee" ? isSameTrustee(wanted, actual) : wanted === actual;

/** The labels of what a template is meant for and a case is not. */
export const misfitsOf = (template, caseRecord) =>
  Object.keys(WEIGHTS)
    .filter((name) => template[name] && !isFor(name, template[name], caseRecord[name]))
    .map((name) => templateFields[name].label);

/** The best match first: the one that names most of the case, and the firm's own before a built-in one. */
export function inOrderOfFit(templates, caseRecord) {
  const scoreOf = (template) =>
    Object.entries(WEIGHTS).reduce(
      (sum, [name, weight]) => sum + (template[name] ? weight : 0),
      Number(!template.builtIn) - 100 * misfitsOf(template, caseRecord).length,
    );
  return [...templates].sort((a, b) => scoreOf(b) - scoreOf(a));
}

/** The template that a request names or, when it names none, the best match. */
export function chosenTemplate(templates, caseRecord, templateId = null) {
  if (templateId === null) return inOrderOfFit(templates, caseRecord)[0];
  const named = templates.find(({ id }) => id === templateId);
  if (!named) throw invalid({ templateId: "This template was deleted, or is not one of your firm's." });
  return named;
}
