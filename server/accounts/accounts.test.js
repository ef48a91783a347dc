import assert from "node:assert/strict";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { apiClient } from "../../dev/apiClient.js";
import { atOnce, refused, statusCounts, wrongFields } from "../test/answers.js";
import { newAddress, startTestServer } from "../test/testServer.js";

const server = await startTestServer({ TRUST_PROXY: "1" });
after(server.stop);
const { visitor, mail } = server;
const { db } = server.services;

const PASSWORD = "correct horse battery";
const auth = (call, body, headers) => visitor.send("POST", `/auth/${call}`, body, headers);
const from = (address) => ({ "X-Forwarded-For": address });
const anotherCode = (code) => String((Number(code) + 1) % 1e6).padStart(6, "0");
const clientOf = ({ body }) => apiClient(server.origin, body.token);

async function mailedCode(call, body) {
  assert.equal((await auth(call, body)).status, 202);
  return { ...body, code: await mail.nextCodeFor(body.email) };
}
const signUp = (changes) =>
  mailedCode("sign-up", { email: newAddress(), password: PASSWORD, displayName: "Avery Reed", ...changes });

async function anAccount() {
  const client = await server.newUser("Avery Reed");
  return { client, email: client.user.email, password: client.password };
}

test("an account begins with a mailed code, which is the mail's only six-digit number", async () => {
  const email = newAddress();
  const account = {
    email: `  ${email.toUpperCase()} `,
    password: PASSWORD,
    displayName: " Zoe\u0308  Reed ",
  };
  const answer = await auth("sign-up", account);
  assert.deepEqual([answer.status, answer.body], [202, { delivery: "email" }]);
  await refused(auth("sign-in", account), 401, "wrong_credentials");

  const { subject, text } = await mail.nextMailTo(email);
  const [code, ...others] = `${subject} ${text}`.match(/\d{6}/g);
  assert.deepEqual(others, []);
  const verified = await auth("verify", { ...account, code: ` ${code.slice(0, 3)} ${code.slice(3)}` });
  const { user } = verified.body;
  assert.deepEqual([user.email, user.displayName, user.firmId, user.role], [email, "Zoë Reed", null, null]);
  assert.deepEqual(await clientOf(verified).get("/me"), user);
  assert.deepEqual((await auth("sign-in", account)).body.user, user);
});

test("sign-up names each wrong field", async () => {
  assert.deepEqual(await wrongFields(auth("sign-up", { email: "nobody" })), [
    "displayName",
    "email",
    "password",
  ]);
  for (const password of ["x".repeat(9), "x".repeat(201)]) {
    const account = { email: newAddress(), displayName: "Avery Reed", password };
    assert.deepEqual(await wrongFields(auth("sign-up", account)), ["password"]);
  }
});

test("an address's owner cannot be led to confirm a stranger's password", async () => {
  const { email } = await signUp();
  const { code } = await signUp({ email, password: "the stranger's choice" });
  for (const password of [PASSWORD, undefined]) await refused(auth("verify", { email, code, password }), 401);
});

test("no reply tells whether an address has an account", async () => {
  const { email, password } = await anAccount();
  const attempt = { password: PASSWORD, displayName: "Some Stranger", code: "abcdef" };
  for (const call of ["sign-up", "code", "reset-code", "verify", "reset", "sign-in"]) {
    const known = await auth(call, { ...attempt, email });
    const unknown = await auth(call, { ...attempt, email: newAddress() });
    assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
  }
  const warning = await mail.nextMailTo(email);
  assert.match(warning.subject, /already have/);
  assert.doesNotMatch(warning.text, /\d{6}/);
  assert.equal((await auth("sign-in", { email, password })).body.user.displayName, "Avery Reed");
});

test("a code signs in once, even when it is sent several times at once", async () => {
  const login = await mailedCode("code", { email: (await anAccount()).email });
  assert.deepEqual(statusCounts(await atOnce(4, () => auth("verify", login))), { 200: 1, 401: 3 });
  await refused(auth("verify", login), 401, "wrong_code");
});

test("a code is good for one address and one purpose", async () => {
  const [first, second] = await atOnce(2, anAccount);
  const signIn = await mailedCode("code", { email: first.email });
  const reset = await mailedCode("reset-code", { email: second.email });
  await refused(auth("reset", { ...signIn, password: PASSWORD }), 401);
  await refused(auth("verify", reset), 401);
  await refused(auth("verify", { ...signIn, email: second.email }), 401);
});

