// After a comma or with a suffix, the last word is not the last name.
const ENDS_OTHERWISE = /,| (jr|sr|ii|iii|iv)\.?$/i;

/** "Maria & Luis Ortega" for spouses who share a last name, otherwise both names in full. */
export function caseTitle({ debtorName, jointDebtorName }) {
  if (!jointDebtorName) return debtorName;
  const words = debtorName.split(" ");
  const sharedFrom = words.findIndex((_, start) =>
    jointDebtorName.endsWith(` ${words.slice(start).join(" ")}`),
  );
  const isShared = sharedFrom > 0 && !ENDS_OTHERWISE.test(debtorName);
  return `${isShared ? words.slice(0, sharedFrom).join(" ") : debtorName} & ${jointDebtorName}`;
}
