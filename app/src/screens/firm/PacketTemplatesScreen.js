import ActionButton from "../../components/common/ActionButton";
import ListRow from "../../components/common/ListRow";
import RowPanel from "../../components/common/RowPanel";
import Section from "../../components/common/Section";
import TextLink from "../../components/common/TextLink";
import SettingsPage from "../../components/firm/SettingsPage";
import NotLoaded from "../../components/sync/NotLoaded";
import FirmFileList from "../../components/templates/FirmFileList";
import { useRead } from "../../hooks/useRead";
import { useIsOnline } from "../../hooks/useSynced";
import { leadingTo } from "../../navigation/moves";
import { packetLibraryRead } from "../../sync/reads/packetReads";
import { templateSummary } from "../../utils/templateWords";

const leadingToTemplate = (templateId, from) =>
  leadingTo("PacketTemplate", { templateId, ...(from && { from }) });

export default function PacketTemplatesScreen() {
  const state = useRead(packetLibraryRead);
  const disabled = !useIsOnline();
  const { items = [], files } = state.summary ?? {};
  const own = items.filter(({ builtIn }) => !builtIn);
  const described = (template) => ({
    icon: "documents-outline",
    title: template.name,
    subtitle: templateSummary(template),
  });

  return (
    <SettingsPage
      title="Packet templates"
      permission="manageTemplates"
      footer={
        <ActionButton
          label="New template"
          icon="add"
          share
          disabled={disabled}
          {...leadingToTemplate("new")}
        />
      }
    >
      {state.summary ? (
        <>
          <Section title="Your templates">
            <RowPanel>
              {own.map((template) => (
                <ListRow key={template.id} {...described(template)} {...leadingToTemplate(template.id)} />
              ))}
              {!own.length && (
                <ListRow
                  icon="documents-outline"
                  tone="grey"
                  title="None yet"
                  subtitle="Copy a built-in one, and tailor it to a district or trustee."
                />
              )}
            </RowPanel>
          </Section>
          <FirmFileList files={files} />
          <Section title="Built-in">
            <RowPanel>
              {items
                .filter(({ builtIn }) => builtIn)
                .map((template) => (
                  <ListRow
                    key={template.id}
                    {...described(template)}
                    tone="grey"
                    trailing={
                      <TextLink
                        label="Copy"
                        aria-label={`Copy ${template.name}`}
                        disabled={disabled}
                        {...leadingToTemplate("new", template.id)}
                      />
                    }
                  />
                ))}
            </RowPanel>
          </Section>
        </>
      ) : (
        <NotLoaded state={state} what="the templates" />
      )}
    </SettingsPage>
  );
}
