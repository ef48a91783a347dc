/** The partners that a firm can connect to, and what it does without each. */
export const providers = {
  credit: {
    label: "Credit reports",
    setting: "CREDIT_URL",
    manualWay: "Upload a report's XML file on a case's Credit tab.",
  },
  court: {
    label: "Court filing",
    setting: "COURT_URL",
    manualWay: "Download a case's upload package and file it in CM/ECF yourself.",
  },
  practice: {
    label: "Practice management",
    setting: "PRACTICE_URL",
    manualWay: "Import and export cases as CSV files.",
  },
  crm: { label: "Client management", setting: "CRM_URL", manualWay: "Import and export cases as CSV files." },
};

const whenConnecting = ({ connected }) => connected === true;

export const connectionFields = {
  connected: { kind: "flag", label: "Connected", required: "Say whether to connect or disconnect." },
  username: { kind: "text", label: "Username", max: 200, required: true, when: whenConnecting },
  password: { kind: "password", label: "Password", max: 500, required: true, when: whenConnecting },
};

/** Why a firm cannot use a partner, with the manual way. Nothing when it can, or while that is not known. */
export function connectionGap(integration) {
  if (!integration || (integration.available && integration.connected)) return undefined;
  const { label, manualWay } = providers[integration.provider];
  return integration.available
    ? `${label}: your firm is not connected. An admin can connect it in Firm settings. ${manualWay}`
    : `${label}: no partner is set up on this server. ${manualWay}`;
}
