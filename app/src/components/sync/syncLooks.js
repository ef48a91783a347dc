import { countOf } from "../../../../rules/text";

const changes = (count) => countOf(count, "change");

/** How each state in sync/syncStatus.js is shown: as a pill and, unless all is well, as a banner. */
export const syncLooks = {
  upToDate: { label: "Up to date", icon: "cloud-done-outline", tone: "green" },
  sending: { label: "Sending", icon: "cloud-upload-outline", tone: "blue" },
  offline: {
    label: "Offline",
    icon: "cloud-offline-outline",
    tone: "amber",
    banner: (count) =>
      count ? `Offline · ${changes(count)} saved on this device` : "Offline · you can keep working",
  },
  stuck: {
    label: "Stuck",
    icon: "time-outline",
    tone: "amber",
    banner: (count) => `${changes(count)} stuck · still trying`,
  },
  decision: {
    label: "Needs a decision",
    icon: "git-compare-outline",
    tone: "red",
    banner: (count) => `${changes(count)} ${count === 1 ? "needs" : "need"} your decision`,
  },
  readOnly: {
    label: "Read-only",
    icon: "lock-closed-outline",
    tone: "grey",
    banner: () => "Read-only · sign in to make changes",
  },
};
