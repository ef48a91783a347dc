/** The body that uploads `{ name, bytes, mediaType }` through a client of the real server, or of the in-memory api. */
export function fileForm(client, { name, bytes, mediaType }, fields = {}) {
  if (!client.origin) return { ...fields, file: { name, bytes: [...bytes] } };
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append("file", new Blob([bytes], { type: mediaType }), name);
  return form;
}
