import { PDF } from "../../../../rules/files/fileTypes";

const TIME_TO_START_DOWNLOAD = 60_000;

const asShare = ({ name, mediaType, content }) => ({
  files: [new File([content], name, { type: mediaType })],
});

async function download({ name, content }) {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), TIME_TO_START_DOWNLOAD);
}

export const shareThroughBrowser = (data) =>
  navigator.share(data).catch((error) => {
    if (error.name !== "AbortError") throw error;
  });

const share = (file) => shareThroughBrowser(asShare(file));

const canShare = navigator.canShare?.(asShare({ name: "document.pdf", mediaType: PDF, content: "" }));

export const waysToShare = [
  ...(canShare ? [{ label: "Share", icon: "share-outline", handOn: share }] : []),
  { label: "Download", icon: "download-outline", handOn: download },
];
