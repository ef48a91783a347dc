import { useEffect } from "react";
import { useWorkspace } from "../hooks/useSession";
import { afterPaint } from "../services/afterPaint";
import { caseTabs } from "./caseTabs";
import TabSet from "./TabSet";

export default function CaseNavigator({ route }) {
  const { recentCases } = useWorkspace();
  const { caseId } = route.params;
  useEffect(() => void afterPaint().then(() => recentCases.open(caseId)), [recentCases, caseId]);
  return <TabSet tabs={caseTabs} />;
}
