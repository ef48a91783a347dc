import { useState } from "react";
import { StyleSheet } from "react-native";
import { colors, tones } from "../../constants/theme";
import Icon from "../common/Icon";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import Row from "../common/Row";
import Section from "../common/Section";
import Words from "../common/Words";

const AT_FIRST = 4;

/** What the packet left blank. */
export default function ToComplete({ lines }) {
  const [showsAll, setShowsAll] = useState(false);
  if (!lines.length) return null;
  const toggle = {
    label: showsAll ? "Show fewer" : `See all ${lines.length}`,
    onPress: () => setShowsAll(!showsAll),
  };
  return (
    <Section title="To complete" action={lines.length > AT_FIRST && toggle}>
      <Panel>
        <Words size="small" color={colors.muted}>
          Nothing is answered by default. Answer these in the workflow, or by hand before anyone signs.
        </Words>
        {[...new Set(showsAll ? lines : lines.slice(0, AT_FIRST))].map((line) => (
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
