import { usePortal } from "../../hooks/usePortal";
import { useStore } from "../../utils/store";
import Banner from "../common/Banner";
import FirmHeading from "./FirmHeading";

function savingLook({ typing, isSaved, failure }) {
  if (failure) return { icon: "cloud-offline-outline", text: "Not saved yet" };
  if (typing === "wrong") return { icon: "create-outline", text: "An unfinished answer is not saved yet" };
  if (typing || !isSaved) return { icon: "cloud-upload-outline", text: "Saving…" };
  return { text: "Private questionnaire · saved as you go" };
}

const failureLook = ({ status, message }) =>
  status < 500
    ? { tone: "red", icon: "alert-circle-outline", text: `Your latest answers were not saved. ${message}` }
    : {
        tone: "amber",
        icon: "cloud-offline-outline",
        text: "Not saved yet. Keep this page open, and we will keep trying.",
      };

/** The firm's name, and whether everything has reached it. */
export default function PortalBar() {
  const { store, saver, uploads, page, goTo } = usePortal();
  const state = useStore(store);
  const hasFailedFile = useStore(uploads.store).some(({ failure }) => failure);
  return (
    <>
      <FirmHeading firmName={state.firmName} {...savingLook(state)} />
      {state.failure && <Banner {...failureLook(state.failure)} onPress={saver.saveNow} />}
      {hasFailedFile && page !== "documents" && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          text="A file was not sent"
          onPress={() => goTo("documents")}
        />
      )}
    </>
  );
}
