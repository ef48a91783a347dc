import { randomInt } from "node:crypto";

// No letters or digits that look alike. Twenty of them carry 98 bits.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";

/** A code as it is stored and shown, however it was typed. */
export const tidyInviteCode = (typed) =>
  typed
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "")
    .replace(/.{5}(?=.)/g, "$&-");

export const newInviteCode = () =>
  tidyInviteCode(Array.from({ length: 20 }, () => ALPHABET[randomInt(ALPHABET.length)]).join(""));
