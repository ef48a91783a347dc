import OverviewScreen from "../screens/cases/OverviewScreen";
import WorkflowScreen from "../screens/workflow/WorkflowScreen";
import DocumentsScreen from "../screens/documents/DocumentsScreen";

/** A case's own tabs. Their paths follow /cases/:caseId. */
export const caseTabs = [
  { name: "Overview", path: "", icon: "reader", component: OverviewScreen },
  { name: "Workflow", path: "workflow/:step?", icon: "list", component: WorkflowScreen },
  { name: "Documents", path: "documents", icon: "folder", component: DocumentsScreen },
];
