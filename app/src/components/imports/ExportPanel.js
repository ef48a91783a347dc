import { CSV } from "../../../../rules/csv/cells";
import { calendarDateOf, formatDate } from "../../../../rules/dates";
import { colors } from "../../constants/theme";
import { useBusyAction } from "../../hooks/useBusyAction";
import { useWorkspace } from "../../hooks/useSession";
import { useIsOnline } from "../../hooks/useSynced";
import { handOverFile } from "../../services/files/csvFiles";
import ActionButton from "../common/ActionButton";
import Panel from "../common/Panel";
import Section from "../common/Section";
import Words from "../common/Words";

export default function ExportPanel() {
  const { files } = useWorkspace();
  const isOnline = useIsOnline();
  const exportCases = useBusyAction(async () => {
    const name = `Cases ${formatDate(calendarDateOf())}.csv`;
    await handOverFile(await files.open({ path: "/exports/cases", name, mediaType: CSV }));
  });

  return (
    <Section title="Export">
      <Panel>
        <Words size="small" color={colors.muted}>
          Every case with its status, dates and contact details, in a file that opens in any spreadsheet. It
          holds no SSNs.
        </Words>
        <ActionButton
          label="Export case list"
          icon="download-outline"
          variant="secondary"
          disabled={!isOnline}
          {...exportCases}
        />
      </Panel>
    </Section>
  );
}
