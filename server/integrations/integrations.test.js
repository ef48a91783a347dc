import assert from "node:assert/strict";
import { after, test } from "node:test";
import { partnerLogin } from "../../dev/partners/partnerLogin.js";
import { refused, wrongFields } from "../test/answers.js";
import { connect } from "../test/partnerSteps.js";
import { startTestServer } from "../test/testServer.js";
import { findCredentials } from "./integrationSql.js";

const server = await startTestServer();
after(server.stop);
const { db, settings } = server.services;
const connecting = (client, provider, login) =>
  client.send("PUT", `/integrations/${provider}`, { connected: true, ...login });

for (const provider of ["credit", "court"]) {
  test(`only an admin connects and disconnects ${provider}, and the login is sealed and never sent back`, async () => {
    const [{ firm, admin, attorney, staff }, other] = [await server.newFirm(), await server.newFirm()];
    const seenBy = async (client) =>
      (await client.get("/integrations")).items.find((item) => item.provider === provider);
    for (const member of [attorney, staff]) await refused(connecting(member, provider, partnerLogin), 403);
    assert.deepEqual(await wrongFields(connecting(admin, provider)), ["username", "password"]);

    const answer = await connect(admin, provider);
    const stored = await findCredentials(db, firm.id, provider);
    assert.deepEqual(
      [answer.connected, await seenBy(staff), (await seenBy(other.admin)).connected],
      [true, answer, false],
    );
    assert.doesNotMatch(`${JSON.stringify(answer)} ${stored} ${Buffer.from(stored, "base64")}`, /sample-/);

    assert.equal((await admin.put(`/integrations/${provider}`, { connected: false })).connected, false);
    assert.equal(await findCredentials(db, firm.id, provider), null);
  });
}

test("a login that the gateway refuses is not kept, and a partner that is not set up offers the manual way", async (t) => {
  const { firm, admin } = await server.newFirm();
  const { detail } = await refused(connecting(admin, "court", { ...partnerLogin, password: "wrong" }), 422);
  assert.match(detail, /refused your firm's login/);
  assert.equal(await findCredentials(db, firm.id, "court"), undefined);

  const { credit } = settings.partners;
  t.after(() => (settings.partners.credit = credit));
  settings.partners.credit = undefined;
  assert.match(
    (await refused(connecting(admin, "credit", partnerLogin), 422, "partner_not_set_up")).detail,
    /Upload/,
  );
});
