import assert from "node:assert/strict";
import { fileForm } from "../../dev/fileForm.js";
import { allPages, eventually } from "./answers.js";
import { aPdf, aPhoto } from "./testFiles.js";
import { aCase } from "./testServer.js";

// A kind of work on a case has `calls(client, round)`, and `check(client, rounds)` of what those rounds should leave.

const noteTaking = async (caseId) => ({
  calls: (_client, round) => [
    ["POST", "/notes", { caseId, text: String(round) }],
    ["PUT", `/cases/${caseId}`, { version: round, trustee: `Trustee ${round}` }],
  ],
  async check(client, rounds) {
    const notes = await allPages(client, "/notes", { caseId });
    assert.deepEqual(
      notes.map(({ text }) => Number(text)),
      rounds,
    );
    const { version, trustee } = await client.get(`/cases/${caseId}`);
    assert.deepEqual([version, trustee], [rounds.length + 1, `Trustee ${rounds.length}`]);
    const history = await allPages(client, `/cases/${caseId}/history`);
    assert.equal(history.filter(({ kind }) => ["case", "note"].includes(kind)).length, 2 * rounds.length + 1);
  },
});

/** Each round uploads two files and deletes one. */
const uploading = (makeFile) => async (caseId) => {
  const documents = `/cases/${caseId}/documents`;
  const file = await makeFile();
  const bytesOf = (round) => Buffer.concat([file.bytes, Buffer.from(`\n% ${round}\n`)]);
  return {
    calls(client, round) {
      const id = `${String(round).padStart(8, "0")}${caseId.slice(8)}`;
      return [
        ["POST", documents, fileForm(client, { ...file, bytes: bytesOf(round) }, { name: `Paper ${round}` })],
        ["POST", documents, fileForm(client, file, { id })],
        ["DELETE", `${documents}/${id}`, undefined],
      ];
    },
    async check(client, rounds) {
      const kept = (await allPages(client, documents)).filter(({ fileName }) => fileName);
      assert.deepEqual(
        kept.map(({ name }) => name),
        rounds.map((round) => `Paper ${round}`),
      );
      for (const [index, { id }] of kept.entries())
        assert.ok(bytesOf(rounds[index]).equals(await client.get(`${documents}/${id}/file`)));
    },
  };
};

const WORK = [
  noteTaking,
  noteTaking,
  noteTaking,
  uploading(() => aPdf()),
  uploading(() => aPdf({ filler: 500_000 })),
  // A sideways photo is stored with a preview beside it.
  uploading(() => aPhoto({ orientation: 6 })),
];

async function newDevice(owner, startWork) {
  const { id } = await owner.post("/cases", aCase());
  const work = await startWork(id);
  let [round, step] = [1, 0];
  const device = { acknowledged: 0 };

  /** Gives nothing once the call is acknowledged, and otherwise why it must be sent again. */
  device.sendNext = async (client) => {
    const calls = work.calls(client, round);
    const key = { "Idempotency-Key": `${id} ${round} ${step}` };
    const answer = await client.send(...calls[step], key).catch(() => undefined);
    if (!answer) return "no_answer";
    if (answer.status >= 500) return answer.body.code;
    assert.ok(answer.status < 300, JSON.stringify(answer.body));
    [round, step] = step + 1 < calls.length ? [round, step + 1] : [round + 1, 0];
    return void device.acknowledged++;
  };

  device.finish = async (client) => {
    await eventually(async () => !(await device.sendNext(client)) && step === 0);
    await work.check(
      client,
      Array.from({ length: round - 1 }, (_, index) => index + 1),
    );
  };
  return device;
}

/** Devices that write and upload, each on a case of its own. Like the app, they send a failed call again with its key. */
export async function busyDevices(owner) {
  const devices = await Promise.all(WORK.map((work) => newDevice(owner, work)));
  return {
    /**
     * Keeps them sending for as long as `upset(headway)` runs, where `headway()` waits until each has had a further
     * call acknowledged. Gives the codes of the failures that they met.
     */
    async during(client, upset) {
      const failures = new Set();
      let isOver = false;
      function headway() {
        const counts = devices.map(({ acknowledged }) => acknowledged);
        return eventually(() => devices.every(({ acknowledged }, index) => acknowledged > counts[index]));
      }
      async function keepSending(device) {
        while (!isOver) {
          await eventually(async () => {
            const failure = await device.sendNext(client);
            if (failure) failures.add(failure);
            return !failure || isOver;
          });
        }
      }
      await Promise.all([upset(headway).finally(() => (isOver = true)), ...devices.map(keepSending)]);
      return [...failures].sort();
    },

    assertNothingLostOrDoubled: (client) => Promise.all(devices.map((device) => device.finish(client))),
  };
}
