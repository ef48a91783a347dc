import { hintFor } from "../../../../rules/documents/defaultDocuments";
import { documentStatusLabels, documentTypeLabels } from "../../../../rules/documents/documentKind";
import { formatSize } from "../../../../rules/files/fileTypes";
import { dotted } from "../../utils/when";

export const typeIcons = {
  paystub: "cash-outline",
  tax: "document-text-outline",
  bank: "wallet-outline",
  id: "id-card-outline",
  other: "document-outline",
  packet: "documents-outline",
};

export const statusPills = {
  missing: { label: documentStatusLabels.missing, icon: "alert-circle-outline", tone: "red" },
  received: { label: documentStatusLabels.received, icon: "download-outline", tone: "blue" },
  reviewed: { label: documentStatusLabels.reviewed, icon: "checkmark-circle-outline", tone: "green" },
  optional: { label: "Optional", tone: "grey" },
  waiting: { label: "Waiting", icon: "time-outline", tone: "amber" },
};

/** "Bank · last 6 months" while it is missing, then "Bank · 6 files · 1.2 MB". */
export const itemSummary = ({ row, files }) =>
  dotted(
    documentTypeLabels[row.type],
    files.length > 1 && `${files.length} files`,
    files.length ? formatSize(files.reduce((total, { sizeBytes }) => total + sizeBytes, 0)) : hintFor(row),
  );
