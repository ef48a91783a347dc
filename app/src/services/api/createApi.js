import axios from "axios";
import { Problem } from "../../../../rules/problems.js";

const TIMEOUT = 15_000;

/** No answer came from this API: no network, a timeout, or someone else's page such as a Wi-Fi login. */
export class Unreachable extends Error {
  constructor() {
    super("The server cannot be reached. Check your connection and try again.");
  }
}

function readReply({ status, headers, data }) {
  if (!headers["quittance-api"]) throw new Unreachable();
  if (status < 400) return { status, body: data || undefined, etag: headers.etag };
  throw new Problem(status, data.code, data.detail, { errors: data.errors, current: data.current });
}

/** The `api` interface: every call that the app makes goes through one of these. */
export function createApi({ server, token, transport, onSessionEnd }) {
  const client = axios.create({
    baseURL: `${server}/api`,
    adapter: transport,
    timeout: TIMEOUT,
    headers: token && { Authorization: `Bearer ${token}` },
    validateStatus: null,
    responseType: "json",
    transitional: { silentJSONParsing: false },
  });
  client.interceptors.response.use(readReply, () => Promise.reject(new Unreachable()));
  client.interceptors.response.use(undefined, (error) => {
    if (error.status === 401) onSessionEnd?.(error);
    throw error;
  });

  return {
    send: ({ method = "GET", path, query, body, key, etag, options }) =>
      client.request({
        method,
        url: path,
        params: query,
        data: body,
        headers: { "Idempotency-Key": key, "If-None-Match": etag },
        // For files: see services/files/transfers.js.
        ...options,
      }),
  };
}
