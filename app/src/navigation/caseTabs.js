import CaseEventsScreen from "../screens/calendar/CaseEventsScreen";
import OverviewScreen from "../screens/cases/OverviewScreen";
import CreditScreen from "../screens/credit/CreditScreen";
import DocumentsScreen from "../screens/documents/DocumentsScreen";
import TasksScreen from "../screens/tasks/TasksScreen";
import WorkflowScreen from "../screens/workflow/WorkflowScreen";

/** A case's own tabs. Their paths follow /cases/:caseId. */
export const caseTabs = [
  { name: "Overview", path: "", icon: "reader", component: OverviewScreen },
  { name: "Workflow", path: "workflow/:step?", icon: "list", component: WorkflowScreen },
  { name: "Documents", path: "documents", icon: "folder", component: DocumentsScreen },
  { name: "Tasks", path: "tasks", icon: "checkbox", component: TasksScreen },
  { name: "Events", path: "events", icon: "calendar", component: CaseEventsScreen },
  { name: "Credit", path: "credit", icon: "card", component: CreditScreen },
];
