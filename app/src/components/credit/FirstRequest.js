import { StyleSheet, View } from "react-native";
import { NO_COMPANY_REPORTS } from "../../../../rules/credit/creditRequest";
import { refusalFor } from "../../../../rules/permissions";
import { colors, sizes } from "../../constants/theme";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useUser } from "../../hooks/useSession";
import EmptyState from "../common/EmptyState";
import IconTile from "../common/IconTile";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import Words from "../common/Words";
import RequestForm from "./RequestForm";

/** The Credit tab of a case with no report. */
export default function FirstRequest({ onOpenStep }) {
  const refusal = refusalFor(useUser(), "pullCredit");
  if (useOpenCase().debtorKind === "company") {
    return (
      <EmptyState
        icon="card-outline"
        title="No credit report for a company"
        hint={`${NO_COMPANY_REPORTS} Enter its creditors from its books.`}
        action={{ label: "Open Debts", onPress: () => onOpenStep("debts") }}
      />
    );
  }
  if (refusal)
    return (
      <EmptyState
        icon="card-outline"
        title="No credit report yet"
        hint={`${refusal} You can then review and import it here.`}
      />
    );
  return (
    <Panel style={styles.panel}>
      <View style={styles.intro}>
        <IconTile icon="card-outline" size={56} round />
        <Words role="heading" aria-level={2} size="heading" weight="bold" style={layout.centredText}>
          Tri-merge credit report
        </Words>
        <Words size="small" color={colors.muted} style={layout.centredText}>
          Finds the creditors that Equifax, Experian and TransUnion know of. You choose which become debts.
        </Words>
      </View>
      <RequestForm onOpenDebtor={() => onOpenStep("debtor")} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: sizes.gap, paddingVertical: sizes.page },
  intro: { alignItems: "center", gap: 6, paddingTop: 4 },
});
