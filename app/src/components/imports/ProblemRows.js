import { BYTE_ORDER_MARK, csvLine } from "../../../../rules/csv/cells";
import { countOf } from "../../../../rules/text";
import { useRoomForIcons } from "../../hooks/useRoomForIcons";
import { handOverCsv } from "../../services/files/csvFiles";
import { showFailure } from "../../services/questions";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";

const SHOWN = 10;

const asCsv = (problems) =>
  BYTE_ORDER_MARK +
  [["Row", "Problem"], ...problems.map(({ row, message }) => [row, message])].map(csvLine).join("");

export default function ProblemRows({ problems }) {
  const hasRoom = useRoomForIcons();
  if (!problems.length) return null;
  return (
    <Section title="Rows left out">
      <RowPanel>
        {problems.slice(0, SHOWN).map(({ row, message }) => (
          <ListRow
            key={row}
            icon={hasRoom && "alert-circle-outline"}
            tone="red"
            title={`Row ${row}`}
            subtitle={message}
          />
        ))}
        {problems.length > SHOWN && (
          <ListRow
            title={`And ${countOf(problems.length - SHOWN, "more row")}`}
            subtitle="Save the whole list as a CSV file"
            trailing={<Icon name="download-outline" size={18} />}
            onPress={() => handOverCsv("Rows left out.csv", asCsv(problems)).catch(showFailure)}
          />
        )}
      </RowPanel>
    </Section>
  );
}
