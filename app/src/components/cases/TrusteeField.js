import { memo } from "react";
import { filterByWords } from "../../../../rules/search";
import { useFormValue } from "../../hooks/useFormValue";
import { useRead } from "../../hooks/useRead";
import { useRecords } from "../../hooks/useSynced";
import { trusteesRead } from "../../sync/reads/caseReads";
import Field from "../forms/Field";
import Suggestions from "../forms/Suggestions";

const MOST_SUGGESTIONS = 4;

/** Suggests the trustees that the firm has had in the chosen district. */
export default memo(function TrusteeField({ form }) {
  const [district, typed] = useFormValue(form, (values) => [values.district, values.trustee ?? ""]);
  const { summary } = useRead(trusteesRead);
  const inDistrict = (items) => items.filter((item) => item.district === district);
  const onDevice = inDistrict(useRecords("case")).map(({ trustee }) => trustee);
  const known = [
    ...new Set([...inDistrict(summary?.items ?? []).map(({ name }) => name), ...onDevice]),
  ].filter(Boolean);
  const labels = known.includes(typed) ? [] : filterByWords(known, typed, String).slice(0, MOST_SUGGESTIONS);
  return (
    <Field form={form} name="trustee">
      <Suggestions labels={labels} onPick={(name) => form.setValue("trustee", name, { shouldDirty: true })} />
    </Field>
  );
});
