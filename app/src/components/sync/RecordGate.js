import { useLastSeen } from "../../hooks/useLastSeen";
import { useRecord } from "../../hooks/useSynced";
import EmptyState from "../common/EmptyState";
import Page from "../common/Page";
import TopBar from "../common/TopBar";
import NotLoaded from "./NotLoaded";

/**
 * Draws `children(record)` once a record is on the device, and keeps doing so if it is then deleted elsewhere, so
 * that an open form loses nothing. `state` is that of the read which brings it.
 */
export default function RecordGate({ kind, id, title, state, children }) {
  const record = useLastSeen(useRecord(kind.name, id));
  if (record) return children(record);
  return (
    <Page narrow bar={<TopBar title={title} exit="close" />}>
      {state.summary || state.error?.status === 404 ? (
        <EmptyState
          icon="trash-outline"
          tone="grey"
          title={`This ${kind.noun} is not here`}
          hint="It may have been deleted."
        />
      ) : (
        <NotLoaded state={state} what={`this ${kind.noun}`} />
      )}
    </Page>
  );
}
