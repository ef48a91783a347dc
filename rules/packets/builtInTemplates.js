import { officialForms } from "../forms/officialForms.js";
import { packetChecks } from "./requirements.js";

const form = (id) => ({ kind: "form", id });
const review = (id) => ({ kind: "review", id });
const document = (name) => ({ kind: "document", name });

const MATRIX = { kind: "matrix" };
const CERTIFICATE = document("Counseling certificate");
const PLAN = "b113";

function personalParts(chapter, apart = []) {
  const widestCase = { caseRecord: { chapter, debtorKind: "individual" }, expenses: { livesApart: true } };
  const forms = officialForms.filter(({ isPrivate, neededFor }) => !isPrivate && neededFor(widestCase));
  return [...forms.map(({ id }) => form(id)), MATRIX, CERTIFICATE].map((part) =>
    [PLAN, ...apart].includes(part.id ?? part.name) ? { ...part, isApart: true } : part,
  );
}

const companyParts = (...more) => [
  form("b201"),
  ...["debtor", "summary", "property", "secured", "unsecured", "operations"].map(review),
  document("Schedules (Forms 206Sum to 206H)"),
  document("Statement of Financial Affairs (Form 207)"),
  ...more,
  MATRIX,
  document("Corporate ownership statement"),
  document("Resolution authorizing the filing"),
];

const personal = (chapter) => ({
  id: `chapter-${chapter}`,
  name: `Chapter ${chapter} petition`,
  chapter,
  parts: personalParts(chapter),
});

const southernIndiana = (chapter) => ({
  id: `insb-chapter-${chapter}`,
  name: `S.D. Ind. Chapter ${chapter}`,
  chapter,
  district: "insb",
  parts: personalParts(chapter, ["b122a1", "b122c1", CERTIFICATE.name]),
  note: "Follows the court's 2022 guide to what is filed separately. Check that it still holds.",
});

export const builtInTemplates = [
  ...[7, 13, 11].map(personal),
  {
    id: "company-chapter-7",
    name: "Company Chapter 7",
    chapter: 7,
    debtorKind: "company",
    parts: companyParts(),
  },
  {
    id: "company-chapter-11",
    name: "Company Chapter 11",
    chapter: 11,
    debtorKind: "company",
    parts: companyParts(document("Twenty Largest Unsecured Claims (Form 204)")),
  },
  ...[7, 13].map(southernIndiana),
  {
    ...personal(7),
    id: "neb-chapter-7",
    name: "D. Neb. Chapter 7",
    district: "neb",
    requiredDocuments: ["Latest state tax return"],
    note: "Follows the Nebraska trustees' 2019 list of documents. Check that it still holds.",
  },
  {
    id: "emergency",
    name: "Emergency petition",
    parts: [form("b101"), MATRIX, CERTIFICATE],
    checks: ["counseling", "addresses"],
    note: "Only what opens a case. The schedules and statements are due within 14 days.",
  },
].map((template) => ({
  kind: "packet",
  builtIn: true,
  fileRef: `/packet-templates/${template.id}`,
  firmId: null,
  chapter: null,
  debtorKind: "individual",
  district: null,
  trustee: null,
  checks: Object.keys(packetChecks),
  requiredDocuments: [],
  ...template,
}));
