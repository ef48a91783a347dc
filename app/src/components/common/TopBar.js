import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../constants/theme";
import { useGoBack } from "../../hooks/useGoBack";
import { useIsWide } from "../../hooks/useLayout";
import SyncBadge from "../sync/SyncBadge";
import SyncBanner from "../sync/SyncBanner";
import IconButton from "./IconButton";
import { layout } from "./layout";
import { Box } from "./primitives";
import Row from "./Row";
import TextLink from "./TextLink";
import Words from "./Words";

const exits = { back: { label: "Back", icon: "chevron-back" }, close: { label: "Close", icon: "close" } };

const Exit = ({ way }) => (
  <IconButton {...exits[way]} size={24} color={colors.surface} onPress={useGoBack()} />
);

/** The blue bar, with the sync status. `exit` is "back" or "close"; `action` is `{ label, icon, onPress }`. */
export default memo(function TopBar({ title, exit, action, showsSync = true }) {
  const isWide = useIsWide();
  const { top } = useSafeAreaInsets();
  return (
    <Box>
      <Row gap={4} style={[styles.bar, isWide && styles.wideBar, { borderTopWidth: top }]}>
        <Row style={!isWide && styles.side}>{exit && <Exit way={exit} />}</Row>
        <Words
          role="heading"
          aria-level={1}
          size="title"
          weight="bold"
          color={colors.surface}
          lines={1}
          style={[layout.shrink, styles.title]}
        >
          {title}
        </Words>
        <Row
          gap={isWide ? 16 : 0}
          style={[styles.side, styles.end, { minWidth: isWide ? 220 : sizes.touch * (action ? 2 : 1) }]}
        >
          {showsSync && <SyncBadge compact={!isWide} />}
          {action && (
            <TextLink
              {...action}
              icon={isWide ? action.icon : undefined}
              color={colors.surface}
              style={styles.action}
            />
          )}
        </Row>
      </Row>
      {showsSync && <SyncBanner />}
    </Box>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 6, backgroundColor: colors.brand, borderColor: colors.brand },
  wideBar: { paddingHorizontal: sizes.page, paddingVertical: 8 },
  title: { marginVertical: 15 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touch },
  end: { justifyContent: "flex-end" },
  action: { paddingRight: 4 },
});
