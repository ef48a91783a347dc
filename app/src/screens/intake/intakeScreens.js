import { onDemand } from "../../navigation/onDemand";

export const intakeScreens = [
  {
    name: "Intake",
    title: "Intake",
    path: "cases/:caseId/intake",
    component: onDemand(() => import("./IntakeScreen")),
  },
  {
    name: "IntakeAnswers",
    title: "The client's answers",
    path: "cases/:caseId/intake/answers",
    component: onDemand(() => import("./IntakeAnswersScreen")),
  },
];
