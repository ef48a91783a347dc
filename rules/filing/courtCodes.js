import { optionsFrom } from "../fields/valueKinds.js";
import { forPerson } from "../workflow/conditions.js";

const countyCode = (label, when) => ({
  kind: "text",
  label,
  hint: "The county's five-digit FIPS code, such as 17031.",
  isVerbatim: true,
  required: true,
  refusal: (code) =>
    !/^\d{5}$/.test(code) && "Enter five digits: two for the state, then three for the county.",
  when,
});

/** What Debtor.txt needs and no form asks. The context is the case's workflow. */
export const courtCodeFields = {
  officeCode: {
    kind: "text",
    label: "Office code",
    hint: "The court's code for the division, such as the 1 in 1:27-bk-10432.",
    isVerbatim: true,
    required: true,
    refusal: (code) => !/^[a-z\d]$/i.test(code) && "Enter one digit or letter.",
    when: forPerson,
  },
  countyCode: countyCode("County code", forPerson),
  spouseCountyCode: countyCode(
    "Joint debtor's county code",
    (_values, { caseRecord, debtor }) => caseRecord.joint && debtor.spouse.livesElsewhere,
  ),
  presumption: {
    kind: "choice",
    label: "Presumption of abuse",
    hint: "As the means test (Form 122A) came out.",
    options: optionsFrom({ no: "Does not arise", yes: "Arises" }),
    required: "Say whether the presumption of abuse arises.",
    when: (values, workflow) => forPerson(values, workflow) && workflow.caseRecord.chapter === 7,
  },
};
