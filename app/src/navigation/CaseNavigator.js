import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useLastSeen } from "../hooks/useLastSeen";
import { useWorkspace } from "../hooks/useSession";
import { afterPaint } from "../services/afterPaint";
import { caseTabs } from "./caseTabs";
import TabSet from "./TabSet";

export default function CaseNavigator({ route }) {
  const { recentCases } = useWorkspace();
  const { caseId } = route.params;
  const wasShown = useLastSeen(useIsFocused() || undefined);
  useEffect(() => {
    if (wasShown) afterPaint().then(() => recentCases.open(caseId));
  }, [recentCases, caseId, wasShown]);
  return <TabSet tabs={caseTabs} />;
}
