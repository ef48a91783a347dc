import { searchWords } from "../search.js";

const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;
const PARTICLE = /^(de|del|della|di|da|dos|la|van|von|st\.?)$/i;

export const fullName = ({ firstName, middleName, lastName, suffix }) =>
  [firstName, middleName, lastName, suffix].filter(Boolean).join(" ");

/** A guess at the parts of a name, for a person to confirm. It reads "Ortega, Maria" too. */
export function splitName(name) {
  const words = name.split(" ");
  const suffix = words.length > 2 && SUFFIX.test(words.at(-1)) ? words.pop() : null;
  const [beforeComma, afterComma] = words.join(" ").split(/\s*,\s*/);
  const [firstName, ...others] = (afterComma || beforeComma).split(" ");
  const particle = others.findIndex((word) => PARTICLE.test(word));
  const lastName = afterComma ? beforeComma : others.splice(particle).join(" ");
  return { firstName, middleName: others.join(" ") || null, lastName: lastName || null, suffix };
}

/** Whether name parts say something else than the case does. The case may leave out or shorten a middle name. */
export function differsFromName(person, name) {
  if (!person.firstName || !person.lastName) return false;
  const [inCase, inParts] = [searchWords(name), searchWords(fullName(person))];
  const isInParts = (word) => inParts.some((part) => part === word || part[0] === word);
  const essential = searchWords(`${person.firstName} ${person.lastName}`);
  return !inCase.every(isInParts) || !essential.every((word) => inCase.includes(word));
}

/** A patch that fills the debtor step's empty names from the case's. */
export function namesFromCase({ debtorKind, debtorName, jointDebtorName }, payload) {
  if (debtorKind === "company") return {};
  return {
    ...(!fullName(payload) && splitName(debtorName)),
    ...(jointDebtorName && !fullName(payload.spouse ?? {}) && { spouse: splitName(jointDebtorName) }),
  };
}

/** Each person whose name parts disagree with the case, as `{ here, inCase }`. */
export const nameMismatches = ({ debtorName, jointDebtorName }, debtor) =>
  [
    [debtor, debtorName],
    [debtor.spouse, jointDebtorName],
  ]
    .filter(([person, name]) => name && differsFromName(person, name))
    .map(([person, name]) => ({ here: fullName(person), inCase: name }));
