import { v7 as risingId } from "uuid";
import { casePageRead, dashboardRead } from "../../app/src/sync/reads/caseReads.js";
import { recordKinds } from "../../rules/records/recordKinds.js";
import { aCase } from "../../server/test/testServer.js";
import { createDevice } from "../rig/device.js";
import { createVirtualClock } from "../rig/virtualClock.js";
import { createDiary } from "./diary.js";
import { createDice } from "./dice.js";
import { calendarRead, editKinds } from "./editKinds.js";
import { caseIdsOn, recordsOn, recordsShownBy, writesIn } from "./evidence.js";
import { judge } from "./judge.js";
import { createMischief } from "./mischief.js";
import { createPerson } from "./person.js";
import { withoutSafeguard } from "./safeguards.js";

const STEPS = 60;
const ROUNDS_TO_SETTLE = 60;

/** One case with a record of each kind, so that three people keep running into each other. */
async function seedCase(client, kinds) {
  const { id } = await client.post("/cases", aCase({ id: risingId() }));
  for (const { kind, newValues } of kinds)
    if (newValues && kind !== "case")
      await client.post(`/${recordKinds[kind].collection}`, { ...newValues(id), id: risingId() });
  return id;
}

async function reopen(device) {
  if (device.isRunning()) return;
  if (device.isSignedOut()) await device.signIn();
  device.start();
}

/** Three people edit through a spell of faults, then settle what is left in calm. Gives the judge's `breaches`. */
export async function playHistory(server, seed, { without } = {}) {
  const [dice, clock, diary] = [createDice(seed), createVirtualClock(), createDiary()];
  const { firm, ...members } = await server.newFirm();
  const observer = await server.newUser("Sam Okafor", { firmId: firm.id, role: "staff", isAttorney: false });
  const devices = Object.values(members).map((member) =>
    createDevice({ server, member, clock, random: dice.random }),
  );
  // A history keeps to cases and up to two other kinds, or conflicts would be rare.
  const kinds = [...new Set([editKinds[0], dice.pick(editKinds), dice.pick(editKinds)])];
  const people = devices.map((device) => createPerson({ device, dice, diary, editKinds: kinds }));
  const writes = [];

  async function refreshAll(reads) {
    for (const { workspace } of devices) for (const read of reads) workspace?.refresh(read, { afresh: true });
    await clock.pass(1000);
  }

  async function deleteAnyCase() {
    const id = dice.pick(await caseIdsOn(observer));
    if (!id) return;
    // Its history goes with it.
    writes.push(...(await writesIn(observer, id)));
    await observer.delete(`/cases/${id}`);
  }

  const isUpToDate = ({ workspace }) => workspace?.status().state === "upToDate";

  async function settle() {
    for (let round = 0; round < ROUNDS_TO_SETTLE; round++) {
      for (const device of devices) await reopen(device);
      for (const person of people) person.decide();
      await clock.pass(20_000);
      if (!devices.every(isUpToDate)) continue;
      await refreshAll([casePageRead({}), calendarRead, ...(await caseIdsOn(observer)).map(dashboardRead)]);
      if (devices.every(isUpToDate)) return true;
    }
    return false;
  }

  for (const device of devices) {
    // Queues stay short here, so half of the devices batch any two edits.
    if (!without) device.smallestBatch = dice.pick([undefined, 2]);
    await device.start();
  }
  await refreshAll([dashboardRead(await seedCase(observer, kinds))]);
  const mischiefs = devices.map((device) => createMischief({ device, dice, clock }));
  if (without) for (const device of devices) withoutSafeguard[without](device, clock);

  for (let step = 0; step < STEPS; step++) {
    for (const device of devices) await reopen(device);
    if (dice.chance(0.2)) dice.pick(mischiefs).strike();
    if (dice.chance(0.004)) await deleteAnyCase();
    dice.pick(people).act();
    await clock.pass(dice.pick([0, 20, 100, 500, 2500]));
  }
  for (const mischief of mischiefs) mischief.end();
  if (!(await settle())) return { diary: diary.lines, writes, breaches: ["never settled"] };

  const caseIds = await caseIdsOn(observer);
  for (const id of caseIds) writes.push(...(await writesIn(observer, id)));
  const evidence = {
    diary: diary.lines,
    writes,
    records: await recordsOn(observer, caseIds),
    shown: Object.fromEntries(devices.map((device) => [device.name, recordsShownBy(device)])),
  };
  return { ...evidence, breaches: judge(evidence) };
}
