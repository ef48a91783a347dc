import { useState } from "react";
import { canUndoFiled, statusLabels, wasFiled } from "../../../../rules/cases/caseStatus";
import { may } from "../../../../rules/permissions";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useUser, useWorkspace } from "../../hooks/useSession";
import { useIsOnline } from "../../hooks/useSynced";
import { undoFiled } from "../../services/api/caseCalls";
import { confirmAction, showFailure } from "../../services/questions";
import { showToast } from "../../services/toast";
import { NEEDS_CONNECTION } from "../../sync/directCalls";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";
import DeleteCaseDialog from "./DeleteCaseDialog";

const afterConfirming = (question, act, toast) => async () => {
  if (await confirmAction(question)) await act().then(() => showToast(toast), showFailure);
};

/** Close, reopen, take back "filed", and delete: each only for those who may. */
export default function CaseActions() {
  const record = useOpenCase();
  const user = useUser();
  const workspace = useWorkspace();
  const needsConnection = !useIsOnline() && { disabled: true, subtitle: NEEDS_CONNECTION };
  const awaitsCourt = record.filingPending && {
    disabled: true,
    subtitle: "Not while its filing is pending.",
  };
  const [isDeleting, setDeleting] = useState(false);
  if (workspace.readOnly) return null;

  const isClosed = record.status === "closed";
  const moveTo = (status) => () => workspace.update("case", record, { status });
  const close = afterConfirming(
    {
      title: "Close this case?",
      message: "It stays on file, and an attorney can reopen it.",
      icon: "archive-outline",
      action: "Close case",
    },
    moveTo("closed"),
    "Case closed",
  );
  const reopen = afterConfirming(
    {
      title: "Reopen this case?",
      message: `It returns to ${statusLabels[record.statusBeforeClose]}.`,
      icon: "refresh-outline",
      action: "Reopen",
    },
    moveTo(record.statusBeforeClose),
    "Case reopened",
  );
  const takeBack = afterConfirming(
    {
      title: "Mark as not filed?",
      message: "Do this only if it was marked as filed by mistake. The history records it.",
      action: "Not filed",
    },
    () => undoFiled(workspace, record.id),
    "Marked as not filed",
  );

  return (
    <>
      <RowPanel>
        {!isClosed && may(user, "closeCase") && (
          <ListRow icon="archive-outline" tone="grey" title="Close case" onPress={close} {...awaitsCourt} />
        )}
        {isClosed && may(user, "reopenCase") && (
          <ListRow icon="refresh-outline" title="Reopen case" onPress={reopen} />
        )}
        {canUndoFiled(record) && may(user, "undoFiled") && (
          <ListRow
            icon="arrow-undo-outline"
            tone="grey"
            title="Mark as not filed"
            onPress={takeBack}
            {...needsConnection}
          />
        )}
        {!wasFiled(record) && (
          <ListRow
            icon="trash-outline"
            tone="red"
            title="Delete case"
            onPress={() => setDeleting(true)}
            {...needsConnection}
            {...awaitsCourt}
          />
        )}
      </RowPanel>
      {isDeleting && <DeleteCaseDialog record={record} onDismiss={() => setDeleting(false)} />}
    </>
  );
}
