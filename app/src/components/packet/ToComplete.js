import { StyleSheet } from "react-native";
import { colors, tones } from "../../constants/theme";
import { useFolded } from "../../hooks/useFolded";
import Icon from "../common/Icon";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import Row from "../common/Row";
import Section from "../common/Section";
import Words from "../common/Words";

/** What the packet left blank. */
export default function ToComplete({ lines }) {
  const { shown, action } = useFolded(lines, 4);
  if (!lines.length) return null;
  return (
    <Section title="To complete" action={action}>
      <Panel>
        <Words size="small" color={colors.muted}>
          Nothing is answered by default. Answer these in the workflow, or by hand before anyone signs.
        </Words>
        {shown.map((line) => (
          <Row key={line} gap={10} style={styles.line}>
            <Icon name="create-outline" size={18} color={tones.amber.text} />
            <Words size="small" style={layout.fill}>
              {line}
            </Words>
          </Row>
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "flex-start" },
});
