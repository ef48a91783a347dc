import { apiClient, callsThrough } from "../../dev/apiClient.js";

/** Gives `clientFor(token)`. Its clients add each call to `calls`, as `{ token, method, path, query, body, answer, ms }`. */
export const recordingTo = (calls, origin) => (token) => ({
  origin,
  token,
  ...callsThrough(async (method, address, body, headers) => {
    const began = performance.now();
    const answer = await apiClient(origin, token).send(method, address, body, headers);
    const ms = performance.now() - began;
    const [path, search] = address.split("?");
    calls.push({
      token,
      method,
      path,
      query: Object.fromEntries(new URLSearchParams(search)),
      body,
      answer,
      ms,
    });
    return answer;
  }),
});
