import { callsThrough } from "../apiClient.js";
import { seedSampleFirm } from "../sampleFirm/seedSampleFirm.js";
import { bytesOfPart, readForm } from "./memoryForms.js";
import { createMemoryServer } from "./memoryServer.js";

/** An in-memory server with the ways to reach it: an axios `transport` for the app, and clients for tests. */
export function createMemoryApi({ onCode = () => {} } = {}) {
  const server = createMemoryServer({ onCode });

  const clientFor = (token) => ({
    token,
    ...callsThrough(async (method, address, body, headers) => {
      const [path, search] = address.split("?");
      return server.handle({
        method,
        path,
        query: Object.fromEntries(new URLSearchParams(search)),
        body,
        token,
        key: headers?.["Idempotency-Key"],
      });
    }),
  });
  const codeFor = (email) => server.state.codes.get(email).code;

  const api = {
    clientFor,
    codeFor,
    state: server.state,
    isReachable: true,
    bytesOfPart,
    seedSampleFirm: () => seedSampleFirm({ clientFor, codeFor }),

    async transport(config) {
      if (!api.isReachable) throw new Error("Network Error");
      const { method, url: path, params: query, data, headers } = config;
      const token = headers.Authorization?.split(" ")[1];
      const body =
        typeof data === "string" ? JSON.parse(data) : data && (await readForm(data, api.bytesOfPart));
      const answer = server.handle({
        method,
        path,
        query: query && textValues(query),
        body,
        token,
        key: headers["Idempotency-Key"],
      });
      return { status: answer.status, data: answer.body, headers: { "quittance-api": "1" }, config };
    },
  };
  return api;
}

const textValues = (query) =>
  Object.fromEntries(
    Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]])),
  );
