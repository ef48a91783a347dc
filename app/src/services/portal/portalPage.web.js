import { lazy } from "react";

export const isPortalPage = /^\/portal\/?$/.test(window.location.pathname);

export const ClientPortal = lazy(() => import("../../screens/portal/PortalScreen.web"));
