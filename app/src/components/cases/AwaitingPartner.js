import { ActivityIndicator } from "react-native";
import { colors } from "../../constants/theme";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWhileVisible } from "../../hooks/useRead";
import { useWorkspace } from "../../hooks/useSession";
import { dashboardRead } from "../../sync/reads/caseReads";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import Words from "../common/Words";

const LOOK_EVERY = 1000;

/** Says that the bureau or the court has yet to answer, and watches the case for that answer while it is shown. */
export default function AwaitingPartner({ title, text, children }) {
  const workspace = useWorkspace();
  const read = dashboardRead(useOpenCase().id);
  useWhileVisible(() => workspace.refresh(read), read.key, LOOK_EVERY);
  return (
    <Panel>
      <Row role="status" gap={14}>
        <ActivityIndicator size="large" color={colors.brand} aria-hidden />
        <Box style={layout.fill}>
          <Words weight="bold">{title}</Words>
          <Words size="small" color={colors.muted}>
            {text}
          </Words>
        </Box>
      </Row>
      {children}
    </Panel>
  );
}
