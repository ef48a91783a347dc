import FirmProfile from "../../components/firm/FirmProfile";
import SettingsPage from "../../components/firm/SettingsPage";

export default function FirmProfileScreen() {
  return (
    <SettingsPage title="Address and bar numbers" permission="manageFirm">
      <FirmProfile />
    </SettingsPage>
  );
}
