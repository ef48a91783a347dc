import { onDemand } from "../../navigation/onDemand";

const component = onDemand(() => import("./EditProcessScreen"));

export const processScreens = [
  { name: "NewProcess", title: "New process", path: "account/firm/processes/new", component },
  { name: "EditProcess", title: "Edit process", path: "account/firm/processes/:processId", component },
];
