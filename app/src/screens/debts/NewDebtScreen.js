import { useState } from "react";
import DebtForm from "../../components/debts/DebtForm";

export default function NewDebtScreen() {
  const [added, setAdded] = useState(0);
  return <DebtForm key={added} title="New debt" onAnother={() => setAdded(added + 1)} />;
}
