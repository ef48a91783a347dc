const TIMEOUT = 15_000;
const LARGEST_REPLY = 25 * 1024 * 1024;

/** No whole answer came. The partner may or may not have acted on the request. */
export class PartnerSilent extends Error {}

/**
 * One request to a partner with a firm's account (see partnerAccount.js). `request` is in axios's terms, with a
 * `path` below the partner's address. Any status is an answer: `{ status, headers, data }`.
 */
export async function callPartner({ url, username, password }, { path = "", timeout = TIMEOUT, ...request }) {
  // Loaded late, since many servers never call a partner.
  const { default: axios } = await import("axios");
  return axios({
    ...request,
    baseURL: url,
    url: path,
    allowAbsoluteUrls: false,
    auth: { username, password },
    signal: AbortSignal.timeout(timeout),
    maxRedirects: 0,
    maxContentLength: LARGEST_REPLY,
    proxy: false,
    validateStatus: null,
  }).catch(({ code }) => {
    // axios's own error holds the request, credentials and all.
    throw Object.assign(new PartnerSilent("The partner did not answer."), { code });
  });
}
