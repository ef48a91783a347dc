import { scryptAsync } from "@noble/hashes/scrypt.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { randomUUID } from "expo-crypto";

const COST = { N: 2 ** 15, r: 8, p: 1, dkLen: 32 };

const derive = async (password, salt, cost) => bytesToHex(await scryptAsync(password, salt, cost));

/** A slow, salted hash by which this device can check a password with no connection. */
export async function makePasswordCheck(password) {
  const salt = randomUUID();
  return { salt, cost: COST, hash: await derive(password, salt, COST) };
}

export const passesCheck = async (password, { salt, cost, hash }) =>
  (await derive(password, salt, cost)) === hash;
