import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { capitalised } from "../../../../rules/text";
import { sizes, tones } from "../../constants/theme";
import { usePortal, usePortalValue } from "../../hooks/usePortal";
import { useRoomForIcons } from "../../hooks/useRoomForIcons";
import { useStore } from "../../utils/store";
import IconLine from "../common/IconLine";
import ListRow from "../common/ListRow";
import Pill from "../common/Pill";
import RowPanel from "../common/RowPanel";
import { typeIcons } from "../documents/documentLooks";
import DropZone from "../files/DropZone";
import PickButtons from "../files/PickButtons";
import ComingFile from "./ComingFile";

const SENT = { label: "Sent", icon: "checkmark-circle-outline", tone: "green" };
const NEEDED = { label: "Needed", tone: "amber" };

function PaperworkRow({ row: { id, name, type, hint = "", files }, isOpen, onOpen }) {
  const { uploads } = usePortal();
  const coming = useStore(uploads.store).filter(({ rowId }) => rowId === id);
  const add = async (picked) => uploads.add(id, picked);
  const pill = files.length ? SENT : id && NEEDED;
  return (
    <DropZone label={`Add to ${name}`} onFiles={add}>
      <ListRow
        icon={useRoomForIcons() && typeIcons[type]}
        title={name}
        titleLines={3}
        subtitle={capitalised(hint)}
        trailing={pill && <Pill {...pill} />}
        aria-expanded={isOpen}
        onPress={onOpen}
      />
      {(isOpen || files.length + coming.length > 0) && (
        <View style={styles.files}>
          {files.map((file) => (
            <IconLine key={file.id} icon="checkmark" text={file.name} color={tones.green.text} />
          ))}
          {coming.map((upload) => (
            <ComingFile key={upload.key} upload={upload} />
          ))}
          {isOpen && <PickButtons onFiles={add} />}
        </View>
      )}
    </DropZone>
  );
}

/** The documents that the firm needs. The open row stays open once filled, for its further pages. */
export default function PaperworkList() {
  const others = {
    name: "Anything else",
    type: "other",
    hint: "bills, letters or court papers",
    files: usePortalValue("otherFiles"),
  };
  const rows = [...usePortalValue("documents"), others];
  const [openId, setOpenId] = useState(() => rows.find(({ files }) => !files.length)?.id);
  return (
    <RowPanel>
      {rows.map((row) => (
        <PaperworkRow
          key={row.id ?? row.name}
          row={row}
          isOpen={row.id === openId}
          onOpen={() => setOpenId(row.id)}
        />
      ))}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  files: { gap: 8, paddingBottom: sizes.gap },
});
