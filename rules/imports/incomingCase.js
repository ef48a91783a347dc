import { caseKind } from "../cases/caseKind.js";
import { caseNumberKey } from "../cases/caseNumbers.js";
import { statusTrail } from "../cases/caseStatus.js";
import { inQuotes, saysNothing, spellingKey } from "../csv/cells.js";
import { checkFields } from "../fields/checkFields.js";
import { compacted, mapValues } from "../fields/fieldTree.js";
import { Problem } from "../problems.js";
import { searchWords } from "../search.js";
import { fullName } from "../workflow/names.js";
import { stepNamed } from "../workflow/steps.js";
import { caseColumns } from "./caseColumns.js";
import { caseSpellings, chapter11KindIn } from "./caseSpellings.js";

const COMPANY_ENDING = /[ ,](inc|l\.?l\.?[cp]|pllc|corp|corporation|incorporated|ltd)\.?$/i;

// Bringing in a filed or closed case records what has happened already, so it takes no attorney.
const ON_RECORD = { actor: { isAttorney: true } };

const { phone, email, address } = stepNamed("debtor").fields;
const contactFields = { phone, email, address };

const inWords = (errors, texts) =>
  Object.entries(errors).map(([path, message]) => {
    const name = path.split(".").at(-1);
    return texts[name] ? `${caseColumns[name].label} ${inQuotes(texts[name])}: ${message}` : message;
  });

function readSpellings(texts) {
  const errors = {};
  const given = mapValues(texts, (text, name) => {
    if (saysNothing(text)) return null;
    const value = caseSpellings[name] ? caseSpellings[name].read(text.slice(0, 200)) : text;
    if (value === undefined) errors[name] = caseSpellings[name].hint;
    return value;
  });
  return { given, errors };
}

function parties(given) {
  const personName = given.debtorName || fullName(given);
  const debtorName = personName || given.companyName;
  const jointDebtorName =
    given.jointDebtorName || fullName({ firstName: given.jointFirstName, lastName: given.jointLastName });
  const isCompany = personName ? COMPANY_ENDING.test(personName) : Boolean(debtorName);
  return {
    debtorName,
    jointDebtorName,
    debtorKind: given.debtorKind ?? (isCompany ? "company" : "individual"),
    joint: given.joint ?? Boolean(jointDebtorName),
  };
}

/** A closed case is checked in the status that it would reopen to. */
function checkedCase(given) {
  const isClosed = given.isClosed || given.status === "closed";
  const seemsFiled = given.caseNumber && (isClosed || given.petitionDate);
  const status = (!isClosed && given.status) || (seemsFiled ? "filed" : "draft");
  const open = { ...caseKind.check(null, { ...given, status }, ON_RECORD), ...statusTrail(null, status) };
  return isClosed ? { ...open, status: "closed", ...statusTrail(open, "closed") } : open;
}

/**
 * A case from another tool, given as texts by the names in caseColumns.js. Gives its checked `values`, or none,
 * and its sound `contact` details for the debtor step. `faults` are sentences about whatever could not be taken.
 */
export function incomingCase(texts, { defaultChapter, defaultDistrict }) {
  const { given, errors } = readSpellings(texts);
  const contact = checkFields(contactFields, { ...given, address: given });
  const faultsWith = (caseErrors) => inWords({ ...caseErrors, ...contact.errors }, texts);
  if (Object.keys(errors).length) return { faults: faultsWith(errors) };
  try {
    const values = checkedCase({
      ...given,
      ...parties(given),
      chapter: given.chapter ?? defaultChapter,
      chapter11Kind: given.chapter11Kind ?? chapter11KindIn(texts.chapter),
      district: given.district ?? defaultDistrict,
    });
    return { values, contact: compacted(contact.values), faults: faultsWith({}) };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return { faults: faultsWith(error.errors) };
  }
}

/** The keys by which a case is known again, however its name or number is spelled. */
export function identityOf({ debtorName, chapter, district, caseNumber }) {
  const name = searchWords(debtorName).sort().join(" ") || debtorName;
  return {
    byNumber: caseNumber
      ? `number ${district} ${caseNumberKey(caseNumber) ?? spellingKey(caseNumber)}`
      : null,
    byNameAndChapter: `chapter ${chapter} ${name}`,
    byName: `name ${name}`,
  };
}

export const identityKeys = (record) => Object.values(identityOf(record)).filter(Boolean);

export const isNumberKey = (key) => key.startsWith("number ");
