import { useSynced } from "../../hooks/useSynced";
import { unsentWorkNote } from "../../services/host";
import { shortWhen } from "../../utils/when";
import IconTile from "../common/IconTile";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";
import { syncLooks } from "./syncLooks";

const titles = {
  upToDate: "Everything is sent",
  sending: "Sending your changes",
  offline: "You're offline",
  stuck: "Still trying",
  decision: "Waiting for you",
  readOnly: "Sign in to send",
};

export default function SyncSummary({ hasUnsent }) {
  const state = useSynced(({ status, connection, readOnly }) =>
    connection.isOnline() || readOnly ? status().state : "offline",
  );
  const lastContactAt = useSynced(({ connection }) => connection.lastContactAt());
  const { icon, tone } = syncLooks[state];
  const subtitle = [
    lastContactAt && `Last synced ${shortWhen(lastContactAt)}.`,
    hasUnsent ? unsentWorkNote : "Nothing is waiting on this device.",
  ];
  return (
    <RowPanel>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} size={46} round />}
        title={titles[state]}
        subtitle={subtitle.filter(Boolean).join(" ")}
      />
    </RowPanel>
  );
}
