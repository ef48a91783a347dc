import { lazy } from "react";

/** Rows of stackScreens. */
export const packetScreens = [
  {
    name: "Packet",
    title: "Packet & filing",
    path: "cases/:caseId/packet",
    component: lazy(() => import("../screens/packet/PacketScreen")),
  },
  {
    name: "PacketFile",
    title: "Packet & filing",
    path: "cases/:caseId/packet/:file",
    component: lazy(() => import("../screens/packet/PacketFileScreen")),
  },
  {
    name: "PacketTemplate",
    title: "Packet template",
    path: "account/firm/packet-templates/:templateId",
    component: lazy(() => import("../screens/firm/PacketTemplateScreen")),
  },
  {
    name: "FirmFile",
    title: "Your firm's PDF",
    path: "account/firm/pdfs/:fileId",
    component: lazy(() => import("../screens/firm/FirmFileScreen")),
  },
];
