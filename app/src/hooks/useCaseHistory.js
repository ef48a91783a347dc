import { useEffect, useState } from "react";
import { historyPageRead } from "../sync/reads/historyReads";
import { useCaseDashboard, useOpenCase } from "./useOpenCase";
import { useReadState } from "./useRead";
import { useWorkspace } from "./useSession";
import { useIsOnline } from "./useSynced";

/** The open case's history, newest first, as far as it has been fetched. `loadMore` asks for one more page. */
export function useCaseHistory() {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const { id: caseId } = useOpenCase();
  const latest = useCaseDashboard().summary?.history ?? [];
  const [pagesWanted, setPagesWanted] = useState(1);

  const pages = [];
  let read = historyPageRead(caseId);
  while (workspace.summaryOf(read)) {
    pages.push(workspace.summaryOf(read));
    if (pages.length === pagesWanted || !pages.at(-1).next) break;
    read = historyPageRead(caseId, pages.at(-1).next);
  }
  const state = useReadState(read);

  // The dashboard is kept fresh, so its newest entry tells when the first page is out of date.
  const newestId = latest[0]?.id;
  useEffect(
    () => void workspace.refresh(historyPageRead(caseId), { afresh: true }),
    [workspace, caseId, newestId, isOnline],
  );
  const { cursor } = read.query;
  useEffect(
    () => void (cursor && workspace.refresh(historyPageRead(caseId, cursor))),
    [workspace, caseId, cursor, isOnline],
  );

  const fetched = pages.flatMap(({ items }) => items);
  return {
    ...state,
    entries: [...latest.filter(({ id }) => !(id <= fetched[0]?.id)), ...fetched],
    isComplete: pages.at(-1)?.next === null || !workspace.isOnServer(caseId),
    loadMore: () => setPagesWanted(pages.length + 1),
  };
}
