/**
 * A small client for tests and the sample firm. `send` gives `{ status, headers, body }` whatever the status;
 * `get`, `post`, `put` and `delete` give the body and throw unless the call succeeded.
 */
export function apiClient(origin, token) {
  async function send(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${origin}/api${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answersJson = response.headers.get("Content-Type")?.includes("json");
    const answer = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: answer };
  }
  return { origin, token, ...callsThrough(send) };
}

export function callsThrough(send) {
  const succeeding = (method) => async (path, body, headers) => {
    const answer = await send(method, path, body, headers);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  return {
    send,
    get: succeeding("GET"),
    post: succeeding("POST"),
    put: succeeding("PUT"),
    delete: succeeding("DELETE"),
  };
}
