import { memo, useDeferredValue } from "react";
import { View } from "react-native";
import Panel from "../common/Panel";
import Section from "../common/Section";
import FieldList, { useAskedNames } from "./FieldList";

const PARTS_IN_FIRST_PAINT = 2;

const Part = memo(function Part({ form, part, joinedNames }) {
  const title = form.context.forClient ? part.ask : part.title;
  return (
    <View role="group" aria-label={title}>
      <Section title={title}>
        <Panel>
          <FieldList form={form} names={joinedNames.split(",")} title={title} />
        </Panel>
      </Section>
    </View>
  );
});

/**
 * A whole form from its described `parts` (`{ title, ask, fields }`), each a card while any of its fields applies.
 * It needs no session. Beside what useFieldForm gives, `form` may have `readOnly`, `propsFor` (Field.js), and
 * `rowLook` and `onRowDone` (RowEditor.js).
 */
export default function FieldParts({ form, parts }) {
  const asked = useAskedNames(form, Object.keys(form.fields));
  const drawn = useDeferredValue(parts.length, PARTS_IN_FIRST_PAINT);
  return parts
    .map((part) => ({ part, joinedNames: asked.filter((name) => name in part.fields).join() }))
    .filter(({ joinedNames }) => joinedNames)
    .slice(0, drawn)
    .map((props) => <Part key={props.part.title} form={form} {...props} />);
}
