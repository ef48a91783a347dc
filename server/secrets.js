import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import sql from "sql-template-tag";
import { flushToDisk } from "./db/flushToDisk.js";
import { StartError } from "./settings.js";

const CIPHER = "aes-256-gcm";

function keyKeptIn(dataDir) {
  const file = path.join(dataDir, "secret.key");
  if (!fs.existsSync(file)) {
    fs.writeFileSync(`${file}.new`, randomBytes(32).toString("hex"), { mode: 0o600, flush: true });
    fs.renameSync(`${file}.new`, file);
    flushToDisk(dataDir);
  }
  return fs.readFileSync(file, "utf8").trim();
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

/** Encryption under the installation's key, once that key is known to fit the database. */
export function openSecrets(db, { secretKey, dataDir }) {
  return db.transaction(async (tx) => {
    // Servers that start together must agree on one key.
    await tx.rows(sql`lock table installation`);
    const secrets = secretsFrom(secretKey ?? keyKeptIn(dataDir));
    const fingerprint = secrets.fingerprint("key check");
    await tx.rows(
      sql`insert into installation (key_fingerprint) values (${fingerprint}) on conflict do nothing`,
    );
    if (!(await tx.row(sql`select from installation where key_fingerprint = ${fingerprint}`))) {
      throw new StartError(
        "SECRET_KEY (or secret.key in DATA_DIR) is not the key that this database was made with.",
      );
    }
    return secrets;
  });
}
