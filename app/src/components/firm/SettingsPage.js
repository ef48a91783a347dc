import { refusalFor } from "../../../../rules/permissions";
import { useUser } from "../../hooks/useSession";
import EmptyState from "../common/EmptyState";
import Page from "../common/Page";
import TopBar from "../common/TopBar";
import ConnectionNote from "../sync/ConnectionNote";

/** The Page of a firm setting. Someone without the `permission` gets the role message in its place. */
export default function SettingsPage({ title, permission, action, children, ...page }) {
  const refusal = refusalFor(useUser(), permission);
  const bar = <TopBar title={title} exit="back" action={!refusal && action} />;
  if (refusal) {
    return (
      <Page bar={bar}>
        <EmptyState
          icon="lock-closed-outline"
          tone="grey"
          title={refusal}
          hint="Ask one of your firm's admins."
        />
      </Page>
    );
  }
  return (
    <Page narrow bar={bar} {...page}>
      <ConnectionNote what="Changing firm settings" />
      {children}
    </Page>
  );
}
