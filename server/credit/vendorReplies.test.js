import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { fileForm } from "../../dev/fileForm.js";
import { sumOf } from "../../rules/money.js";
import { aCase, startTestServer } from "../test/testServer.js";

// A vendor's demo replies, which are not ours to commit.
const SAMPLES = path.join(import.meta.dirname, "../../../shared/samples/credit");
const skip = !fs.existsSync(SAMPLES) && "the vendor's sample replies are not beside the checkout";

test("each of a real vendor's replies gives its known result", { skip }, async (t) => {
  const server = await startTestServer();
  t.after(server.stop);
  const { attorney } = await server.newFirm();

  async function upload(name) {
    const { id } = await attorney.post("/cases", aCase({ joint: true, jointDebtorName: "Sam Whitfield" }));
    const bytes = fs.readFileSync(path.join(SAMPLES, `${name}.xml`));
    return attorney.post(`/cases/${id}/credit`, fileForm(attorney, { name, bytes }, { consent: "true" }));
  }

  /** `lines` counts those owing, at zero and unknown; `imported` is the debts, their cents, and the secured ones. */
  async function check(name, lines, imported) {
    const { caseId, tradelines, warnings } = await upload(name);
    await attorney.post(`/cases/${caseId}/credit/import`);
    const { items: debts } = await attorney.get(`/debts?caseId=${caseId}`);
    const count = (fits) => tradelines.filter(({ balanceCents }) => fits(balanceCents)).length;
    assert.deepEqual(
      [count((cents) => cents > 0), count((cents) => cents === 0), count((cents) => cents === null)],
      lines,
    );
    assert.deepEqual(
      [debts.length, sumOf(debts, (debt) => debt.amountCents), debts.filter((debt) => debt.secured).length],
      imported,
    );
    return { debts, warnings };
  }

  const pending = await upload("pending");
  assert.deepEqual([pending.status, pending.orderId], ["requested", "815859"]);
  for (const [name, reason] of Object.entries({
    "order-refused": /^failed: User is not authorized/,
    "login-failed": /^failed: Login failed$/,
  })) {
    const { status, message } = await upload(`error-${name}`);
    assert.match(`${status}: ${message}`, reason);
  }

  await check("single", [2, 11, 1], [2, 2_885_400, 1]);
  await check("duplicates-across-bureaus", [15, 13, 5], [6, 25_683_500, 2]);
  const frozen = await check("two-bureaus-frozen", [2, 0, 0], [2, 2_100_000, 0]);
  assert.deepEqual(
    frozen.warnings.filter(({ kind }) => kind === "frozen").map(({ bureau }) => bureau),
    ["Equifax", "Experian"],
  );
  assert.ok(frozen.debts.every(({ address }) => !address));
  const joint = await check("joint", [15, 29, 8], [15, 41_940_500, 3]);
  assert.deepEqual(
    ["debtor", "spouse", "both"].map((who) => joint.debts.filter(({ owedBy }) => owedBy === who).length),
    [4, 7, 4],
  );
  assert.match(joint.warnings.at(-1).text, /earlier Chapter 7/);
});
