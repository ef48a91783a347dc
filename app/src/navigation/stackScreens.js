import ChangePasswordScreen from "../screens/account/ChangePasswordScreen";
import YourProfileScreen from "../screens/account/YourProfileScreen";
import EditEventScreen from "../screens/calendar/EditEventScreen";
import NewEventScreen from "../screens/calendar/NewEventScreen";
import EditCaseScreen from "../screens/cases/EditCaseScreen";
import EditNoteScreen from "../screens/cases/EditNoteScreen";
import HistoryScreen from "../screens/cases/HistoryScreen";
import NewCaseScreen from "../screens/cases/NewCaseScreen";
import EditDebtScreen from "../screens/debts/EditDebtScreen";
import NewDebtScreen from "../screens/debts/NewDebtScreen";
import DocumentScreen from "../screens/documents/DocumentScreen";
import EditDocumentScreen from "../screens/documents/EditDocumentScreen";
import { firmSettings } from "../screens/firm/firmSettings";
import FirmSettingsScreen from "../screens/firm/FirmSettingsScreen";
import { processScreens } from "../screens/firm/processScreens";
import { intakeScreens } from "../screens/intake/intakeScreens";
import UnsentChangesScreen from "../screens/sync/UnsentChangesScreen";
import EditTaskScreen from "../screens/tasks/EditTaskScreen";
import NewTaskScreen from "../screens/tasks/NewTaskScreen";
import CaseNavigator from "./CaseNavigator";
import { caseTabs } from "./caseTabs";
import { packetScreens } from "./packetScreens";

/**
 * The screens that open over the main tabs. One under /cases/:caseId is drawn inside a CaseGate. A path's first
 * part names the main tab that it belongs to, and `:recordId` the record that it edits.
 */
export const stackScreens = [
  { name: "NewCase", title: "New case", path: "cases/new", component: NewCaseScreen },
  { name: "Case", path: "cases/:caseId", component: CaseNavigator, tabs: caseTabs },
  { name: "History", title: "History", path: "cases/:caseId/history", component: HistoryScreen },
  { name: "EditCase", title: "Edit case", path: "cases/:caseId/edit", component: EditCaseScreen },
  { name: "EditNote", title: "Edit note", path: "cases/:caseId/notes/:recordId", component: EditNoteScreen },
  { name: "NewDebt", title: "New debt", path: "cases/:caseId/debts/new", component: NewDebtScreen },
  { name: "EditDebt", title: "Edit debt", path: "cases/:caseId/debts/:recordId", component: EditDebtScreen },
  {
    name: "NewDocument",
    title: "Add to checklist",
    path: "cases/:caseId/documents/new",
    component: EditDocumentScreen,
  },
  {
    name: "Document",
    title: "Document",
    path: "cases/:caseId/documents/:recordId",
    component: DocumentScreen,
  },
  {
    name: "EditDocument",
    title: "Edit document",
    path: "cases/:caseId/documents/:recordId/edit",
    component: EditDocumentScreen,
  },
  ...intakeScreens,
  { name: "NewTask", title: "New task", path: "cases/:caseId/tasks/new", component: NewTaskScreen },
  { name: "EditTask", title: "Edit task", path: "cases/:caseId/tasks/:recordId", component: EditTaskScreen },
  { name: "NewCaseEvent", title: "New event", path: "cases/:caseId/events/new", component: NewEventScreen },
  {
    name: "EditCaseEvent",
    title: "Edit event",
    path: "cases/:caseId/events/:recordId",
    component: EditEventScreen,
  },
  ...packetScreens,
  { name: "NewEvent", title: "New event", path: "calendar/new", component: NewEventScreen },
  { name: "EditEvent", title: "Edit event", path: "calendar/:recordId", component: EditEventScreen },
  { name: "UnsentChanges", title: "Unsent changes", path: "account/unsent", component: UnsentChangesScreen },
  { name: "YourProfile", title: "Edit profile", path: "account/profile", component: YourProfileScreen },
  {
    name: "ChangePassword",
    title: "Change password",
    path: "account/password",
    component: ChangePasswordScreen,
  },
  { name: "FirmSettings", title: "Firm settings", path: "account/firm", component: FirmSettingsScreen },
  ...firmSettings.map((setting) => ({ ...setting, path: `account/firm/${setting.path}` })),
  ...processScreens,
];
