#!/usr/bin/env node
import fs from "node:fs";
import { parseArgs } from "node:util";
import { readSettings, StartError } from "./settings.js";

const HELP = `Usage: quittance [--help] [--version]

Serves the Quittance app and its API on one port.

Settings come from the environment or a .env file:
  PORT, HOST       where it listens (4100, 127.0.0.1)
  PUBLIC_URL       the address that people use (http://localhost:PORT)
  DATA_DIR         embedded database, files and key (./quittance-data)
  DATABASE_URL     a PostgreSQL server, in place of the embedded database
  SMTP_URL         the mail server; needed unless PUBLIC_URL is localhost

docs/running.md lists them all.`;

const besidePackage = (name) => new URL(`../${name}`, import.meta.url);

async function serve() {
  if (fs.existsSync(".env")) process.loadEnvFile();
  const settings = readSettings(process.env);
  process.umask(0o077);
  const { startServer } = await import("./startServer.js");
  const server = await startServer(settings);
  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, () => server.stop().then(() => process.exit()));

  console.log(`Quittance is running at ${settings.publicUrl}`);
  if (!settings.smtpUrl) console.log("No SMTP_URL is set, so e-mails and their codes appear here.");
  if (fs.existsSync(besidePackage("dev")))
    console.log("To look around a sample firm instead, run: npm run demo");
}

try {
  const { values } = parseArgs({
    options: { help: { type: "boolean", short: "h" }, version: { type: "boolean" } },
  });
  if (values.help) console.log(HELP);
  else if (values.version) console.log(JSON.parse(fs.readFileSync(besidePackage("package.json"))).version);
  else await serve();
} catch (error) {
  const isMisuse = error.code?.startsWith("ERR_PARSE_ARGS");
  if (!isMisuse && !(error instanceof StartError)) throw error;
  console.error(isMisuse ? `${error.message}\n\n${HELP}` : error.message);
  process.exit(isMisuse ? 2 : 1);
}
