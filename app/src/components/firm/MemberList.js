import { useState } from "react";
import { View } from "react-native";
import { useFirmCall } from "../../hooks/useFirmCall";
import { useRead } from "../../hooks/useRead";
import { useIsOnline } from "../../hooks/useSynced";
import { confirmAction, showFailure } from "../../services/questions";
import { refreshUser } from "../../services/session";
import { showToast } from "../../services/toast";
import { firmRead, memberPageRead } from "../../sync/reads/firmReads";
import RolePills from "../account/RolePills";
import Avatar from "../common/Avatar";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";
import TextLink from "../common/TextLink";
import NotLoaded from "../sync/NotLoaded";
import MemberDialog from "./MemberDialog";

const REMOVAL =
  "They are signed out, and the firm's data leaves their devices, with any changes that they have not sent. The invite code is replaced.";

/** One page of the firm's members, followed on request by the next. */
export default function MemberList({ cursor }) {
  const state = useRead(memberPageRead(cursor));
  const call = useFirmCall(memberPageRead(cursor), firmRead);
  const isOnline = useIsOnline();
  const [member, setMember] = useState();
  const [showsMore, setShowsMore] = useState(false);
  if (!state.summary) return <NotLoaded state={state} what="the members" />;
  const { items, next } = state.summary;

  async function save(membership) {
    await call("PUT", `/members/${member.id}`, membership);
    setMember(undefined);
    showToast("Saved");
    await refreshUser();
  }

  async function remove() {
    setMember(undefined);
    if (
      !(await confirmAction({
        title: `Remove ${member.displayName}?`,
        message: REMOVAL,
        action: "Remove",
        destructive: true,
      }))
    )
      return;
    await call("DELETE", `/members/${member.id}`).then(() => showToast("Member removed"), showFailure);
  }

  return (
    <>
      <RowPanel>
        {items.map((item) => (
          <ListRow
            key={item.id}
            leading={<Avatar name={item.displayName} size={40} />}
            title={item.displayName}
            subtitle={item.email}
            subtitleLines={1}
            onPress={isOnline ? () => setMember(item) : undefined}
            trailing={
              <View style={{ gap: 4, alignItems: "flex-end" }}>
                <RolePills member={item} />
              </View>
            }
          />
        ))}
      </RowPanel>
      {next &&
        (showsMore ? (
          <MemberList cursor={next} />
        ) : (
          <TextLink label="Show more members" onPress={() => setShowsMore(true)} />
        ))}
      {member && (
        <MemberDialog
          member={member}
          onSave={save}
          onRemove={remove}
          onDismiss={() => setMember(undefined)}
        />
      )}
    </>
  );
}
