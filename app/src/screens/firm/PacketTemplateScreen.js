import { packetChecks } from "../../../../rules/packets/requirements";
import { may } from "../../../../rules/permissions";
import EmptyState from "../../components/common/EmptyState";
import SettingsPage from "../../components/firm/SettingsPage";
import NotLoaded from "../../components/sync/NotLoaded";
import TemplateForm from "../../components/templates/TemplateForm";
import { useLastSeen } from "../../hooks/useLastSeen";
import { useRead } from "../../hooks/useRead";
import { useUser } from "../../hooks/useSession";
import { packetLibraryRead } from "../../sync/reads/packetReads";

const BLANK = { parts: [], checks: Object.keys(packetChecks), requiredDocuments: [] };

/** `templateId` is one of the firm's templates, or "new" for one that may be copied `from` another. */
function startingPoint(templates, { templateId, from }) {
  const withId = (wanted) => templates.find(({ id }) => id === wanted);
  if (templateId !== "new") return withId(templateId)?.builtIn ? undefined : withId(templateId);
  return withId(from) ? { ...withId(from), id: undefined, name: `${withId(from).name}, our copy` } : BLANK;
}

export default function PacketTemplateScreen({ route: { params } }) {
  const state = useRead(packetLibraryRead);
  const library = state.summary;
  // A form stays open when a colleague deletes its template.
  const lastSeen = useLastSeen(library?.items.find(({ id }) => id === params.templateId));
  const template = library && startingPoint([...library.items, ...(lastSeen ? [lastSeen] : [])], params);
  if (may(useUser(), "manageTemplates") && template)
    return <TemplateForm template={template} files={library.files} />;
  return (
    <SettingsPage title="Packet template" permission="manageTemplates">
      {library ? (
        <EmptyState
          icon="trash-outline"
          tone="grey"
          title="This template is not here"
          hint="It may have been deleted."
        />
      ) : (
        <NotLoaded state={state} what="this template" />
      )}
    </SettingsPage>
  );
}
