import { formatMoney } from "../../../../rules/money";
import { colors } from "../../constants/theme";
import Panel from "../common/Panel";
import Row from "../common/Row";
import Words from "../common/Words";

/** A card headed by a total, over what it is made of. */
export default function TotalPanel({ label, cents, children }) {
  return (
    <Panel>
      <Row apart wrap gap={4} accessible role="group" aria-label={`${label} ${formatMoney(cents)}`}>
        <Words size="small" color={colors.muted}>
          {label}
        </Words>
        <Words size="heading" weight="bold">
          {formatMoney(cents)}
        </Words>
      </Row>
      {children}
    </Panel>
  );
}
