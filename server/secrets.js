import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import sql from "sql-template-tag";
import { flushToDisk } from "./db/flushToDisk.js";
import { StartError } from "./settings.js";

const CIPHER = "aes-256-gcm";

const keyFile = (dataDir) => path.join(dataDir, "secret.key");

const keyAtHand = ({ secretKey, dataDir }) =>
  secretKey ?? (fs.existsSync(keyFile(dataDir)) && fs.readFileSync(keyFile(dataDir), "utf8").trim());

function makeKey({ dataDir }) {
  const [file, key] = [keyFile(dataDir), randomBytes(32).toString("hex")];
  fs.writeFileSync(`${file}.new`, key, { mode: 0o600, flush: true });
  fs.renameSync(`${file}.new`, file);
  flushToDisk(dataDir);
  return key;
}

function secretsFrom(secretKey) {
  const keyFor = (purpose) => Buffer.from(hkdfSync("sha256", secretKey, "", `quittance ${purpose}`, 32));
  const sealingKey = keyFor("sealing");
  const fingerprintKey = keyFor("fingerprints");
  return {
    seal(text) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(CIPHER, sealingKey, nonce);
      const body = Buffer.concat([cipher.update(text, "utf8"), cipher.final()]);
      return [nonce, cipher.getAuthTag(), body].map((part) => part.toString("base64url")).join(".");
    },
    unseal(sealed) {
      const [nonce, tag, body] = sealed.split(".").map((part) => Buffer.from(part, "base64url"));
      const decipher = createDecipheriv(CIPHER, sealingKey, nonce).setAuthTag(tag);
      return Buffer.concat([decipher.update(body), decipher.final()]).toString("utf8");
    },
    /** A keyed hash, so that a short secret cannot be guessed from the database alone. */
    fingerprint: (text) => createHmac("sha256", fingerprintKey).update(text).digest("base64url"),
  };
}

const fingerprintOf = (key) => secretsFrom(key).fingerprint("key check");

export const findKeyFingerprint = async (db) =>
  (await db.row(sql`select key_fingerprint as fingerprint from installation`))?.fingerprint;

/** Holds off other starts until the transaction ends, and gives the key's fingerprint if there is one yet. */
export async function lockInstallation(tx) {
  // This mode does not wait for a running backup.
  await tx.rows(sql`lock table installation in exclusive mode`);
  return findKeyFingerprint(tx);
}

/** The key from the settings or the data folder, if it is the one with this fingerprint. */
export function fittingKey(settings, fingerprint, subject) {
  const key = keyAtHand(settings);
  if (key && fingerprintOf(key) === fingerprint) return key;
  throw new StartError(
    `SECRET_KEY (or secret.key in DATA_DIR) must be the key that this ${subject} was made with.`,
  );
}

/** Encryption under the installation's key, once that key is known to fit the database. */
export function openSecrets(db, settings) {
  return db.transaction(async (tx) => {
    // Servers that start together must agree on one key.
    const fingerprint = await lockInstallation(tx);
    if (fingerprint) return secretsFrom(fittingKey(settings, fingerprint, "database"));
    const key = keyAtHand(settings) || makeKey(settings);
    await tx.rows(sql`insert into installation (key_fingerprint) values (${fingerprintOf(key)})`);
    return secretsFrom(key);
  });
}
