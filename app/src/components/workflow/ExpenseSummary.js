import { formatMoney } from "../../../../rules/money";
import { listInWords } from "../../../../rules/text";
import {
  collateralTitle,
  monthlyBudget,
  paidFromWages,
  securedPayments,
} from "../../../../rules/workflow/totals";
import { useSoundValues } from "../../hooks/useFormValue";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import Words from "../common/Words";
import Figures from "./Figures";
import { assetIcon } from "./rowLooks";
import TotalPanel from "./TotalPanel";

function Budget({ form }) {
  const { income, expenses, net } = monthlyBudget({ ...form.context, expenses: useSoundValues(form) });
  return (
    <TotalPanel label="Monthly expenses" cents={expenses}>
      <Figures
        figures={[
          { label: "Monthly income", cents: income },
          { label: "Monthly net", cents: net },
        ]}
      />
    </TotalPanel>
  );
}

/** The budget so far, and the expenses that other steps have already given. */
export default function ExpenseSummary({ form }) {
  const workflow = form.context;
  const payments = securedPayments(workflow);
  const deducted = paidFromWages(workflow);
  return (
    <>
      <Budget form={form} />
      {payments.length > 0 && (
        <Section title="Already counted from Debts">
          <RowPanel>
            {payments.map(({ debt, cents }) => (
              <ListRow
                key={debt.id}
                icon={assetIcon(workflow.assets[debt.collateralId] ?? {})}
                title={debt.creditorName}
                subtitle={collateralTitle(debt, workflow)}
                trailing={<Words weight="semibold">{formatMoney(cents)}</Words>}
              />
            ))}
          </RowPanel>
        </Section>
      )}
      {deducted.length > 0 && (
        <Notice
          text={`Leave out the ${listInWords(deducted)} taken from pay, which Income already counts.`}
        />
      )}
    </>
  );
}
