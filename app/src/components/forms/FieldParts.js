import { memo } from "react";
import Panel from "../common/Panel";
import { Box } from "../common/primitives";
import Section from "../common/Section";
import TopFirst from "../common/TopFirst";
import FieldList, { useAskedNames } from "./FieldList";

const Part = memo(function Part({ form, part, joinedNames }) {
  const title = form.context.forClient ? part.ask : part.title;
  return (
    <Box role="group" aria-label={title}>
      <Section title={title}>
        <Panel>
          <FieldList form={form} names={joinedNames.split(",")} title={title} />
        </Panel>
      </Section>
    </Box>
  );
});

/**
 * A whole form from its described `parts` (`{ title, ask, fields }`), each a card while any of its fields applies.
 * It needs no session. Beside what useFieldForm gives, `form` may have `readOnly`, `propsFor` (Field.js), and
 * `rowLook` and `onRowDone` (RowEditor.js).
 */
export default function FieldParts({ form, parts }) {
  const asked = useAskedNames(form, Object.keys(form.fields));
  const cards = parts
    .map((part) => ({ part, joinedNames: asked.filter((name) => name in part.fields).join() }))
    .filter(({ joinedNames }) => joinedNames)
    .map((props) => <Part key={props.part.title} form={form} {...props} />);
  return (
    <TopFirst first={1} firstOnPhone={2}>
      {cards}
    </TopFirst>
  );
}
