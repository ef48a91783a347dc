import AccountScreen from "../screens/account/AccountScreen";
import CaseListScreen from "../screens/cases/CaseListScreen";
import TodayScreen from "../screens/home/TodayScreen";

export const mainTabs = [
  { name: "Home", path: "", icon: "home", component: TodayScreen },
  { name: "Cases", path: "cases", icon: "briefcase", component: CaseListScreen },
  { name: "Account", path: "account", icon: "person", component: AccountScreen },
];
