import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

// One of OWASP's scrypt settings: 16 MB for each hash.
const COST = { N: 2 ** 14, r: 8, p: 5 };

const derive = (password, salt, cost) => promisify(scrypt)(password, salt, 32, cost);

export async function hashPassword(password) {
  const salt = randomBytes(16).toString("base64url");
  const key = await derive(password, salt, COST);
  return ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("base64url")].join("$");
}

/** Takes as long without a stored hash, so the time does not tell whether an account exists. */
export async function passwordMatches(password, storedHash) {
  if (!storedHash) return hashPassword(password).then(() => false);
  const [, N, r, p, salt, key] = storedHash.split("$");
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, "base64url"));
}
