import { builtInProcesses } from "../../../../rules/tasks/builtInProcesses";
import { sampleProcessFile } from "../../../../rules/tasks/sampleProcessFile";
import { useRoomForIcons } from "../../hooks/useRoomForIcons";
import { leadingTo } from "../../navigation/moves";
import { handOverCsv } from "../../services/files/csvFiles";
import { showFailure } from "../../services/questions";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import { workInWords } from "./processWords";

export default function StartingPoints() {
  const hasRoom = useRoomForIcons();
  return (
    <Section title="Starting points">
      <RowPanel>
        {builtInProcesses.map((process) => (
          <ListRow
            key={process.id}
            icon={hasRoom && "copy-outline"}
            tone="grey"
            title={process.name}
            subtitle={`Copy and adapt its ${workInWords(process)}`}
            {...leadingTo("NewProcess", { from: process.id })}
          />
        ))}
        <ListRow
          icon={hasRoom && "grid-outline"}
          tone="green"
          title="Sample CSV file"
          subtitle="Fill it in, then upload it"
          trailing={<Icon name="download-outline" size={18} />}
          onPress={() => handOverCsv("Sample process.csv", sampleProcessFile).catch(showFailure)}
        />
      </RowPanel>
    </Section>
  );
}
