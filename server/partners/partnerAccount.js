import { connectionGap } from "../../rules/integrations/providers.js";
import { invalid } from "../../rules/problems.js";
import { findCredentials } from "../integrations/integrationSql.js";

/** A partner's address. It comes from the operator's settings alone, never from a user. */
export function partnerAddress(settings, provider) {
  if (settings.partners[provider]) return settings.partners[provider];
  throw invalid({ provider: connectionGap({ provider, available: false }) }, "partner_not_set_up");
}

/** A firm's account with a partner, `{ url, username, password }`, or a refusal that offers the manual way. */
export async function partnerAccount({ db, secrets, settings }, firmId, provider) {
  const url = partnerAddress(settings, provider);
  const credentials = await findCredentials(db, firmId, provider);
  if (credentials) return { url, ...JSON.parse(secrets.unseal(credentials)) };
  throw invalid({ provider: connectionGap({ provider, available: true }) }, "partner_not_connected");
}
