import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { stopsWith } from "./test/answers.js";
import { founder, foundFirm, newInstallation } from "./test/installation.js";
import { runQuittance } from "./test/serverProcess.js";
import { aCase } from "./test/testServer.js";

test("it gives its help and version, and answers a misuse with the help", async () => {
  const help = await runQuittance({}, "--help");
  assert.equal(help.code, 0);
  assert.match(help.output, /backup FILE[^]*restore FILE/);
  assert.match((await runQuittance({}, "--version")).output, /^\d+\.\d+\.\d+\n$/);
  for (const args of [["--loud"], ["constructor"], ["backup"], ["restore", "a", "b"]]) {
    const { code, output } = await runQuittance({}, ...args);
    assert.deepEqual([code, output.endsWith(help.output)], [2, true]);
  }
});

test("settings come from a .env file, and the environment has the last word", async (t) => {
  const { environment, launch } = await newInstallation(t);
  fs.writeFileSync(path.join(environment.DATA_DIR, ".env"), "\uFEFFNEW_FIRMS=maybe\r\nPORT=nonsense\r\n");
  await stopsWith(launch({}, { cwd: environment.DATA_DIR }).ended, /^NEW_FIRMS must .*\n$/);
});

test("a data folder is private, and a second process on it or on its port is refused", async (t) => {
  const installation = await newInstallation(t, null);
  const server = await installation.start();
  for (const name of [".", "secret.key"])
    assert.equal(fs.statSync(path.join(installation.environment.DATA_DIR, name)).mode & 0o077, 0);
  await stopsWith(installation.run(), /DATA_DIR .* is in use/);
  await stopsWith((await newInstallation(t)).run([], { PORT: new URL(server.origin).port }), /^PORT/);
  assert.deepEqual(await server.as().get("/health"), { status: "ok" });

  await server.stop();
  const DATABASE_URL = server.origin.replace("http:", "postgres:");
  await stopsWith(installation.run([], { DATABASE_URL }), /^DATABASE_URL cannot be reached/);
});

test("a folder that cannot be used stops the start with its setting's name", async (t) => {
  const installation = await newInstallation(t);
  for (const setting of ["DATA_DIR", "FILES_DIR"])
    await stopsWith(
      installation.run([], { [setting]: `${import.meta.filename}/inside` }),
      new RegExp(`^${setting} `),
    );
});

test("it goes on serving when its log cannot be written", async (t) => {
  const server = await (await newInstallation(t)).start({ LOG_LEVEL: "debug" });
  server.stopReading();
  for (let count = 0; count < 3; count++) await server.as().get("/health");
  assert.equal((await server.stop()).code, 0);
});

test("a wrong or missing key stops the start, and the right one works from the settings too", async (t) => {
  const installation = await newInstallation(t);
  await (await installation.start()).stop();
  await stopsWith(installation.run([], { SECRET_KEY: "x".repeat(32) }), /^SECRET_KEY/);

  const keyFile = path.join(installation.environment.DATA_DIR, "secret.key");
  const SECRET_KEY = fs.readFileSync(keyFile, "utf8");
  fs.rmSync(keyFile);
  await stopsWith(installation.run(), /^SECRET_KEY/);
  await installation.start({ SECRET_KEY });
  assert.equal(fs.existsSync(keyFile), false);
});

test("the fullest log holds no name, address, token, code, id or search term", async (t) => {
  const server = await (await newInstallation(t)).start({ LOG_LEVEL: "debug" });
  const client = await foundFirm(server);
  const { id } = await client.post("/cases", aCase());
  for (const address of [`/cases/${id}`, "/cases?q=Whitfield", "/cases/Whitfield%", "/Whitfield"])
    await client.send("GET", address);
  await client.send("PUT", `/cases/${id}`, "Whitfield");
  const [code] = await server.printed(/^\d{6}$/m);

  const log = (await server.stop()).output.replace(/Mail to [^]*?ignore this message/, "");
  assert.match(log, /"route":"\/cases\/:id","status":200/);
  const personal = ["Whitfield", "Avery", "Reed", founder.password, client.token, id, `\\b${code}\\b`];
  assert.doesNotMatch(log, new RegExp(personal.join("|"), "i"));
});
