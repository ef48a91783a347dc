import { appendFile, contentOfBytes } from "./fileContent";

// Sending and fetching files through any `send` of the api interface (api/createApi.js). `onProgress` hears 0 to 1.

const LONGEST_STALL = 15_000;
// After the last byte, the network's buffers must drain and the server must open the file.
const LONGEST_WAIT_FOR_ANSWER = 60_000;

/** A call that is given up when it stalls, however long the whole of it takes. */
async function transfer(send, { signal, options, ...call }, progressEvent, onProgress) {
  const stopper = new AbortController();
  const stop = () => stopper.abort();
  let timer = setTimeout(stop, LONGEST_STALL);
  let isOver = false;
  signal?.addEventListener("abort", stop);

  function moved({ progress = 0 }) {
    if (isOver) return;
    clearTimeout(timer);
    timer = setTimeout(stop, progress < 1 ? LONGEST_STALL : LONGEST_WAIT_FOR_ANSWER);
    onProgress?.(progress);
  }

  try {
    return await send({
      ...call,
      options: { ...options, timeout: 0, signal: stopper.signal, [progressEvent]: moved },
    });
  } finally {
    isOver = true;
    clearTimeout(timer);
  }
}

/** Posts `file` with text `fields` to `path`, under an optional idempotency `key`. Resolves like `send`. */
export function sendFile(send, { file, fields, onProgress, ...call }) {
  const form = new FormData();
  // A phone percent-encodes the name in the file's own part.
  for (const [name, value] of Object.entries({ ...fields, fileName: file.name }))
    if (value !== undefined) form.append(name, String(value));
  appendFile(form, file);
  return transfer(send, { ...call, method: "POST", body: form }, "onUploadProgress", onProgress);
}

const problemOrBytes = (data, headers) =>
  headers["content-type"]?.includes("problem+json") ? JSON.parse(new TextDecoder().decode(data)) : data;

/** Fetches the file at `path`, and gives it as `{ name, mediaType, content }`. */
export async function fetchFile(send, { name, mediaType, onProgress, ...call }) {
  const options = { responseType: "arraybuffer", transformResponse: problemOrBytes };
  const { body } = await transfer(send, { ...call, options }, "onDownloadProgress", onProgress);
  return { name, mediaType, content: contentOfBytes(new Uint8Array(body), { name, mediaType }) };
}
