import { useState } from "react";
import { hasLiveLink, isHandedIn } from "../../../rules/intake/intakeRequest";
import { sectionId } from "../../../rules/workflow/sectionKind";
import { confirmAction, showFailure } from "../services/questions";
import { showToast } from "../services/toast";
import { useOpenCase } from "./useOpenCase";
import { useWorkspace } from "./useSession";

// The server gives a link only once. It stays at hand until the app closes or its user signs out, and is never stored.
const linksByWorkspace = new WeakMap();

const replacing = (intake) => ({
  title: "Create a new link?",
  message: `The present link stops working. The answers so far are kept${isHandedIn(intake) ? ", and the client can change them again" : ""}.`,
  icon: "link-outline",
  action: "Create link",
});

const REVOKING = {
  title: "Revoke the link?",
  message: "It stops working at once. The answers and documents so far are kept.",
  icon: "unlink-outline",
  action: "Revoke",
  destructive: true,
};

const SETTLED = { staff: "Kept as it was", debtor: "Changed to the client's answer", both: "Debt added" };

/** What staff can do about the open case's `intake`. `busyWith` names the action that is under way. */
export function useIntakeActions(intake) {
  const workspace = useWorkspace();
  const { id: caseId } = useOpenCase();
  const [busyWith, setBusyWith] = useState();
  const links = linksByWorkspace.get(workspace) ?? {};
  const link = links[caseId]?.expiresAt >= intake?.expiresAt ? links[caseId] : undefined;
  const send = (method, path, body) => workspace.callOnCase(caseId, () => ({ method, path, body: body?.() }));
  const post = (ending, body) => send("POST", `/intake/${intake.id}/${ending}`, body);

  async function perform(name, work, toast) {
    if (busyWith) return;
    setBusyWith(name);
    await work().then(() => toast && showToast(toast), showFailure);
    setBusyWith(undefined);
  }

  async function fetchNewLink() {
    const { url, isLocal, expiresAt } = await send("POST", `/cases/${caseId}/intake`);
    linksByWorkspace.set(workspace, { ...links, [caseId]: { url, isLocal, expiresAt } });
  }

  function settle({ section, field, debtId }, keep) {
    const seen = () =>
      debtId ? workspace.get("debt", debtId) : workspace.get("section", sectionId(caseId, section));
    return perform(
      "settle",
      () => post("settle", () => ({ section, field, keep, version: seen()?.version })),
      SETTLED[keep],
    );
  }

  return {
    link,
    busyWith,
    settle,
    importAnswers: () => perform("import", () => post("import"), "Answers imported"),

    async createLink() {
      const endsALink = intake && hasLiveLink(intake);
      if (!endsALink || (await confirmAction(replacing(intake)))) await perform("link", fetchNewLink);
    },

    async revokeLink() {
      if (await confirmAction(REVOKING))
        await perform("revoke", () => send("DELETE", `/intake/${intake.id}/link`), "Link revoked");
    },

    async mailLink(email) {
      const { delivery } = await post("email", () => ({ email, url: link.url }));
      showToast(
        delivery === "email"
          ? `Sent to ${email}`
          : "This server sends no mail yet. The message is in its terminal.",
      );
    },
  };
}