for (const [minutes, wrongTries, status] of [
  [9, 4, 200],
  [10, 0, 401],
  [0, 5, 401],
]) {
  test(`a code gets ${status} after ${minutes} minutes and ${wrongTries} wrong tries`, async () => {
    const { email, code } = await mailedCode("code", { email: (await anAccount()).email });
    await db.rows(sql`
      update email_codes set expires_at = expires_at - make_interval(mins => ${minutes}) where email = ${email}`);
    await atOnce(wrongTries, () => refused(auth("verify", { email, code: anotherCode(code) }), 401));
    assert.equal((await auth("verify", { email, code })).status, status);
  });
}

test("a reset sets the password and ends every other session", async () => {
  const { client, email, password } = await anAccount();
  const reset = await auth("reset", await mailedCode("reset-code", { email, password: PASSWORD }));
  assert.equal((await clientOf(reset).get("/me")).email, email);
  await refused(client.send("GET", "/me"), 401, "signed_out");
  await refused(auth("sign-in", { email, password }), 401);
  assert.equal((await auth("sign-in", { email, password: PASSWORD })).status, 200);
});

test("a password change needs the current one, and ends the other sessions", async () => {
  const { client, email, password } = await anAccount();
  const elsewhere = clientOf(await auth("sign-in", { email, password }));
  const change = (currentPassword) =>
    client.send("PUT", "/me/password", { currentPassword, newPassword: PASSWORD });
  assert.deepEqual(await wrongFields(change("not my password")), ["currentPassword"]);
  assert.equal((await change(password)).status, 204);
  await refused(elsewhere.send("GET", "/me"), 401);
  assert.equal((await client.get("/me")).email, email);
  assert.equal((await auth("sign-in", { email, password: PASSWORD })).status, 200);
});

test("a profile takes a name and nothing else", async () => {
  const { staff } = await server.newFirm();
  const saved = await staff.put("/me", {
    displayName: "Jo Bell",
    role: "admin",
    isAttorney: true,
    email: newAddress(),
  });
  assert.deepEqual(saved, { ...staff.user, displayName: "Jo Bell" });
});

test("signing out ends that session only", async () => {
  const { client, email, password } = await anAccount();
  const elsewhere = clientOf(await auth("sign-in", { email, password }));
  assert.equal((await client.send("POST", "/auth/sign-out")).status, 204);
  await refused(client.send("GET", "/me"), 401, "signed_out");
  assert.equal((await elsewhere.get("/me")).email, email);
});

test("a session ends after 30 idle days, and use renews it", async () => {
  const { client } = await anAccount();
  for (const [days, status] of [
    [29, 200],
    [29, 200],
    [30, 401],
  ]) {
    await db.rows(sql`
      update sessions set last_used_at = last_used_at - make_interval(days => ${days}) where user_id = ${client.user.id}`);
    assert.equal((await client.send("GET", "/me")).status, status);
  }
});

test("no password, code or token is stored as it is", async () => {
  const stored = async () =>
    JSON.stringify(
      await db.rows(sql`
        select to_jsonb(users) from users union all select to_jsonb(sessions) - 'last_used_at' from sessions
        union all select to_jsonb(email_codes) - 'expires_at' from email_codes union all select data from pgboss.job`),
    );
  const account = await signUp();
  assert.doesNotMatch(await stored(), new RegExp(`\\b${account.code}\\b|${PASSWORD}`));
  const { token } = (await auth("verify", account)).body;
  assert.doesNotMatch(await stored(), new RegExp(`${token}|${PASSWORD}`));
});

test("ten wrong passwords, even at once, stop that account from that address only", async () => {
  const { email, password } = await anAccount();
  const guesses = await atOnce(13, () => auth("sign-in", { email, password: "guess" }, from("192.0.2.1")));
  assert.deepEqual(statusCounts(guesses), { 401: 10, 429: 3 });
  const answer = await auth("sign-in", { email, password }, from("192.0.2.1"));
  assert.match((await refused(answer, 429)).detail, /10 wrong tries in 15 minutes/);
  assert.ok(Number(answer.headers.get("Retry-After")) > 0);
  assert.equal((await auth("sign-in", { email, password }, from("192.0.2.2"))).status, 200);
});

test("an e-mail address gets five codes an hour, and a client address 200", async () => {
  const email = newAddress();
  const toOne = await atOnce(6, (index) => auth("code", { email }, from(`192.0.2.${10 + index}`)));
  assert.deepEqual(statusCounts(toOne), { 202: 5, 429: 1 });
  const fromOne = await atOnce(201, () => auth("code", { email: newAddress() }, from("192.0.2.3")));
  assert.deepEqual(statusCounts(fromOne), { 202: 200, 429: 1 });
});
