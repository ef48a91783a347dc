import { onDemand } from "../../navigation/onDemand";

/** The rows of Firm settings, each with the screen that it opens. Their paths follow /account/firm. */
export const firmSettings = [
  {
    name: "Members",
    title: "Members and roles",
    subtitle: "Invite colleagues and set what they may do",
    icon: "people-outline",
    path: "members",
    component: onDemand(() => import("./MembersScreen")),
  },
  {
    name: "FirmProfile",
    title: "Address and bar numbers",
    subtitle: "What the petition says about your firm",
    icon: "business-outline",
    path: "profile",
    component: onDemand(() => import("./FirmProfileScreen")),
  },
  {
    name: "OfficialForms",
    title: "Official forms",
    subtitle: "The court's blank PDFs, which Quittance fills in",
    icon: "document-text-outline",
    path: "forms",
    component: onDemand(() => import("./OfficialFormsScreen")),
  },
  {
    name: "Processes",
    title: "Processes",
    subtitle: "Your checklists of tasks and required documents",
    icon: "list-outline",
    path: "processes",
    component: onDemand(() => import("./ProcessesScreen")),
  },
  {
    name: "PacketTemplates",
    title: "Packet templates",
    subtitle: "What goes in a packet, and your own PDFs",
    icon: "documents-outline",
    path: "packet-templates",
    component: onDemand(() => import("./PacketTemplatesScreen")),
  },
  {
    name: "Connections",
    title: "Connections",
    subtitle: "Credit reports, court filing and your other tools",
    icon: "link-outline",
    path: "connections",
    component: onDemand(() => import("./ConnectionsScreen")),
  },
  {
    name: "ImportCases",
    title: "Import and export",
    subtitle: "Bring cases in from a CSV file, or take the list out",
    icon: "swap-vertical-outline",
    path: "import",
    component: onDemand(() => import("./ImportCasesScreen")),
  },
];
