import { Problem } from "../../rules/problems.js";

// Who may call a route. Each returns the caller, or refuses.

export const bearerToken = (req) => /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? "")?.[1];

export const anyone = () => undefined;

export async function signedInUser(req, { findSession, throttles }) {
  const token = bearerToken(req);
  const session = token && (await findSession(token));
  if (!session) throw new Problem(401, "signed_out", "Your session has ended. Sign in again.");
  if (session.membershipEnded)
    throw new Problem(401, "membership_ended", "You are no longer a member of this firm.");
  await throttles.countRequest(session.id);
  return session;
}

export async function firmMember(req, services) {
  const user = await signedInUser(req, services);
  if (!user.firmId)
    throw new Problem(403, "firm_needed", "Only a member of a firm can do that. Create or join one first.");
  return user;
}
