// Letters that Unicode does not decompose into a plain letter and a mark.
const PLAIN_LETTERS = {
  ł: "l",
  đ: "d",
  ð: "d",
  ø: "o",
  ħ: "h",
  ŧ: "t",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
};
const STROKED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** The words of a text without case, accents or punctuation. A hyphen separates words; an apostrophe does not. */
export function searchWords(text) {
  const plain = text
    .replace(/['’‘ʼʻ`´]/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(STROKED, (letter) => PLAIN_LETTERS[letter])
    // "L.L.C." is the word "llc".
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, "$1");
  return plain.match(/[\p{L}\p{N}]{1,40}/gu) ?? [];
}

export const startsWords = (terms, words) =>
  terms.every((term) => words.some((word) => word.startsWith(term)));

/** The items in whose text every word of the query starts some word. */
export function filterByWords(items, query, textOf) {
  const terms = searchWords(query);
  return terms.length ? items.filter((item) => startsWords(terms, searchWords(textOf(item)))) : items;
}
