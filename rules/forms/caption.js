import { districtById } from "../districts.js";
import { fullName } from "../workflow/names.js";

const nameOf = (person, nameInCase) => (person.firstName && person.lastName ? fullName(person) : nameInCase);

export function captionOf({ caseRecord, debtor }) {
  const debtorName = nameOf(debtor, caseRecord.debtorName);
  const jointDebtorName = caseRecord.joint ? nameOf(debtor.spouse, caseRecord.jointDebtorName) : null;
  return {
    debtorName,
    jointDebtorName,
    debtors: [debtorName, jointDebtorName].filter(Boolean).join(" and "),
    district: districtById(caseRecord.district).name,
    caseNumber: caseRecord.caseNumber,
    chapter: String(caseRecord.chapter),
  };
}
