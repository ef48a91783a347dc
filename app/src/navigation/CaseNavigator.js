import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useLastSeen } from "../hooks/useLastSeen";
import { OpenCaseContext } from "../hooks/useOpenCase";
import { useWorkspace } from "../hooks/useSession";
import { useRecord } from "../hooks/useSynced";
import { afterPaint } from "../services/afterPaint";
import { caseTabs } from "./caseTabs";
import TabSet from "./TabSet";

/** Within each tab, so that a change to the case does not redraw the covered ones with it. */
function WithCase({ caseId, children }) {
  return <OpenCaseContext value={useLastSeen(useRecord("case", caseId))}>{children}</OpenCaseContext>;
}

export default function CaseNavigator({ route }) {
  const { recentCases } = useWorkspace();
  const { caseId } = route.params;
  const wasShown = useLastSeen(useIsFocused() || undefined);
  useEffect(() => {
    if (wasShown) afterPaint().then(() => recentCases.open(caseId));
  }, [recentCases, caseId, wasShown]);
  const withCase = useCallback((tab) => <WithCase caseId={caseId}>{tab}</WithCase>, [caseId]);
  return <TabSet tabs={caseTabs} around={withCase} />;
}
