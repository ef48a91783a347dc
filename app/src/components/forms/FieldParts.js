import { View } from "react-native";
import Panel from "../common/Panel";
import Section from "../common/Section";
import FieldList, { useAskedNames } from "./FieldList";

function Part({ form, part }) {
  const names = useAskedNames(form, Object.keys(part.fields));
  const title = form.context.forClient ? part.ask : part.title;
  if (!names.length) return null;
  return (
    <View role="group" aria-label={title}>
      <Section title={title}>
        <Panel>
          <FieldList form={form} names={names} title={title} />
        </Panel>
      </Section>
    </View>
  );
}

/**
 * A whole form from its described `parts` (`{ title, ask, fields }`), each a card while any of its fields applies.
 * It needs no session. Beside what useFieldForm gives, `form` may have `readOnly`, `propsFor` (Field.js), and
 * `rowLook` and `onRowDone` (RowEditor.js).
 */
export default function FieldParts({ form, parts }) {
  return parts.map((part) => <Part key={part.title} form={form} part={part} />);
}
