/** The client's portal is a page of the web app only. */
export const isPortalPage = false;

export const ClientPortal = undefined;
