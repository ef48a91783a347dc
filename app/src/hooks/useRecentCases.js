import { recentCasesRead } from "../sync/reads/caseReads";
import { useRead } from "./useRead";
import { useWorkspace } from "./useSession";
import { useSynced } from "./useSynced";

/** The ids of the cases that I opened last, newest first, and the state of their read. */
export function useRecentCases() {
  const { recentCases, get } = useWorkspace();
  const state = useRead(recentCasesRead);
  const joinedIds = useSynced(() =>
    recentCases
      .ids()
      .filter((id) => get("case", id))
      .join(),
  );
  return { ...state, ids: joinedIds ? joinedIds.split(",") : [] };
}
