import { caseNumberKey, caseNumberWarning } from "../../../../rules/cases/caseNumbers";
import { caseTitle } from "../../../../rules/cases/caseTitle";
import { useFormValue } from "../../hooks/useFormValue";
import { useLasting } from "../../hooks/useLasting";
import { useRead } from "../../hooks/useRead";
import { useRecords } from "../../hooks/useSynced";
import { casePageRead } from "../../sync/reads/caseReads";
import Notice from "../common/Notice";

function DuplicateWarning({ numberKey, district, ownId }) {
  useRead(casePageRead({ q: numberKey }));
  const twin = useRecords("case").find(
    (other) =>
      other.district === district &&
      other.id !== ownId &&
      caseNumberKey(other.caseNumber ?? "") === numberKey,
  );
  return twin ? (
    <Notice tone="amber" text={`The case of ${caseTitle(twin)} has this number too, in the same district.`} />
  ) : null;
}

/** Points out an odd or repeated case number. Neither stops a save. */
export default function CaseNumberWarning({ form }) {
  const [typed, district] = useFormValue(form, (values) => [values.caseNumber, values.district]);
  const oddity = typed && caseNumberWarning(typed);
  const hasStayedOdd = useLasting(Boolean(oddity));
  if (hasStayedOdd) return <Notice tone="amber" text={oddity} />;
  return typed && !oddity ? (
    <DuplicateWarning numberKey={caseNumberKey(typed)} district={district} ownId={form.recordId} />
  ) : null;
}
