import OverviewScreen from "../screens/cases/OverviewScreen";

/** A case's own tabs. Their paths follow /cases/:caseId. */
export const caseTabs = [{ name: "Overview", path: "", icon: "reader", component: OverviewScreen }];
