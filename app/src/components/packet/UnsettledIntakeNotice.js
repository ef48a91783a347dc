import { useNavigation } from "@react-navigation/native";
import { countOf } from "../../../../rules/text";
import { tones } from "../../constants/theme";
import { useIntake } from "../../hooks/useIntake";
import Notice from "../common/Notice";
import TextLink from "../common/TextLink";

export default function UnsettledIntakeNotice() {
  const navigation = useNavigation();
  const { conflicts, caseData } = useIntake();
  if (!conflicts.length) return null;
  return (
    <Notice
      tone="amber"
      text={`The client's answers differ from yours in ${countOf(conflicts.length, "place")}. The packet holds only yours.`}
    >
      <TextLink
        label="Settle the differences"
        color={tones.amber.text}
        onPress={() => navigation.navigate("Intake", { caseId: caseData.caseRecord.id })}
        style={{ alignSelf: "flex-start" }}
      />
    </Notice>
  );
}
