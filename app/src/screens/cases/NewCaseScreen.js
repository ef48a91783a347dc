import CaseForm from "../../components/cases/CaseForm";

export default function NewCaseScreen({ navigation }) {
  return (
    <CaseForm
      title="New case"
      submitLabel="Save case"
      onSaved={({ id }) => navigation.replace("Case", { caseId: id })}
    />
  );
}
