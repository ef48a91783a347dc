import { countOf } from "../../../../rules/text";
import { ask, confirmAction } from "../../services/questions";
import { signOut } from "../../services/session";
import { entryHeading, entrySentences } from "../../utils/entryWords";

/** Signs out after asking. Unsent changes are listed first, and kept unless their author discards them. */
export async function confirmSignOut({ outbox }) {
  await outbox.catchUp();
  const unsent = outbox.entries();
  const choice = unsent.length
    ? await ask({
        title: `${countOf(unsent.length, "change")} not sent yet`,
        message: "If you keep them, they stay on this device and are sent when you next sign in here.",
        details: unsent.map((entry) => `${entryHeading(entry)}: ${entrySentences(entry).join("; ")}`),
        icon: "cloud-offline-outline",
        tone: "amber",
        answers: [
          { label: "Stay signed in", variant: "secondary" },
          { label: "Keep them and sign out", value: "keep" },
          { label: "Discard them and sign out", value: "discard", variant: "danger" },
        ],
      })
    : await confirmAction({
        title: "Sign out?",
        message: "Your firm's cases are removed from this device.",
        icon: "log-out-outline",
        action: "Sign out",
      });
  if (!choice) return;
  // Another tab may have saved something while the question was open.
  await outbox.catchUp();
  await signOut({ keepUnsent: choice !== "discard" && outbox.entries().length > 0 });
}
