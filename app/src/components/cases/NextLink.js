import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { nextThingToDo } from "../../../../rules/workflow/progress";
import { colors, sizes } from "../../constants/theme";
import Icon from "../common/Icon";
import { layout } from "../common/layout";
import Tappable from "../common/Tappable";
import Words from "../common/Words";

/** Leads to the first thing that stands between the case and its filing. */
export default function NextLink({ workflow }) {
  const navigation = useNavigation();
  const next = nextThingToDo(workflow);
  if (!next) return null;
  const { id: caseId, missingDocuments } = workflow.caseRecord;
  function open() {
    if (next.step) navigation.navigate("Workflow", { step: next.step.name });
    else if (missingDocuments > 0) navigation.navigate("Documents");
    else navigation.navigate("Packet", { caseId });
  }
  return (
    <Tappable onPress={open} style={styles.link}>
      <Words weight="semibold" color={colors.brand} style={[layout.fill, styles.label]}>
        Next: {next.words}
      </Words>
      <Icon name="chevron-forward" size={18} color={colors.brand} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touch,
    marginBottom: -12,
    flexDirection: "row",
    alignItems: "center",
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  label: { fontSize: 15, paddingVertical: 6 },
});
