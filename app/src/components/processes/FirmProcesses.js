import { asProcess } from "../../../../rules/tasks/processKind";
import { useRoomForIcons } from "../../hooks/useRoomForIcons";
import { leadingTo } from "../../navigation/moves";
import { dotted } from "../../utils/when";
import ListRow from "../common/ListRow";
import Pill from "../common/Pill";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import { workInWords } from "./processWords";

export default function FirmProcesses({ processes }) {
  const hasRoom = useRoomForIcons();
  return (
    <Section title="Your processes">
      <RowPanel>
        {processes.map((process) => (
          <ListRow
            key={process.id}
            icon={hasRoom && "list-outline"}
            title={process.name}
            subtitle={dotted(
              process.chapter ? `Chapter ${process.chapter}` : "Any chapter",
              workInWords(asProcess(process)),
            )}
            trailing={process.isDefault ? <Pill label="Default" tone="green" /> : undefined}
            {...leadingTo("EditProcess", { processId: process.id })}
          />
        ))}
      </RowPanel>
    </Section>
  );
}
