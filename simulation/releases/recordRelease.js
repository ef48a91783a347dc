// Keeps what this release stores, as a fixture that every later release must open. All of it is sample data.
import { randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { dashboardRead } from "../../app/src/sync/reads/caseReads.js";
import { sectionId } from "../../rules/workflow/sectionKind.js";
import { founder, foundFirm, newInstallation } from "../../server/test/installation.js";
import { aCase } from "../../server/test/testServer.js";
import { createDevice } from "../rig/device.js";
import { createVirtualClock } from "../rig/virtualClock.js";
import { weathers } from "../rig/weather.js";

const { version } = JSON.parse(fs.readFileSync(new URL("../../package.json", import.meta.url)));
const fixture = path.join(import.meta.dirname, version);
const cleanUps = [];
const settings = { SECRET_KEY: `fixture-only-${randomBytes(16).toString("hex")}` };
const installation = await newInstallation({ after: (cleanUp) => cleanUps.push(cleanUp) });
const server = await installation.start(settings);
const member = await foundFirm(server);
member.user = await member.get("/me");

const { id: caseId } = await member.post("/cases", aCase());
await member.put(`/cases/${caseId}/workflow/debtor`, { version: 0, payload: { ssn: "987-65-4320" } });
await member.post("/notes", { caseId, text: "First meeting." });
await member.post("/debts", { caseId, creditorName: "Summit Card", amountCents: 931_800 });
await member.post("/tasks", { caseId, title: "Call the lender" });
await member.post("/events", { caseId, title: "Signing", type: "meeting", allDay: true, date: "2027-01-08" });

const clock = createVirtualClock();
const phone = createDevice({ server, member, clock });
await phone.start();
const { workspace } = phone;
workspace.refresh(dashboardRead(caseId));
await clock.pass(1000);
// The first edit is applied but its answer is lost; the others never leave.
phone.weather = weathers.dropsReplies;
await workspace.update("case", workspace.get("case", caseId), { trustee: "R. Castellano" });
await clock.pass(60_000);
await workspace.update("section", workspace.get("section", sectionId(caseId, "debtor")), {
  payload: { phone: "312-555-0142" },
});
await workspace.create("debt", workspace.newId(), {
  caseId,
  creditorName: "Prairie Auto",
  amountCents: 1_650_000,
});
await workspace.remove("task", workspace.list("task", caseId)[0]);
await clock.pass(1000);

await server.stop();
console.log((await installation.run(["backup", `${fixture}.backup`], settings)).output);
const device = Object.fromEntries(phone.disk.values);
fs.writeFileSync(
  `${fixture}.json`,
  `${JSON.stringify({ settings, login: founder, caseId, device }, null, 2)}\n`,
  { flag: "wx" },
);
for (const cleanUp of cleanUps) await cleanUp();
