import Section from "../../components/common/Section";
import InviteCode from "../../components/firm/InviteCode";
import MemberList from "../../components/firm/MemberList";
import SettingsPage from "../../components/firm/SettingsPage";

export default function MembersScreen() {
  return (
    <SettingsPage title="Members and roles" permission="manageMembers">
      <InviteCode />
      <Section title="Members">
        <MemberList />
      </Section>
    </SettingsPage>
  );
}
