const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+(?::\d{1,5})?)(?:\/\S*)?$/;

/** The origin in an address as it was typed or pasted, HTTPS unless it says otherwise. Null when it is none. */
export function serverOrigin(typed) {
  const [, scheme = "https", host] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  return host ? `${scheme}://${host}` : null;
}
