import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../constants/theme";
import { useUser } from "../../hooks/useSession";
import Avatar from "../common/Avatar";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import Words from "../common/Words";
import SyncBadge from "../sync/SyncBadge";
import SyncBanner from "../sync/SyncBanner";

function partOfDay() {
  const hour = new Date().getHours();
  return (hour < 12 && "morning") || (hour < 17 && "afternoon") || "evening";
}

/** Home's white top bar. */
export default function Greeting() {
  const { displayName } = useUser();
  const { top } = useSafeAreaInsets();
  return (
    <Box>
      {useIsFocused() && <StatusBar style="dark" />}
      <Row style={[styles.bar, { paddingTop: top + sizes.gap }]}>
        <Avatar name={displayName} />
        <Box style={layout.fill}>
          <Words size="small" color={colors.muted} lines={1}>
            Good {partOfDay()},
          </Words>
          <Words role="heading" aria-level={1} size="heading" weight="bold" lines={1}>
            {displayName}
          </Words>
        </Box>
        <SyncBadge />
      </Row>
      <SyncBanner />
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: sizes.page,
    paddingBottom: sizes.gap,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
});
