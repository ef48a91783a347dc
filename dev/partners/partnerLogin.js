/** The login that every stand-in partner accepts. */
export const partnerLogin = { username: "sample-firm", password: "sample-partner-login" };
