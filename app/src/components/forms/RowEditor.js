import { useState } from "react";
import { StyleSheet } from "react-native";
import { checkFields } from "../../../../rules/fields/checkFields";
import { rowTitle } from "../../../../rules/fields/fieldWords";
import { isEmpty, sameValue } from "../../../../rules/patches";
import { colors, sizes } from "../../constants/theme";
import { useFormValue } from "../../hooks/useFormValue";
import { useRoomForIcons } from "../../hooks/useRoomForIcons";
import { confirmAction } from "../../services/questions";
import ActionButton from "../common/ActionButton";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import TextLink from "../common/TextLink";

/**
 * One row: a line that sums it up, and opens to show its fields. `form.rowLook(name, row)` may give the line an
 * `icon`, a `subtitle` and an `aside`, and a `warning` for its removal. `form.onRowDone` hears of a row that was
 * closed or removed.
 */
export default function RowEditor({ form, name, field, isNew, children }) {
  const { context, onRowDone } = form;
  const [isOpen, setOpen] = useState(isNew);
  const hasRoom = useRoomForIcons();
  const { row, isBlank, isWrong } = useFormValue(
    form,
    (given) => {
      const { values, errors } = checkFields(field.fields, given, context);
      return { row: values, isBlank: sameValue(given, null), isWrong: !isEmpty(errors) };
    },
    name,
  );
  // An error can only be shown on a field that is on screen.
  if (isWrong && !isOpen) setOpen(true);
  const title = isBlank ? `New ${field.noun}` : rowTitle(field, row, context);
  const { warning, aside, icon, subtitle } = form.rowLook?.(name, row) ?? {};

  async function remove() {
    const question = {
      title: `Remove ${title}?`,
      message: `This ${field.noun} is taken off the list.`,
      ...warning,
    };
    if (!isBlank && !(await confirmAction({ ...question, action: "Remove", destructive: true }))) return;
    form.setValue(name, null);
    if (onRowDone) form.submitWith(onRowDone);
  }

  async function close() {
    if (isBlank) return remove();
    const needsChecking = onRowDone || isWrong;
    if (!needsChecking || (await form.submitWith(() => onRowDone?.()))) setOpen(false);
  }

  return (
    <Box role="group" aria-label={title} style={[styles.row, isOpen && styles.open]}>
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={hasRoom && icon}
        aria-expanded={isOpen}
        onPress={isOpen ? close : () => setOpen(true)}
        trailing={
          <Row gap={6}>
            {aside}
            <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} />
          </Row>
        }
      />
      {isOpen && children}
      {isOpen && !form.readOnly && (
        <Row apart style={styles.actions}>
          <TextLink label="Remove" icon="trash-outline" color={colors.error} onPress={remove} />
          <ActionButton label="Done" variant="secondary" onPress={close} style={styles.done} />
        </Row>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderColor: colors.line },
  open: {
    marginHorizontal: -sizes.page,
    paddingHorizontal: sizes.page,
    paddingBottom: sizes.gap,
    boxShadow: `inset 3px 0 0 ${colors.brand}`,
  },
  actions: { marginTop: sizes.gap },
  done: { minHeight: sizes.touch, minWidth: 110 },
});
