import BlankForms from "../../components/firm/BlankForms";
import SettingsPage from "../../components/firm/SettingsPage";

export default function OfficialFormsScreen() {
  return (
    <SettingsPage title="Official forms" permission="manageFirm">
      <BlankForms />
    </SettingsPage>
  );
}
