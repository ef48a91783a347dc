import { confirmAction, showFailure } from "../services/questions";
import { showToast } from "../services/toast";
import { useStore } from "../utils/store";
import { useWorkspace } from "./useSession";
import { useSynced } from "./useSynced";

const NOT_GETTING_THROUGH =
  "It is not getting through. It is kept on this device, and tried again by itself.";

/** Why a waiting upload has failed, if it has. */
export function failureOf({ outbox, isStuck }, { id }) {
  const [entry] = outbox.entriesFor("document", id);
  return entry?.refusal?.detail ?? (entry && isStuck(entry) ? NOT_GETTING_THROUGH : undefined);
}

/** Where a waiting upload stands: its `percent` while it is being sent, or its `failure`; and what can be done. */
export function useUploadState(document) {
  const workspace = useWorkspace();
  const sending = useStore(workspace.files.sending);
  const failure = useSynced(() => failureOf(workspace, document));
  const entries = () => workspace.outbox.entriesFor("document", document.id);

  async function discard() {
    const isConfirmed = await confirmAction({
      title: "Discard this upload?",
      message: `${document.name} has not reached the firm, and will be removed from Quittance on this device.`,
      action: "Discard",
      destructive: true,
    });
    if (!isConfirmed) return;
    showToast(
      entries().length && (await workspace.discard(entries())) ? "Discarded" : "It was already uploaded",
    );
  }

  return {
    ...(sending?.id === document.id ? { percent: Math.round(100 * sending.progress) } : { failure }),
    // The server would only refuse the same bytes again.
    retry: entries()[0]?.refusal ? undefined : workspace.sendNow,
    discard: () => discard().catch(showFailure),
  };
}
