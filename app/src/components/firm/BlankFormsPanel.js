import { Linking } from "react-native";
import { COURT_FORMS_PAGE } from "../../../../rules/forms/identifyForm";
import { officialForms } from "../../../../rules/forms/officialForms";
import { colors } from "../../constants/theme";
import { showFailure } from "../../services/questions";
import ActionButton from "../common/ActionButton";
import Panel from "../common/Panel";
import ProgressMeter from "../common/ProgressMeter";
import Row from "../common/Row";
import Words from "../common/Words";

const HALF = { flexBasis: 200 };

/** How many blanks the firm holds, where to get the rest, and the button that adds them. */
export default function BlankFormsPanel({ heldCount, progress, disabled, onPick }) {
  const { done, total } = progress ?? { done: heldCount, total: officialForms.length };
  const standing = progress ? `Adding ${done + 1} of ${total}…` : `${done} of ${total} forms on file`;
  return (
    <Panel>
      <Words weight="bold" aria-live="polite">
        {standing}
      </Words>
      <ProgressMeter label={standing} percent={Math.round((100 * done) / total)} />
      <Words size="small" color={colors.muted}>
        Download the blank forms that your cases need from the federal courts, and add them here all at once.
        Each is recognized by its first page, and replaces any earlier copy.
      </Words>
      <Row wrap gap={10}>
        <ActionButton
          label="Open uscourts.gov"
          icon="open-outline"
          variant="secondary"
          share
          style={HALF}
          onPress={() => Linking.openURL(COURT_FORMS_PAGE).catch(showFailure)}
        />
        <ActionButton
          label="Add PDFs"
          icon="cloud-upload-outline"
          share
          style={HALF}
          busy={Boolean(progress)}
          disabled={disabled}
          onPress={onPick}
        />
      </Row>
    </Panel>
  );
}
