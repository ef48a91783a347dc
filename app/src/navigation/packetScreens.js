import { onDemand } from "./onDemand";

/** Rows of stackScreens. */
export const packetScreens = [
  {
    name: "Packet",
    title: "Packet & filing",
    path: "cases/:caseId/packet",
    component: onDemand(() => import("../screens/packet/PacketScreen")),
  },
  {
    name: "PacketFile",
    title: "Packet & filing",
    path: "cases/:caseId/packet/:file",
    component: onDemand(() => import("../screens/packet/PacketFileScreen")),
  },
  {
    name: "PacketTemplate",
    title: "Packet template",
    path: "account/firm/packet-templates/:templateId",
    component: onDemand(() => import("../screens/firm/PacketTemplateScreen")),
  },
  {
    name: "FirmFile",
    title: "Your firm's PDF",
    path: "account/firm/pdfs/:fileId",
    component: onDemand(() => import("../screens/firm/FirmFileScreen")),
  },
];
