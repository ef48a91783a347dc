import { colors } from "../../constants/theme";
import Icon from "./Icon";
import { layout } from "./layout";
import Row from "./Row";
import Words from "./Words";

export default function IconLine({ icon, text, color = colors.muted, lines = 1 }) {
  return (
    <Row gap={8}>
      <Icon name={icon} size={16} color={color} />
      <Words size="small" color={color} lines={lines} style={layout.shrink}>
        {text}
      </Words>
    </Row>
  );
}
