import ListRow from "../../components/common/ListRow";
import RowPanel from "../../components/common/RowPanel";
import Section from "../../components/common/Section";
import SettingsPage from "../../components/firm/SettingsPage";
import { useUser } from "../../hooks/useSession";
import { leadingTo } from "../../navigation/moves";
import { firmSettings } from "./firmSettings";

export default function FirmSettingsScreen() {
  return (
    <SettingsPage title="Firm settings" permission="manageFirm">
      <Section title={useUser().firmName}>
        <RowPanel>
          {firmSettings.map(({ name, title, subtitle, icon }) => (
            <ListRow key={name} icon={icon} title={title} subtitle={subtitle} {...leadingTo(name)} />
          ))}
        </RowPanel>
      </Section>
    </SettingsPage>
  );
}
