import { shareThroughBrowser } from "./files/shareFile.web";

// expo-linking would open it in the app's own tab.
export const openLink = async (url) => window.open(url, "_blank", "noopener");

export const shareLink = navigator.share && ((url) => shareThroughBrowser({ url }));
