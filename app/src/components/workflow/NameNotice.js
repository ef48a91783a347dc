import { isEmpty } from "../../../../rules/patches";
import { nameMismatches, namesFromCase } from "../../../../rules/workflow/names";
import Notice from "../common/Notice";

/** Asks for prefilled names to be checked, and points out saved ones that disagree with the case. */
export default function NameNotice({ form }) {
  const { caseRecord, debtor } = form.context;
  if (!isEmpty(namesFromCase(caseRecord, debtor)))
    return <Notice text="Names are filled in from the case. Check each part against the photo ID." />;
  return nameMismatches(caseRecord, debtor).map(({ here, inCase }, place) => (
    <Notice
      key={place}
      tone="amber"
      title="The names differ"
      text={`This step says ${here}, but the case says ${inCase}. Correct one of them before filing.`}
    />
  ));
}
