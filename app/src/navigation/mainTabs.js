import AccountScreen from "../screens/account/AccountScreen";
import CaseListScreen from "../screens/cases/CaseListScreen";
import TodayScreen from "../screens/home/TodayScreen";
import { onDemand } from "./onDemand";

const CalendarScreen = onDemand(() => import("../screens/calendar/CalendarScreen"));

export const mainTabs = [
  { name: "Home", path: "", icon: "home", component: TodayScreen },
  { name: "Cases", path: "cases", icon: "briefcase", component: CaseListScreen },
  { name: "Calendar", path: "calendar", icon: "calendar", component: CalendarScreen, waitsToBeOpened: true },
  { name: "Account", path: "account", icon: "person", component: AccountScreen },
];
