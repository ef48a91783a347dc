import { caseKind } from "../cases/caseKind.js";
import { BYTE_ORDER_MARK, csvLine } from "../csv/cells.js";
import { displayValue } from "../fields/valueKinds.js";

const { fields } = caseKind;

const column = (label, otherNames) => ({ label, names: [label, ...otherNames.split(", ")] });
const own = (name, otherNames) => ({ [name]: column(fields[name].label, `${name}, ${otherNames}`) });

const contactColumns = {
  phone: column(
    "Phone",
    "phone number, primary phone, client phone, telephone, mobile, mobile phone, cell phone, home phone",
  ),
  email: column("E-mail", "email address, primary email, client email"),
  street: column(
    "Street",
    "street address, address, address 1, address line 1, home street, business street",
  ),
  street2: column("Unit or P.O. box", "street 2, address 2, address line 2, unit, apartment"),
  city: column("City", "home city, business city"),
  state: column("State", "state/region, home state, business state"),
  zip: column("ZIP code", "zip, postal code, home postal code, business postal code"),
  county: column("County", "county of residence"),
};

/** What a column of a case list can hold: its `label`, and the `names` that it goes by, likeliest first. */
export const caseColumns = {
  ...own(
    "debtorName",
    "debtor, debtor 1, debtor 1 name, debtor's name, primary debtor, client name, client, full name, name",
  ),
  firstName: column(
    "First name",
    "debtor first name, client first name, debtor 1 first name, first, given name",
  ),
  middleName: column("Middle name", "debtor middle name, client middle name, middle, middle initial"),
  lastName: column(
    "Last name",
    "debtor last name, client last name, debtor 1 last name, last, surname, family name",
  ),
  suffix: column("Suffix", "name suffix, generation"),
  companyName: column("Company name", "company, business name"),
  ...own("debtorKind", "debtor type, client type, contact type"),
  ...own("joint", "is joint, joint case"),
  ...own("jointDebtorName", "joint debtor, co-debtor, co-debtor name, debtor 2, debtor 2 name"),
  jointFirstName: column("Joint debtor first name", "debtor 2 first name, joint first name"),
  jointLastName: column("Joint debtor last name", "debtor 2 last name, joint last name"),
  ...own("chapter", "ch, chap, bankruptcy chapter, case chapter, case type, matter type"),
  ...own("chapter11Kind", "chapter 11 type"),
  ...own("district", "court, court district, bankruptcy court, filing district, jurisdiction"),
  ...own("caseNumber", "case no, case num, court case number, docket number, docket no, docket, number"),
  ...own("trustee", "trustee name, case trustee"),
  ...own("status", "case status, matter status"),
  isClosed: column("Case closed", "closed, is closed, date closed, closed date, close date"),
  ...own("petitionDate", "date filed, filed, filed on, filed date, filing date, file date"),
  ...own("first341Date", "341 date, 341, 341 meeting, 341 meeting date, meeting of creditors"),
  ...contactColumns,
};

/** These often hold more than a name, so they stand in only where nothing else names the debtor. */
export const CASE_TITLE_NAMES = ["case/matter name", "case name", "matter name", "matter", "case title"];

const exported = Object.keys(caseColumns).filter((name) => name in fields || name in contactColumns);

export const exportHeading = BYTE_ORDER_MARK + csvLine(exported.map((name) => caseColumns[name].label));

const isPutInWords = (name) => name !== "chapter" && ["choice", "flag"].includes(fields[name]?.kind);

/** A case, with its `phone`, `email` and `address`, as a line that imports again. */
export function exportLine({ address, ...record }) {
  const values = { ...address, ...record };
  return csvLine(
    exported.map((name) => (isPutInWords(name) ? displayValue(fields[name], values[name]) : values[name])),
  );
}
