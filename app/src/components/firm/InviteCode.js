import { setStringAsync } from "expo-clipboard";
import { colors } from "../../constants/theme";
import { useRead } from "../../hooks/useRead";
import { showToast } from "../../services/toast";
import IconButton from "../common/IconButton";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";

const firmRead = { key: "firm", path: "/firm", summarise: (firm) => firm };

export default function InviteCode() {
  const code = useRead(firmRead).summary?.inviteCode;
  if (!code) return null;
  const copy = () => setStringAsync(code).then(() => showToast("Copied"));
  return (
    <Section title="Invite code">
      <RowPanel>
        <ListRow
          title={code}
          subtitle="A colleague enters it after creating an account, and joins as staff."
          trailing={
            <IconButton label="Copy invite code" icon="copy-outline" color={colors.brand} onPress={copy} />
          }
        />
      </RowPanel>
    </Section>
  );
}
