import { useState } from "react";
import { StyleSheet } from "react-native";
import { isSameName, usualDocumentNames } from "../../../../rules/packets/packetDocuments";
import { packetChecks } from "../../../../rules/packets/requirements";
import { sizes } from "../../constants/theme";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import { layout } from "../common/layout";
import Row from "../common/Row";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import TextLink from "../common/TextLink";
import Words from "../common/Words";
import CheckField from "../forms/CheckField";
import Chooser from "./Chooser";

const without = (list, unwanted) => list.filter((each) => each !== unwanted);

/** What a case must have before this template gives more than a draft. */
export default function TemplateRequirements({ lists: { checks, requiredDocuments }, onChange }) {
  const [isAdding, setAdding] = useState(false);
  const asOption = (name) => ({
    key: name,
    value: name,
    title: name,
    icon: "document-outline",
    disabled: requiredDocuments.some((required) => isSameName(required, name)),
  });
  return (
    <Section title="Requirements">
      <RowPanel>
        {Object.entries(packetChecks).map(([name, { label }]) => (
          <CheckField
            key={name}
            label={label}
            value={checks.includes(name)}
            onChange={(isOn) => onChange({ checks: isOn ? [...checks, name] : without(checks, name) })}
          >
            <Words>{label}</Words>
          </CheckField>
        ))}
        {requiredDocuments.map((name) => (
          <Row key={name} style={styles.document}>
            <Icon name="document-outline" size={22} />
            <Words style={layout.fill}>{name}</Words>
            <IconButton
              label={`Do not require ${name}`}
              icon="close"
              onPress={() => onChange({ requiredDocuments: without(requiredDocuments, name) })}
            />
          </Row>
        ))}
        <TextLink
          label="Require a document"
          icon="add-circle-outline"
          onPress={() => setAdding(true)}
          style={styles.add}
        />
      </RowPanel>
      {isAdding && (
        <Chooser
          title="Require a document"
          options={usualDocumentNames.map(asOption).filter(({ disabled }) => !disabled)}
          optionNamed={asOption}
          onChoose={(name) => onChange({ requiredDocuments: [...requiredDocuments, name] })}
          onDismiss={() => setAdding(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  document: { marginRight: -sizes.gap },
  add: { justifyContent: "flex-start", minHeight: sizes.control },
});
