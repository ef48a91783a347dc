#!/usr/bin/env node
import fs from "node:fs";
import { parseArgs } from "node:util";
import { createLog } from "./log.js";
import { outageBehind } from "./outages.js";
import { readEnvironment, readSettings, StartError } from "./settings.js";
import { stopSignal } from "./stopSignal.js";

const HELP = `Usage:
  quittance               serves the Quittance app and its API on one port
  quittance backup FILE   writes the database and the documents to one new file
  quittance restore FILE  brings that file back into a new installation
  quittance --help, --version

Settings come from the environment or a .env file:
  PORT, HOST       where it listens (4100, 127.0.0.1)
  PUBLIC_URL       the address that people use (http://localhost:PORT)
  DATA_DIR         embedded database, files and key (./quittance-data)
  DATABASE_URL     a PostgreSQL server, in place of the embedded database
  SMTP_URL         the mail server; needed unless PUBLIC_URL is localhost

docs/running.md lists them all.`;

const besidePackage = (name) => new URL(`../${name}`, import.meta.url);

async function serve(settings) {
  // A log that cannot be written, such as on a full disk, is no reason to stop serving.
  process.stdout.on("error", () => {});
  const { startServer } = await import("./startServer.js");
  const server = await startServer(settings);
  const signalled = stopSignal();

  console.log(`Quittance is running at ${settings.publicUrl}`);
  if (!settings.smtpUrl) console.log("No SMTP_URL is set, so e-mails and their codes appear here.");
  if (fs.existsSync(besidePackage("dev")))
    console.log("To look around a sample firm instead, run: npm run demo");

  await signalled;
  await server.stop();
  process.exit();
}

const fileCommands = {
  async backup(settings, file) {
    const { backUp } = await import("./backup/backUp.js");
    await backUp(settings, file, createLog(settings.logLevel));
    const key = settings.secretKey ? "SECRET_KEY" : `secret.key in ${settings.dataDir}`;
    console.log(`The backup is in ${file}.`);
    console.log(`Restoring it needs the key (${key}). Keep a copy of that in another safe place.`);
  },
  async restore(settings, file) {
    const { restore } = await import("./backup/restore.js");
    await restore(settings, file, createLog(settings.logLevel));
    console.log("The backup is restored. Start Quittance with the same settings.");
  },
};

function readArguments() {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: { help: { type: "boolean", short: "h" }, version: { type: "boolean" } },
    });
    const [name, file] = positionals;
    if (values.help || name === undefined) return { ...values, command: serve };
    if (!Object.hasOwn(fileCommands, name)) throw new Error(`There is no command named ${name}.`);
    if (positionals.length !== 2) throw new Error(`${name} takes the name of one file.`);
    return { ...values, command: fileCommands[name], file };
  } catch (error) {
    console.error(`${error.message}\n\n${HELP}`);
    return process.exit(2);
  }
}

const { help, version, command, file } = readArguments();
if (help) console.log(HELP);
else if (version) console.log(JSON.parse(fs.readFileSync(besidePackage("package.json"))).version);
else {
  try {
    process.umask(0o077);
    await command(readSettings(readEnvironment()), file);
  } catch (error) {
    if (error instanceof StartError) console.error(error.message);
    else if (outageBehind(error))
      console.error(`Quittance cannot use its disk or database: ${error.message}`);
    else throw error;
    process.exit(1);
  }
}
