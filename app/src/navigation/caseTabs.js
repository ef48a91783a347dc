import CaseEventsScreen from "../screens/calendar/CaseEventsScreen";
import OverviewScreen from "../screens/cases/OverviewScreen";
import TasksScreen from "../screens/tasks/TasksScreen";

/** A case's own tabs. Their paths follow /cases/:caseId. */
export const caseTabs = [
  { name: "Overview", path: "", icon: "reader", component: OverviewScreen },
  { name: "Tasks", path: "tasks", icon: "checkbox", component: TasksScreen },
  { name: "Events", path: "events", icon: "calendar", component: CaseEventsScreen },
];
