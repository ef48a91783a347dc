import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { readSettings } from "./settings.js";

test("with no settings it serves this computer only, and trusts no proxy", () => {
  const settings = readSettings({ PORT: " ", DATABASE_URL: "" });
  assert.deepEqual(settings, {
    ...settings,
    port: 4100,
    host: "127.0.0.1",
    publicUrl: "http://localhost:4100",
    dataDir: path.resolve("quittance-data"),
    filesDir: path.resolve("quittance-data/files"),
    databaseUrl: undefined,
    firmsAreOpen: true,
    rateLimit: 6000,
    trustProxy: false,
  });
});

test("a public address needs a mail server, and takes more firms only when told to", () => {
  const hosted = { PUBLIC_URL: "https://cases.example.com/", SMTP_URL: "smtp://mail.example.com:25" };
  for (const PUBLIC_URL of [hosted.PUBLIC_URL, "http://localhost.example.com"])
    assert.throws(() => readSettings({ PUBLIC_URL }), /SMTP_URL/);
  assert.equal(readSettings(hosted).publicUrl, "https://cases.example.com");
  assert.equal(readSettings(hosted).firmsAreOpen, false);
  assert.equal(readSettings({ ...hosted, NEW_FIRMS: "open" }).firmsAreOpen, true);
});

test("a bad setting is named, and its value is not repeated", () => {
  const bad = {
    PORT: "70000",
    PUBLIC_URL: "http://localhost/quittance",
    DATABASE_URL: "mysql://user:secret@localhost",
    SECRET_KEY: "too-short",
    SMTP_URL: "mail.example.com",
    MAIL_FROM: "nobody",
    COURT_URL: "ftp://example.com",
    NEW_FIRMS: "yes",
    RATE_LIMIT: "-1",
    LOG_LEVEL: "loud",
  };
  for (const [name, value] of Object.entries(bad)) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.startsWith(`${name} must`) && !message.includes(value),
    );
  }
});
