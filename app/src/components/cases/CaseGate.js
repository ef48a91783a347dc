import { useDeferredValue, useEffect } from "react";
import { sharedWork } from "../../../../rules/sharedWork";
import { useLastSeen } from "../../hooks/useLastSeen";
import { OpenCaseContext } from "../../hooks/useOpenCase";
import { useRead } from "../../hooks/useRead";
import { useWorkspace } from "../../hooks/useSession";
import { useRecord, useSynced } from "../../hooks/useSynced";
import { showTab } from "../../navigation/moves";
import { dashboardRead } from "../../sync/reads/caseReads";
import EmptyState from "../common/EmptyState";
import Page from "../common/Page";
import TopBar from "../common/TopBar";
import NotLoaded from "../sync/NotLoaded";

const casesSending = sharedWork(
  (entries) => new Set(entries.filter(({ refusal }) => !refusal).map(({ caseId }) => caseId)),
);

/** Keeps a case fresh and shows its screens once it is on the device. They get it from useOpenCase. */
export default function CaseGate({ caseId, holdsForm, children }) {
  const workspace = useWorkspace();
  const state = useRead(dashboardRead(caseId));
  const current = useRecord("case", caseId);
  const lastSeen = useLastSeen(current);
  // A form that has saved is not redrawn on its way out.
  const behindForm = useDeferredValue(lastSeen) ?? lastSeen;
  // What is typed in a form can still be saved once the case is deleted, and copied from Unsent changes.
  const record = holdsForm ? behindForm : current;
  const isSending = useSynced(({ outbox }) => casesSending(outbox.entries()).has(caseId));

  // My edits can move the status and add to the history, so fetch those as soon as the last one has gone.
  useEffect(() => {
    if (isSending) return () => void workspace.refresh(dashboardRead(caseId), { afresh: true });
  }, [workspace, caseId, isSending]);

  // Each tab follows the case for itself, and a spare frame has none yet (see CaseNavigator).
  if (record || !caseId)
    return holdsForm ? <OpenCaseContext value={record}>{children}</OpenCaseContext> : children;
  return (
    <Page bar={<TopBar title="Case" exit="back" />}>
      {state.error?.status === 404 ? (
        <EmptyState
          icon="trash-outline"
          tone="grey"
          title="This case is not here"
          hint={state.error.message}
          action={{ label: "See all cases", variant: "secondary", onPress: () => showTab("Cases") }}
        />
      ) : (
        <NotLoaded state={state} what="this case" />
      )}
    </Page>
  );
}
