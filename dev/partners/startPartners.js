import { providers } from "../../rules/integrations/providers.js";
import { startCrmStandIn, startPracticeStandIn } from "./practiceStandIn.js";
import { startBureau } from "./startBureau.js";
import { startCourt } from "./startCourt.js";

/** For each provider, the function that starts its stand-in and gives `{ url, stop }` and that stand-in's controls. */
const starters = {
  credit: startBureau,
  court: startCourt,
  practice: startPracticeStandIn,
  crm: startCrmStandIn,
};

/** Starts every stand-in partner. `environment` holds the settings that point a server at them. */
export async function startPartners() {
  const started = await Promise.all(
    Object.entries(starters).map(async ([provider, start]) => [provider, await start()]),
  );
  return {
    ...Object.fromEntries(started),
    environment: Object.fromEntries(started.map(([provider, { url }]) => [providers[provider].setting, url])),
    stop: () => Promise.all(started.map(([, standIn]) => standIn.stop())),
  };
}
