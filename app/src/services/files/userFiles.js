import { fileRefusal } from "../../../../rules/files/fileTypes";
import { sourceOf } from "../../utils/documentSource";
import { createStore } from "../../utils/store";
import { deviceFolder } from "./deviceFolder";
import { clearPassingFiles } from "./fileContent";
import { fetchFile, sendFile } from "./transfers";
import { viewedFiles } from "./viewedFiles";

const FILE_GONE = "This file is no longer on this device. Discard it, and add it again.";
const NO_ROOM =
  "Not saved: this device's storage is full or unavailable. Free some space, then add it again.";
// Another tab may have stored a file and be about to queue it.
const TIME_TO_QUEUE = 10 * 60_000;

const waitingFiles = (scope) => deviceFolder(`${scope}waiting`);

export async function wipeViewedFiles(scope) {
  await viewedFiles(scope).wipe();
  clearPassingFiles();
}

export const wipeWaitingFiles = (scope) => waitingFiles(scope).wipe();

/**
 * Opens a workspace through `open(api)` and adds its `files`. The outbox holds only an upload's description; its
 * bytes wait here under the document's id, and join a call that has an `upload` (see sync/documentSync.js).
 */
export async function withUserFiles(scope, api, open) {
  const [waiting, viewed] = [waitingFiles(scope), viewedFiles(scope)];
  const sending = createStore(undefined);
  let isClosed = false;

  async function waitingContent(id) {
    const content = await waiting.get(id);
    if (!content) throw fileRefusal("file_gone", FILE_GONE);
    return content;
  }

  async function sendUpload({ upload: { id, name, mediaType }, path, body: fields, key }) {
    const stopper = new AbortController();
    const onProgress = (progress) => sending.set({ id, progress, stopper });
    const file = { name, mediaType, content: await waitingContent(id) };
    try {
      onProgress(0);
      const reply = await sendFile(api.send, { path, key, fields, file, onProgress, signal: stopper.signal });
      const source = sourceOf(reply.body);
      if (!isClosed && source.mediaType === mediaType) await viewed.put(source.keepAs, file.content);
      return reply;
    } finally {
      sending.set(undefined);
    }
  }

  const workspace = await open({ send: (call) => (call.upload ? sendUpload(call) : api.send(call)) });
  const { outbox, connection } = workspace;

  const isQueued = (id) =>
    outbox.unreadable().length > 0 || outbox.entriesFor("document", id).some(({ patch }) => patch.upload);
  const watched = new Set();

  /** The bytes go once their entry has left the outbox, sent or discarded. */
  function dropFinished() {
    const finished = [...watched].filter((id) => !isQueued(id));
    if (finished.includes(sending.get()?.id)) sending.get().stopper.abort();
    if (finished.length) waiting.remove(finished).catch(() => {});
    watched.clear();
    for (const { recordId, patch } of outbox.entries()) if (patch.upload) watched.add(recordId);
  }

  clearPassingFiles();
  for (const { name, storedAt } of await waiting.list().catch(() => []))
    if (storedAt < Date.now() - TIME_TO_QUEUE) watched.add(name);
  dropFinished();
  const stopWatching = workspace.onChange(dropFinished);

  const files = {
    /** The upload under way: `{ id, progress }`. */
    sending,

    /** Copies a file into the app's own storage, and then calls `queue`. Unsent work comes before viewed files. */
    async hold(id, content, queue) {
      await waiting
        .put(id, content)
        .catch(() => viewed.wipe().then(() => waiting.put(id, content)))
        .catch((cause) => Promise.reject(new Error(NO_ROOM, { cause })));
      await queue().finally(() => {
        watched.add(id);
        dropFinished();
      });
    },

    /**
     * The file that a source names: `{ name, mediaType, path }` for any file of the API. With `keepAs`, a name that
     * changes whenever its bytes do, it is kept for reading offline.
     */
    async open({ waitingAs, keepAs, ...source }, progress) {
      const { name, mediaType } = source;
      const content = waitingAs ? await waitingContent(waitingAs) : keepAs && (await viewed.get(keepAs));
      if (content) return { name, mediaType, content };
      if (!connection.isOnline()) throw new Error("You need a connection to open this file.");
      const file = await fetchFile(connection.send, { ...source, ...progress });
      if (keepAs && !isClosed) await viewed.put(keepAs, file.content);
      return file;
    },

    forget: ({ keepAs }) => viewed.remove(keepAs),
  };

  return {
    ...workspace,
    files,
    close() {
      isClosed = true;
      stopWatching();
      sending.get()?.stopper.abort();
      return workspace.close();
    },
  };
}
