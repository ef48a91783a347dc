import { useState } from "react";
import { CSV } from "../../../../rules/csv/cells";
import { calendarDateOf, formatDate } from "../../../../rules/dates";
import { colors } from "../../constants/theme";
import { useWorkspace } from "../../hooks/useSession";
import { useIsOnline } from "../../hooks/useSynced";
import { handOverFile } from "../../services/files/csvFiles";
import { showFailure } from "../../services/questions";
import ActionButton from "../common/ActionButton";
import Panel from "../common/Panel";
import Section from "../common/Section";
import Words from "../common/Words";

export default function ExportPanel() {
  const { files } = useWorkspace();
  const isOnline = useIsOnline();
  const [isBusy, setBusy] = useState(false);

  async function exportCases() {
    const name = `Cases ${formatDate(calendarDateOf())}.csv`;
    setBusy(true);
    await handOverFile(
      await files.open({ path: "/exports/cases", name, mediaType: CSV }).finally(() => setBusy(false)),
    );
  }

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
          busy={isBusy}
          disabled={!isOnline}
          onPress={() => exportCases().catch(showFailure)}
        />
      </Panel>
    </Section>
  );
}
