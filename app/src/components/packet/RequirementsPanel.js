import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { colors, sizes, tones } from "../../constants/theme";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import { confirmAction, showFailure } from "../../services/questions";
import Icon from "../common/Icon";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import { Box } from "../common/primitives";
import Tappable from "../common/Tappable";
import Words from "../common/Words";

/** Gives `goFix(fix)`, which leads to the place that a failed requirement names. */
function useFixes() {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { id: caseId } = useOpenCase();
  const openTab = (screen, params) => navigation.popTo("Case", { caseId, screen, params });
  const places = {
    documents: () => openTab("Documents"),
    workflow: ({ step }) => openTab("Workflow", { step }),
    debt: ({ debtId }) => navigation.navigate("EditDebt", { caseId, recordId: debtId }),
    async newDocument({ name }) {
      const message = `“${name}” becomes one of this case's required documents.`;
      if (!(await confirmAction({ title: "Add it to the checklist?", message, action: "Add" }))) return;
      await workspace.create("document", workspace.newId(), { caseId, name, required: true });
      openTab("Documents");
    },
  };
  return async (fix) => places[fix.place](fix);
}

function Requirement({ label, problem, onPress }) {
  const Frame = problem ? Tappable : Box;
  const frame = problem ? { onPress } : { accessible: true, role: "group", "aria-label": `Met: ${label}` };
  return (
    <Frame {...frame} style={[styles.row, problem && styles.unmet]}>
      <Icon
        name={problem ? "alert-circle" : "checkmark-circle"}
        size={22}
        color={tones[problem ? "red" : "green"].text}
      />
      <Box style={layout.fill}>
        <Words style={styles.label}>{label}</Words>
        {problem && (
          <Words size="small" color={tones.red.text}>
            {problem}
          </Words>
        )}
      </Box>
      {problem && <Icon name="chevron-forward" size={18} color={colors.brand} style={styles.chevron} />}
    </Frame>
  );
}

export default function RequirementsPanel({ requirements }) {
  const goFix = useFixes();
  if (!requirements.length) return null;
  return (
    <Panel style={styles.panel}>
      <Words role="heading" aria-level={2} weight="bold">
        District and trustee requirements
      </Words>
      {requirements.map(({ fix, ...requirement }) => (
        <Requirement key={requirement.label} {...requirement} onPress={() => goFix(fix).catch(showFailure)} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2, paddingBottom: 10 },
  row: { flexDirection: "row", alignItems: "flex-start", gap: 10, paddingVertical: 4 },
  unmet: { minHeight: sizes.touch },
  label: { fontSize: 15 },
  chevron: { alignSelf: "center" },
});
