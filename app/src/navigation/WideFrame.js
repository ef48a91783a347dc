import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import CaseBrowser from "../components/cases/CaseBrowser";
import ActionButton from "../components/common/ActionButton";
import { layout } from "../components/common/layout";
import Row from "../components/common/Row";
import Words from "../components/common/Words";
import { colors, sizes } from "../constants/theme";
import { SideWidthContext, useIsWide } from "../hooks/useLayout";
import { useWorkspace } from "../hooks/useSession";
import { leadingToNewCase } from "./moves";
import Rail, { RAIL_WIDTH } from "./Rail";

const LIST_WIDTH = 380;

/** On a wide screen, puts the rail and the case list beside the screens. Those stay mounted when a tablet turns. */
export default function WideFrame({ place: { tab, caseId }, children }) {
  const { readOnly } = useWorkspace();
  const { top, left, right } = useSafeAreaInsets();
  const isWide = useIsWide();
  const windowWidth = useWindowDimensions().width;
  const listWidth = isWide && tab === "Cases" ? Math.min(LIST_WIDTH, windowWidth * 0.38) : 0;

  return (
    <View style={[styles.frame, { paddingLeft: left, paddingRight: right }]}>
      {isWide && <Rail shownTab={tab} />}
      {listWidth > 0 && (
        <View
          role="region"
          aria-label="Case list"
          style={[styles.list, { width: listWidth, paddingTop: top }]}
        >
          <Row apart style={styles.heading}>
            <Words role="heading" aria-level={2} size="title" weight="bold" style={styles.title}>
              Cases
            </Words>
            {!readOnly && (
              <ActionButton label="New case" icon="add" {...leadingToNewCase} style={styles.button} />
            )}
          </Row>
          <CaseBrowser openCaseId={caseId} />
        </View>
      )}
      <View role="main" style={layout.fill}>
        <SideWidthContext value={isWide ? RAIL_WIDTH + listWidth : 0}>{children}</SideWidthContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row", backgroundColor: colors.deep },
  list: { backgroundColor: colors.surface, borderRightWidth: 1, borderColor: colors.line },
  heading: { minHeight: 60, paddingHorizontal: sizes.page, paddingTop: sizes.page },
  title: { fontSize: 24, lineHeight: 30 },
  button: { minHeight: sizes.touch },
});
