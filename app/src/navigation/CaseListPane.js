import { memo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import CaseBrowser from "../components/cases/CaseBrowser";
import ActionButton from "../components/common/ActionButton";
import Coverable from "../components/common/Coverable";
import { Box } from "../components/common/primitives";
import Row from "../components/common/Row";
import Words from "../components/common/Words";
import { colors, sizes } from "../constants/theme";
import { PutAwayContext } from "../hooks/useRead";
import { useWorkspace } from "../hooks/useSession";
import { leadingToNewCase } from "./moves";

export const useListWidth = () => Math.min(380, useWindowDimensions().width * 0.38);

const HeadedList = memo(function HeadedList({ openCaseId }) {
  const { readOnly } = useWorkspace();
  return (
    <>
      <Row apart style={styles.heading}>
        <Words role="heading" aria-level={2} size="title" weight="bold" style={styles.title}>
          Cases
        </Words>
        {!readOnly && (
          <ActionButton label="New case" icon="add" {...leadingToNewCase} style={styles.button} />
        )}
      </Row>
      <CaseBrowser openCaseId={openCaseId} />
    </>
  );
});

/** The case list of a wide screen. While it `isPutAway` it lies behind the screens, with its search and scrolling. */
export default memo(function CaseListPane({ isPutAway, openCaseId }) {
  const { top } = useSafeAreaInsets();
  return (
    <Box
      role="region"
      aria-label="Case list"
      aria-hidden={isPutAway}
      style={[styles.list, isPutAway && styles.behind, { width: useListWidth(), paddingTop: top }]}
    >
      <Coverable isCovered={isPutAway}>
        <PutAwayContext value={isPutAway}>
          <HeadedList openCaseId={openCaseId} />
        </PutAwayContext>
      </Coverable>
    </Box>
  );
});

const styles = StyleSheet.create({
  list: { backgroundColor: colors.surface, borderRightWidth: 1, borderColor: colors.line },
  behind: { position: "absolute", top: 0, bottom: 0, right: 0 },
  heading: { minHeight: 60, paddingHorizontal: sizes.page, paddingTop: sizes.page },
  title: { fontSize: 24, lineHeight: 30 },
  button: { minHeight: sizes.touch },
});
