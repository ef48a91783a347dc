import { memo } from "react";
import { StyleSheet } from "react-native";
import { caseTitle } from "../../../../rules/cases/caseTitle";
import { colors } from "../../constants/theme";
import { useRecord } from "../../hooks/useSynced";
import { leadingToCase } from "../../navigation/moves";
import { caseReference } from "../../utils/caseWords";
import Divider from "../common/Divider";
import IconLine from "../common/IconLine";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import Words from "../common/Words";
import WaitingPill from "../sync/WaitingPill";
import CaseDateLine from "./CaseDateLine";
import StatusPill from "./StatusPill";

export default memo(function CaseTile({ caseId, isOpen = false, style }) {
  const record = useRecord("case", caseId);
  if (!record) return null;
  return (
    <Panel
      {...leadingToCase(caseId)}
      aria-current={isOpen || undefined}
      style={[isOpen && styles.open, style]}
    >
      <Row gap={8}>
        <Words weight="bold" lines={2} style={layout.fill}>
          {caseTitle(record)}
        </Words>
        <StatusPill status={record.status} />
      </Row>
      <Divider />
      <Row gap={8}>
        <Box style={styles.lines}>
          <IconLine icon="business-outline" text={caseReference(record)} />
          <CaseDateLine record={record} />
        </Box>
        <WaitingPill kind="case" id={caseId} />
      </Row>
    </Panel>
  );
});

const styles = StyleSheet.create({
  open: { boxShadow: `0 0 0 2px ${colors.brand}` },
  lines: { flex: 1, gap: 2 },
});
