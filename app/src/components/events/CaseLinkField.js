import { useState } from "react";
import { StyleSheet } from "react-native";
import { caseTitle } from "../../../../rules/cases/caseTitle";
import { colors } from "../../constants/theme";
import { useFieldState } from "../../hooks/useFormValue";
import { useRecord } from "../../hooks/useSynced";
import Icon from "../common/Icon";
import { layout } from "../common/layout";
import Tappable from "../common/Tappable";
import Words from "../common/Words";
import { controlStyles, opensChooser } from "../forms/controlStyles";
import FieldFrame from "../forms/FieldFrame";
import CaseChooser from "./CaseChooser";

/** The case that an event belongs to, if any. */
export default function CaseLinkField({ form }) {
  const { value: caseId, onChange } = useFieldState(form, "caseId");
  const [isChoosing, setChoosing] = useState(false);
  const record = useRecord("case", caseId);
  const name = caseId
    ? record
      ? caseTitle(record)
      : (form.opened?.debtorName ?? "A case not on this device")
    : "No case";

  function choose(id) {
    setChoosing(false);
    onChange(id);
  }

  return (
    <FieldFrame label="Case">
      <Tappable
        role="combobox"
        aria-label="Case"
        {...opensChooser}
        accessibilityValue={{ text: name }}
        onPress={() => setChoosing(true)}
        style={[controlStyles.box, styles.box]}
      >
        <Words lines={1} color={caseId ? colors.ink : colors.muted} style={layout.fill}>
          {name}
        </Words>
        <Icon name="search-outline" size={18} color={colors.ink} />
      </Tappable>
      {isChoosing && <CaseChooser onChoose={choose} onDismiss={() => setChoosing(false)} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 12, gap: 8 },
});
