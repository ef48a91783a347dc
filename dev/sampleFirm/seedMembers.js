export const TEST_PASSWORD = "sample-firm-login";

export const testLogins = {
  attorney: { displayName: "Avery Reed", email: "attorney@example.com" },
  staff: { displayName: "Jordan Bell", email: "staff@example.com" },
  admin: { displayName: "Morgan Lee", email: "admin@example.com" },
};

/**
 * Creates the sample firm with one member in each role, and returns a client for each. `clientFor(token)` gives an
 * API client, and `codeFor(email)` the code that was just mailed.
 */
export async function seedMembers({ clientFor, codeFor }) {
  const members = {};
  for (const [role, login] of Object.entries(testLogins)) {
    const account = { ...login, password: TEST_PASSWORD };
    await clientFor().post("/auth/sign-up", account);
    const { token } = await clientFor().post("/auth/verify", {
      ...account,
      code: await codeFor(login.email),
    });
    members[role] = clientFor(token);
  }

  const { admin, attorney, staff } = members;
  const { inviteCode } = await admin.post("/firms", { name: "Reed & Bell Law (sample)" });
  for (const member of [attorney, staff]) await member.post("/firms/join", { inviteCode });
  await admin.put(`/members/${(await attorney.get("/me")).id}`, { role: "attorney" });
  for (const member of Object.values(members)) member.user = await member.get("/me");
  return members;
}
