import { randomUUID } from "expo-crypto";
import pLimit from "p-limit";
import { createStore } from "../../utils/store";
import { prepareDocument } from "../files/prepareDocument";
import { sendFile } from "../files/transfers";

/** The client's files that have not arrived yet, as `{ key, rowId, name, percent, failure }`. They go one at a time. */
export function createPortalUploads({ send, onSent }) {
  const store = createStore([]);
  const inTurn = pLimit(1);
  const amend = (key, changes) =>
    store.set(store.get().map((upload) => (upload.key === key ? { ...upload, ...changes } : upload)));
  const dismiss = ({ key }) => store.set(store.get().filter((upload) => upload.key !== key));

  async function transfer({ key, rowId, picked, file: prepared }) {
    // A retry must send the very same bytes under its key.
    const file = prepared ?? (await prepareDocument(picked));
    amend(key, { file });
    const onProgress = (share) => amend(key, { percent: Math.round(share * 100) });
    const { body } = await sendFile(send, {
      path: "/portal/documents",
      key,
      file,
      fields: { id: rowId },
      onProgress,
    });
    onSent(rowId, body);
    dismiss({ key });
  }

  function start(upload) {
    amend(upload.key, { percent: 0, failure: undefined });
    inTurn(() => transfer(upload)).catch((failure) => amend(upload.key, { failure }));
  }

  function add(rowId, files) {
    const added = files.map((picked) => ({ key: randomUUID(), rowId, name: picked.name, picked }));
    store.set([...store.get(), ...added]);
    added.forEach(start);
  }

  return { store, add, retry: start, dismiss };
}
