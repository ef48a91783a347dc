import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import { layout } from "./layout";
import { Box } from "./primitives";
import Row from "./Row";
import TextLink from "./TextLink";
import Words from "./Words";

/** A title over its content. `action` is `{ label, onPress }`, such as "See all". */
export default function Section({ title, action, children }) {
  return (
    <Box>
      <Row apart style={styles.heading}>
        <Words role="heading" aria-level={2} size="heading" weight="bold" style={layout.shrink}>
          {title}
        </Words>
        {action && <TextLink {...action} />}
      </Row>
      <Box style={styles.content}>{children}</Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touch, marginTop: -4 },
  content: { gap: sizes.gap },
});
