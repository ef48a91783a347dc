import assert from "node:assert/strict";
import { test } from "node:test";
import { documentsToAdd } from "../../rules/tasks/processes.js";
import { openOffice, UP_TO_DATE } from "../rig/office.js";

const process = { documents: [{ name: "Lease", type: "other" }] };

/** I add the process and rename its document offline, while a colleague adds it too. */
async function bothAddTheLease() {
  const office = await openOffice();
  const { phone, colleague, caseId } = office;
  const path = `/cases/${caseId}/documents`;
  const [{ id, ...lease }] = documentsToAdd(process, { id: caseId }, []);
  await office.networkTurns("dropsRequests");
  const mine = await phone.workspace.create("document", id, lease);
  await phone.workspace.update("document", mine, { name: "Lease of the shop" });
  await colleague.post(path, { id, ...lease });
  const leases = async () => (await colleague.get(path)).items.filter(({ name }) => name.startsWith("Lease"));
  return { ...office, leases, leasePath: `${path}/${id}` };
}

test("two devices that add one process put its document on the checklist once, with my edit", async () => {
  const { leases, caseId, ...office } = await bothAddTheLease();
  await office.networkTurns("clear");
  assert.deepEqual(office.status(), UP_TO_DATE);
  assert.deepEqual(
    (await leases()).map(({ name }) => name),
    ["Lease of the shop"],
  );
  assert.deepEqual(documentsToAdd(process, { id: caseId }, await leases()), []);
});

test("my edit of that document does not pass the colleague's unseen", async () => {
  const { leases, leasePath, colleague, ...office } = await bothAddTheLease();
  await colleague.put(leasePath, { version: 1, name: "Lease of the house" });
  await office.networkTurns("clear");
  assert.deepEqual(office.status(), { state: "decision", count: 1 });
  assert.equal((await leases())[0].name, "Lease of the house");
});
