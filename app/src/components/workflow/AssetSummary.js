import { countOf } from "../../../../rules/text";
import { assetTotals } from "../../../../rules/workflow/totals";
import { useSoundValues } from "../../hooks/useFormValue";
import Figures from "./Figures";
import TotalPanel from "./TotalPanel";

export default function AssetSummary({ form }) {
  const { count, total, classes } = assetTotals(useSoundValues(form));
  const [realEstate, vehicles] = classes;
  const rest = { label: "Everything else", cents: total - realEstate.cents - vehicles.cents };
  return (
    <TotalPanel label={countOf(count, "asset")} cents={total}>
      <Figures figures={[realEstate, vehicles, rest]} />
    </TotalPanel>
  );
}
