// Control characters and lone surrogates arrive with pasted text, and PostgreSQL cannot store all of them.
const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}|[\u200B\uFEFF]/gu;

export const cleanText = (text) => text.replace(/\r\n?|[\v\f]/g, "\n").replace(UNSTORABLE, "");

export const cleanLine = (text) => cleanText(text).normalize("NFC").replace(/\s+/g, " ").trim();

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

export const countOf = (count, noun, plural = `${noun}s`) =>
  `${formatCount(count)} ${count === 1 ? noun : plural}`;

/** A label as it reads inside a sentence: "Trustee" becomes "trustee", "ZIP code" stays. */
export const inSentence = (label) => label.replace(/^\p{Lu}(?=\p{Ll}|-)/u, (letter) => letter.toLowerCase());

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const listInWords = (parts, joiner = "and") =>
  parts.length < 2 ? parts.join("") : `${parts.slice(0, -1).join(", ")} ${joiner} ${parts.at(-1)}`;

/** Orders by code unit, as the database's "C" collation does. */
export const compareText = (a, b) => Number(a > b) - Number(a < b);
