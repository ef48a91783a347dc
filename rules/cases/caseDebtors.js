export const debtorNames = ({ debtorName, jointDebtorName }) => [debtorName, jointDebtorName].filter(Boolean);

/** Each debtor's answers (see readWorkflow), with the `person` that they are and their own home address. */
export function debtorsIn({ caseRecord, debtor }) {
  const first = { ...debtor, person: "debtor", name: caseRecord.debtorName };
  if (!caseRecord.joint) return [first];
  const { spouse } = debtor;
  const address = spouse.livesElsewhere ? spouse.address : debtor.address;
  return [first, { ...spouse, address, person: "spouse", name: caseRecord.jointDebtorName }];
}
