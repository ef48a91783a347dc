const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

/** "Maria & Luis Ortega" for spouses who share a last name, otherwise both names in full. */
export function caseTitle({ debtorName, jointDebtorName }) {
  if (!jointDebtorName) return debtorName;
  const words = debtorName.split(" ");
  const lastName = words.pop();
  const shared = words.length > 0 && !SUFFIX.test(lastName) && jointDebtorName.endsWith(` ${lastName}`);
  return `${shared ? words.join(" ") : debtorName} & ${jointDebtorName}`;
}
