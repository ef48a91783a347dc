import CaseForm from "../../components/cases/CaseForm";
import { useGoBack } from "../../hooks/useGoBack";
import { useOpenCase } from "../../hooks/useOpenCase";

export default function EditCaseScreen() {
  return <CaseForm title="Edit case" record={useOpenCase()} onSaved={useGoBack()} />;
}
