import { useState } from "react";
import { StyleSheet } from "react-native";
import { canGoApart, partKey, partWords } from "../../../../rules/packets/packetParts";
import { colors, sizes } from "../../constants/theme";
import { ask } from "../../services/questions";
import { dotted } from "../../utils/when";
import IconButton from "../common/IconButton";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import TextLink from "../common/TextLink";
import Words from "../common/Words";
import PartChooser, { partKindWords } from "./PartChooser";

const askAbout = (part, title) =>
  ask({
    title,
    icon: "document-text-outline",
    message: part.isApart ? "It goes to the court as a file of its own." : "It is part of the packet's PDF.",
    answers: [
      { label: "Cancel", variant: "secondary" },
      { label: "Move to the top", value: "top", variant: "secondary" },
      canGoApart(part) && {
        label: part.isApart ? "Put in the PDF" : "File separately",
        value: "apart",
        variant: "secondary",
      },
      { label: "Remove", value: "remove", variant: "danger" },
    ].filter(Boolean),
  });

/** A template's parts, in order. */
export default function TemplateParts({ parts, files, onChange }) {
  const [isAdding, setAdding] = useState(false);

  function rowOf(part, place) {
    const { title = "A deleted PDF", label } = partWords(part, files);
    const others = parts.filter((other) => other !== part);
    const putAt = (to, changed = part) => onChange([...others.slice(0, to), changed, ...others.slice(to)]);
    const actions = {
      top: () => putAt(0),
      apart: () => putAt(place, { ...part, isApart: !part.isApart }),
      remove: () => onChange(others),
    };
    const move = (words, icon, to) => (
      <IconButton
        label={`Move ${title} ${words}`}
        icon={icon}
        size={20}
        color={colors.brand}
        disabled={!parts[to]}
        onPress={() => putAt(to)}
      />
    );
    return (
      <Row key={partKey(part)} gap={0} style={styles.row}>
        <Box style={layout.fill}>
          <Words size="small" weight="semibold">
            {title}
          </Words>
          <Words size="small" color={colors.muted}>
            {dotted(label ?? partKindWords[part.kind], part.isApart && "Filed separately")}
          </Words>
        </Box>
        {move("up", "arrow-up", place - 1)}
        {move("down", "arrow-down", place + 1)}
        <IconButton
          label={`More about ${title}`}
          icon="ellipsis-vertical"
          size={20}
          onPress={async () => actions[await askAbout(part, title)]?.()}
        />
      </Row>
    );
  }

  return (
    <Section title="Parts, in order">
      <RowPanel>
        {parts.map(rowOf)}
        <TextLink
          label="Add a part"
          icon="add-circle-outline"
          onPress={() => setAdding(true)}
          style={styles.add}
        />
      </RowPanel>
      {isAdding && (
        <PartChooser
          parts={parts}
          files={files}
          onChoose={(part) => onChange([...parts, part])}
          onDismiss={() => setAdding(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, marginRight: -sizes.gap },
  add: { justifyContent: "flex-start", minHeight: sizes.control },
});
