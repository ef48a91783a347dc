import { useState } from "react";
import { payloadsIn } from "../../../../rules/intake/differences";
import { countOf, formatCount } from "../../../../rules/text";
import { colors } from "../../constants/theme";
import Section from "../common/Section";
import TextLink from "../common/TextLink";
import Words from "../common/Words";
import Difference from "./Difference";

const AT_A_TIME = 25;

export default function DifferenceList({ conflicts, caseData, ...settling }) {
  const [count, setCount] = useState(AT_A_TIME);
  const payloads = payloadsIn(caseData);
  const further = Math.min(AT_A_TIME, conflicts.length - count);
  return (
    <Section title={`${countOf(conflicts.length, "difference")} to settle`}>
      <Words size="small" color={colors.muted} style={{ marginTop: -6 }}>
        The case keeps its own value until you choose, now or later.
      </Words>
      {conflicts.slice(0, count).map((conflict) => (
        <Difference
          key={`${conflict.section} ${conflict.field}`}
          conflict={conflict}
          payload={payloads[conflict.section]}
          {...settling}
        />
      ))}
      {further > 0 && (
        <TextLink label={`Show ${formatCount(further)} more`} onPress={() => setCount(count + AT_A_TIME)} />
      )}
    </Section>
  );
}
