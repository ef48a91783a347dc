import { randomUUID } from "node:crypto";
import { apiClient } from "../../dev/apiClient.js";
import { startMailCatcher } from "../../dev/mailCatcher.js";
import { startPartners } from "../../dev/partners/startPartners.js";
import { hashPassword } from "../accounts/passwords.js";
import { startSession } from "../accounts/sessions.js";
import { findUser, insertUser } from "../accounts/userSql.js";
import { admitMember } from "../firms/firmSql.js";
import { readSettings } from "../settings.js";
import { startServer } from "../startServer.js";
import { scratchStorage } from "./scratchStorage.js";

const password = randomUUID();
const passwordHash = await hashPassword(password);

export const aCase = (changes) => ({
  chapter: 7,
  debtorName: "Dana Whitfield",
  district: "ilnb",
  ...changes,
});

export const newAddress = () => `${randomUUID()}@example.com`;

/** Skips the sign-up's mail and slow hash. Gives `{ token, user }`. */
export async function insertSignedInUser(db, displayName, membership) {
  const { id } = await insertUser(db, { email: newAddress(), displayName, passwordHash });
  if (membership) await admitMember(db, membership.firmId, id, membership);
  return startSession(db, id);
}

/** The real server on a free port, with an empty database, a mail catcher and the stand-in partners. */
export async function startTestServer(environment) {
  const [storage, mail, partners] = await Promise.all([
    scratchStorage(),
    startMailCatcher(),
    startPartners(),
  ]);
  const defaults = { PORT: "0", SMTP_URL: mail.url, RATE_LIMIT: "0", LOG_LEVEL: "error" };
  const settings = readSettings({
    ...storage.environment,
    ...partners.environment,
    ...defaults,
    ...environment,
  });
  const clearUp = () => Promise.all([mail.stop(), partners.stop(), storage.remove()]);
  const { port, services, stop } = await startServer(settings).catch(async (error) => {
    await clearUp();
    throw error;
  });
  const origin = `http://127.0.0.1:${port}`;
  if (!environment?.PUBLIC_URL) settings.publicUrl = origin;
  const { db } = services;

  /** A signed-in client with its `user` and `password`, in no firm unless a membership is given. */
  async function newUser(displayName, membership) {
    const { token, user } = await insertSignedInUser(db, displayName, membership);
    return { ...apiClient(origin, token), user, password };
  }

  /** A firm with a signed-in client for each role. Its admin is not an attorney. */
  async function newFirm() {
    const admin = await newUser("Morgan Lee");
    const firm = await admin.post("/firms", { name: "Reed & Bell Law" });
    return {
      firm,
      admin: { ...admin, user: await findUser(db, admin.user.id) },
      attorney: await newUser("Avery Reed", { firmId: firm.id, role: "attorney", isAttorney: true }),
      staff: await newUser("Jordan Bell", { firmId: firm.id, role: "staff", isAttorney: false }),
    };
  }

  return {
    origin,
    services,
    mail,
    partners,
    visitor: apiClient(origin),
    newUser,
    newFirm,
    stop: () => stop().then(clearUp),
  };
}
