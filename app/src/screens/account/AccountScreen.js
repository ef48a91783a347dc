import { StyleSheet, View } from "react-native";
import { may } from "../../../../rules/permissions";
import { confirmSignOut } from "../../components/account/confirmSignOut";
import RolePills from "../../components/account/RolePills";
import Avatar from "../../components/common/Avatar";
import IconLine from "../../components/common/IconLine";
import ListRow from "../../components/common/ListRow";
import Page from "../../components/common/Page";
import Panel from "../../components/common/Panel";
import Row from "../../components/common/Row";
import RowPanel from "../../components/common/RowPanel";
import TopBar from "../../components/common/TopBar";
import Words from "../../components/common/Words";
import { useSession } from "../../hooks/useSession";
import { leadingTo } from "../../navigation/moves";
import { showFailure } from "../../services/questions";

export default function AccountScreen() {
  const { user, workspace } = useSession();
  return (
    <Page narrow bar={<TopBar title="Account" />}>
      <Panel>
        <Row gap={16}>
          <Avatar name={user.displayName} size={64} />
          <View style={styles.identity}>
            <Words size="heading" weight="bold">
              {user.displayName}
            </Words>
            <IconLine icon="mail-outline" text={user.email} />
            <IconLine icon="business-outline" text={user.firmName} />
            <Row gap={6} wrap style={styles.roles}>
              <RolePills member={user} />
            </Row>
          </View>
        </Row>
      </Panel>
      <RowPanel>
        <ListRow icon="person-outline" title="Edit profile" {...leadingTo("YourProfile")} />
        <ListRow icon="key-outline" title="Change password" {...leadingTo("ChangePassword")} />
        <ListRow icon="cloud-upload-outline" title="Unsent changes" {...leadingTo("UnsentChanges")} />
        {may(user, "manageFirm") && (
          <ListRow icon="settings-outline" title="Firm settings" {...leadingTo("FirmSettings")} />
        )}
      </RowPanel>
      <RowPanel>
        <ListRow
          icon="log-out-outline"
          tone="red"
          title="Sign out"
          onPress={() => confirmSignOut(workspace).catch(showFailure)}
        />
      </RowPanel>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, gap: 2 },
  roles: { marginTop: 4 },
});
