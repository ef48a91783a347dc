import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useEffect } from "react";
import CaseGate from "../components/cases/CaseGate";
import { useLastSeen } from "../hooks/useLastSeen";
import { OpenCaseContext } from "../hooks/useOpenCase";
import { useWorkspace } from "../hooks/useSession";
import { useRecord } from "../hooks/useSynced";
import { afterPaint } from "../services/afterPaint";
import { caseTabs } from "./caseTabs";
import TabSet from "./TabSet";

const CaseIdContext = createContext();

function FollowingCase({ caseId, children }) {
  return <OpenCaseContext value={useLastSeen(useRecord("case", caseId))}>{children}</OpenCaseContext>;
}

/** Within each tab, so that a change to the case does not redraw the covered ones with it. */
function WithCase({ children }) {
  const caseId = use(CaseIdContext);
  return (
    caseId && (
      <FollowingCase key={caseId} caseId={caseId}>
        {children}
      </FollowingCase>
    )
  );
}

const withCase = (tab) => <WithCase>{tab}</WithCase>;

export default function CaseNavigator({ route }) {
  const { recentCases } = useWorkspace();
  const { caseId } = route.params;
  const wasShown = useLastSeen(useIsFocused() || undefined);
  useEffect(() => {
    if (caseId && wasShown) afterPaint().then(() => recentCases.open(caseId));
  }, [recentCases, caseId, wasShown]);

  return (
    <CaseGate caseId={caseId}>
      <CaseIdContext value={caseId}>
        <TabSet tabs={caseTabs} around={withCase} />
      </CaseIdContext>
    </CaseGate>
  );
}
