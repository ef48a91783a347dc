import { lazy } from "react";

export const intakeScreens = [
  {
    name: "Intake",
    title: "Intake",
    path: "cases/:caseId/intake",
    component: lazy(() => import("./IntakeScreen")),
  },
  {
    name: "IntakeAnswers",
    title: "The client's answers",
    path: "cases/:caseId/intake/answers",
    component: lazy(() => import("./IntakeAnswersScreen")),
  },
];
