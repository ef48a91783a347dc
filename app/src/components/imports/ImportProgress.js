import { countOf, formatCount } from "../../../../rules/text";
import { colors } from "../../constants/theme";
import ListRow from "../common/ListRow";
import Panel from "../common/Panel";
import ProgressMeter from "../common/ProgressMeter";
import Words from "../common/Words";

export default function ImportProgress({ fileName, done, total }) {
  return (
    <Panel style={{ paddingTop: 6 }}>
      <ListRow
        icon="cloud-upload-outline"
        title={`Importing ${fileName}`}
        subtitle={`${formatCount(done)} of ${countOf(total, "row")}`}
      />
      <ProgressMeter label="Import" percent={Math.round((100 * done) / Math.max(total, 1))} />
      <Words size="small" color={colors.muted}>
        Everyone can keep working meanwhile. The import goes on if you leave this screen.
      </Words>
    </Panel>
  );
}
