// Conditions for a field's `when`. The context comes from readWorkflow; a debt needs only its `caseRecord`.

export const forCompany = (_values, { caseRecord }) => caseRecord?.debtorKind === "company";

export const forPerson = (values, context) => !forCompany(values, context);

export const forJointCase = (_values, { caseRecord }) => caseRecord?.joint;

export const withSpouse = (values, context) => context.hasSpouseColumn && forPerson(values, context);

export const ifYes = (name) => (values) => values[name] === true;

export const ifIs =
  (name, ...wanted) =>
  (values) =>
    wanted.includes(values[name]);

const isJoint = ({ caseRecord }) => caseRecord?.joint;

/** Who owns an asset or owes a debt. */
export const partyOptions = [
  { value: "debtor", label: "Debtor only" },
  { value: "spouse", label: "Joint debtor only", when: isJoint },
  { value: "both", label: "Both debtors", when: isJoint },
  { value: "withOther", label: "A debtor and someone else" },
];
