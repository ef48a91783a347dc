import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { openCase } from "../navigation/moves";

/** Leaves a screen. One that was opened by its address goes up to its case, which is not behind it. */
export function useGoBack() {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  return () => {
    const { type, routes } = navigation.getState();
    const openedByAddress = type === "stack" && routes.at(-1).path !== undefined && routes.length <= 2;
    const goesUp = openedByAddress && params?.caseId && name !== "Case";
    if (goesUp) openCase(params.caseId);
    else navigation.dispatch(StackActions.pop());
  };
}
