import { z } from "zod/v3";
import { caseSources } from "../../rules/integrations/caseSources.js";
import { callPartner, PartnerSilent } from "../partners/callPartner.js";

// Our side of the protocol in docs/connections.md.

const PAGE_SIZE = 200;
const PAUSE_SECONDS = { usual: 60, longest: 3600 };

/** Why a sync cannot go on now, in words for an admin. `retryAfter`, in seconds, comes with a rate limit. */
export class SyncHalted extends Error {}

const pageShape = z.object({ items: z.array(z.unknown()), next: z.string().max(2000).nullish() });

function pauseAskedIn({ "retry-after": asked }) {
  const seconds = /^\d+$/.test(asked) ? Number(asked) : Math.ceil((Date.parse(asked) - Date.now()) / 1000);
  return Number.isNaN(seconds) ? PAUSE_SECONDS.usual : Math.min(Math.max(seconds, 1), PAUSE_SECONDS.longest);
}

async function call(account, request) {
  const reply = await callPartner(account, request).catch((error) => {
    throw error instanceof PartnerSilent ? new SyncHalted("The partner did not answer.") : error;
  });
  if ([401, 403].includes(reply.status))
    throw Object.assign(new SyncHalted("The partner did not accept this username and password."), {
      isLogin: true,
    });
  if (reply.status === 429)
    throw Object.assign(new SyncHalted("The partner asked for a pause."), {
      retryAfter: pauseAskedIn(reply.headers),
    });
  if (reply.status >= 500) throw new SyncHalted("The partner is out of service.");
  return reply;
}

export async function fetchPage(account, provider, { cursor, limit = PAGE_SIZE, timeout }) {
  const path = `/${caseSources[provider].collection}`;
  const { status, data } = await call(account, { path, params: { limit, cursor }, timeout });
  const page = status === 200 && pageShape.safeParse(data).data;
  if (!page) throw new SyncHalted("The partner's answer could not be read.");
  return page;
}

/** Tells whether the matter is settled: the partner took the report, or no longer has that record. */
export async function sendReport(account, provider, partnerId, report) {
  const path = `/${caseSources[provider].collection}/${encodeURIComponent(partnerId)}/case`;
  const { status } = await call(account, { method: "PUT", path, data: report });
  return status < 300 || [404, 410].includes(status);
}
