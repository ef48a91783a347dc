import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Box } from "../components/common/primitives";
import { colors } from "../constants/theme";
import { SideWidthContext, useIsWide } from "../hooks/useLayout";
import { useOnceIdle } from "../hooks/useOnceIdle";
import { placeOf } from "./addresses";
import CaseListPane, { useListWidth } from "./CaseListPane";
import Rail, { RAIL_WIDTH } from "./Rail";
import { useComing } from "./showFirst";

function Sides({ route }) {
  const { tab, caseId } = placeOf(useComing(({ to }) => (to && placeOf(to).tab ? to : route)));
  const hasList = useOnceIdle(true) || tab === "Cases";
  return (
    <>
      <Rail shownTab={tab} />
      {hasList && <CaseListPane isPutAway={tab !== "Cases"} openCaseId={caseId} />}
    </>
  );
}

/** On a wide screen, puts the rail and the case list beside the screens. Those stay mounted when a tablet turns. */
export default function WideFrame({ route, children }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <Box style={[styles.frame, { borderLeftWidth: left, borderRightWidth: right }]}>
      {useIsWide() && <Sides route={route} />}
      <Box role="main" style={styles.main}>
        {children}
      </Box>
    </Box>
  );
}

/** Tells a screen what stands beside it whenever it is shown, so that covering it redraws nothing. */
export function InItsPane({ route, children }) {
  const listWidth = useListWidth();
  const sideWidth = RAIL_WIDTH + (route.name !== "Main" && placeOf(route).tab === "Cases" ? listWidth : 0);
  return <SideWidthContext value={useIsWide() ? sideWidth : 0}>{children}</SideWidthContext>;
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row", position: "relative", borderColor: colors.deep },
  main: { flex: 1, position: "relative", zIndex: 0, backgroundColor: colors.canvas },
});
