import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import { layout } from "./layout";
import { Box } from "./primitives";
import Tappable from "./Tappable";
import Words from "./Words";

/** An icon tile (or any `leading`), a title over a subtitle, and what trails: by default a chevron, if it is a button. */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  titleLines = 2,
  subtitleLines,
  ...rest
}) {
  const Frame = rest.onPress ? Tappable : Box;
  return (
    <Frame style={styles.row} {...rest}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Box style={layout.fill}>
        <Words weight="semibold" lines={titleLines}>
          {title}
        </Words>
        {Boolean(subtitle) && (
          <Words size="small" color={colors.muted} lines={subtitleLines}>
            {subtitle}
          </Words>
        )}
      </Box>
      {trailing ?? (rest.onPress && <Icon name="chevron-forward" size={18} />)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
});
