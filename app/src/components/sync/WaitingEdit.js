import { View } from "react-native";
import { recordLooks } from "../../constants/recordLooks";
import { colors } from "../../constants/theme";
import { useSynced } from "../../hooks/useSynced";
import { entryHeading, entrySentences } from "../../utils/entryWords";
import { shortWhen } from "../../utils/when";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import Words from "../common/Words";
import RescueLinks from "./RescueLinks";

export default function WaitingEdit({ entry }) {
  const stuckEntries = useSynced(
    ({ isStuck, outbox }) => isStuck(entry) && outbox.entriesFor(entry.kind, entry.recordId),
  );
  return (
    <View>
      <ListRow
        icon={recordLooks[entry.kind].icon}
        title={entryHeading(entry)}
        subtitle={entrySentences(entry).join("\n")}
        trailing={
          <Words size="tiny" color={colors.muted}>
            {shortWhen(entry.madeAt)}
          </Words>
        }
      />
      {stuckEntries?.length > 0 && (
        <>
          <Notice
            tone="amber"
            text="Stuck: this change is not getting through. It is kept, and tried again by itself."
          />
          <RescueLinks entries={stuckEntries} />
        </>
      )}
    </View>
  );
}
