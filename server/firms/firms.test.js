import assert from "node:assert/strict";
import { after, test } from "node:test";
import { allPages, atOnce, idsOf, refused, statusCounts, wrongFields } from "../test/answers.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);

const memberPath = ({ user }) => `/members/${user.id}`;
const join = (client, inviteCode, headers) => client.send("POST", "/firms/join", { inviteCode }, headers);

test("a firm's creator is its admin on the same token, and an attorney if they say so", async () => {
  const solo = await server.newUser("Avery Reed");
  assert.deepEqual(await wrongFields(solo.send("POST", "/firms", { name: " " })), ["name"]);
  const { status, body: firm } = await solo.send("POST", "/firms", { name: "Reed Law", isAttorney: true });
  assert.equal(status, 201);
  assert.match(firm.inviteCode, /^\w{5}(-\w{5}){3}$/);
  const { firmId, role, isAttorney } = await solo.get("/me");
  assert.deepEqual([firmId, role, isAttorney], [firm.id, "admin", true]);
  await refused(solo.send("POST", "/firms", { name: "Second Law" }), 422, "already_member");
  await refused(join(solo, (await server.newFirm()).firm.inviteCode), 422, "already_member");
});

test("a joiner is staff, is not shown the invite code, and the admins are told", async () => {
  const { firm, admin } = await server.newFirm();
  const { inviteCode, ...withoutCode } = firm;
  const joiner = await server.newUser("Casey Lin");
  assert.deepEqual((await join(joiner, ` ${inviteCode.toLowerCase()} `)).body, withoutCode);
  assert.equal((await joiner.get("/me")).role, "staff");
  assert.deepEqual(await joiner.get("/firm"), withoutCode);
  assert.deepEqual(await admin.get("/firm"), firm);
  assert.match((await server.mail.nextMailTo(admin.user.email)).text, /Casey Lin/);
});

test("a replaced invite code stops working, and ten wrong ones stop the guesser", async () => {
  const { firm, admin } = await server.newFirm();
  const { inviteCode } = await admin.post("/firm/invite-code");
  const joiner = await server.newUser("Casey Lin");
  // No proxy is trusted, so the header does not make a new client of the guesser.
  const guesses = await atOnce(10, (index) =>
    join(joiner, firm.inviteCode, { "X-Forwarded-For": `192.0.2.${index}` }),
  );
  assert.deepEqual(statusCounts(guesses), { 422: 10 });
  await refused(join(joiner, inviteCode), 429);
});

test("an admin lists the members, and a change of role holds from the next request", async () => {
  const { admin, attorney, staff } = await server.newFirm();
  const members = await allPages(admin, "/members", { limit: 2 });
  assert.deepEqual(idsOf(members).sort(), idsOf([admin.user, attorney.user, staff.user]).sort());
  assert.match((await refused(staff.send("PUT", memberPath(staff), [1]), 403)).detail, /admin/);

  const change = async (body) => {
    const { role, isAttorney } = await admin.put(memberPath(staff), body);
    return [role, isAttorney];
  };
  assert.deepEqual(await change({ role: "admin" }), ["admin", false]);
  assert.equal((await staff.send("GET", "/members")).status, 200);
  assert.deepEqual(await change({ isAttorney: true }), ["admin", true]);
  assert.deepEqual(await change({ role: "staff" }), ["staff", false]);
  await refused(staff.send("GET", "/members"), 403);
  assert.deepEqual(await wrongFields(admin.send("PUT", memberPath(staff), { isAttorney: true })), [
    "isAttorney",
  ]);
  assert.deepEqual(await wrongFields(admin.send("PUT", memberPath(staff), { role: "judge" })), ["role"]);
  assert.deepEqual(await change({ role: "attorney" }), ["attorney", true]);
});

test("the last admin cannot leave or be demoted, even by two admins at once", async () => {
  const { admin, staff } = await server.newFirm();
  await refused(admin.send("DELETE", memberPath(admin)), 422, "last_admin");
  await refused(admin.send("PUT", memberPath(admin), { role: "staff" }), 422, "last_admin");
  await admin.put(memberPath(staff), { role: "admin" });
  const answers = await Promise.all(
    [admin, staff].map((self) => self.send("PUT", memberPath(self), { role: "staff" })),
  );
  assert.deepEqual(statusCounts(answers), { 200: 1, 422: 1 });
});

test("a removed member is told so and cannot return on the old code, and their work stays", async () => {
  const { firm, admin, staff } = await server.newFirm();
  const { id } = await staff.post("/cases", aCase());
  assert.equal((await admin.send("DELETE", memberPath(staff))).status, 204);
  await refused(staff.send("GET", `/cases/${id}`), 401, "membership_ended");
  assert.notEqual((await admin.get("/firm")).inviteCode, firm.inviteCode);
  const { user } = await server.visitor.post("/auth/sign-in", {
    email: staff.user.email,
    password: staff.password,
  });
  assert.equal(user.firmId, null);
  assert.equal((await admin.get(`/cases/${id}`)).updatedByName, "Jordan Bell");
});

test("a public server takes only its first firm, and limits each user's requests", async (t) => {
  const hosted = await startTestServer({ PUBLIC_URL: "https://cases.example.com", RATE_LIMIT: "5" });
  t.after(hosted.stop);
  const founders = await atOnce(4, () => hosted.newUser("Avery Reed"));
  const answers = await Promise.all(
    founders.map((founder) => founder.send("POST", "/firms", { name: "Reed Law" })),
  );
  assert.deepEqual(statusCounts(answers), { 201: 1, 403: 3 });

  assert.deepEqual(statusCounts(await atOnce(4, () => founders[0].send("GET", "/me"))), { 200: 4 });
  assert.match((await refused(founders[0].send("GET", "/me"), 429)).detail, /5 requests a minute/);
  assert.equal((await founders[1].send("GET", "/me")).status, 200);
});
