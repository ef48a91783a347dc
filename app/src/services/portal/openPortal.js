import { answersFromReply } from "../../../../rules/intake/questionnaire";
import { systemClock } from "../../sync/systemClock";
import { createStore } from "../../utils/store";
import { createApi } from "../api/createApi";
import { transport } from "../api/transport";
import { defaultServer } from "../host";
import { createAnswerSaver } from "./answerSaver";
import { createPortalUploads } from "./portalUploads";

export const endsTheLink = (error) => error.status === 401 || error.status === 410;

/**
 * Loads the questionnaire behind a link's token. Its `store` holds the server's view (rules/intake/portalView.js), the
 * saver's state, `typing` ("waiting" or "wrong", for what a form has not handed over) and, once the link stops working,
 * the refusal that `ended` it.
 */
export async function openPortal(token) {
  const api = createApi({ server: defaultServer, token, transport });
  const { body: view } = await api.send({ path: "/portal" });
  const amend = (changes) => store.set({ ...store.get(), ...changes });

  const send = (call) =>
    api.send(call).catch((error) => {
      if (endsTheLink(error)) amend({ ended: error });
      throw error;
    });

  function onSent(rowId, file) {
    const { documents, otherFiles } = store.get();
    const withFile = (row) => (row.id === rowId ? { ...row, files: [...row.files, file] } : row);
    amend(rowId ? { documents: documents.map(withFile) } : { otherFiles: [...otherFiles, file] });
  }

  const saver = createAnswerSaver({
    answers: answersFromReply(view.answers),
    finishedSections: view.finishedSections,
    send,
    clock: systemClock,
    onChange: () => amend(saver.state()),
  });
  const uploads = createPortalUploads({ send, onSent });
  const store = createStore({ ...view, ...saver.state() });

  return {
    store,
    saver,
    uploads,
    setTyping: (typing) => typing !== store.get().typing && amend({ typing }),
    hasUnsent: () => Boolean(store.get().typing || !store.get().isSaved || uploads.store.get().length),

    async submit() {
      await saver.saveNow();
      if (store.get().failure) throw store.get().failure;
      amend((await send({ method: "POST", path: "/portal/submit" })).body);
    },
  };
}
