import { useNavigation } from "@react-navigation/native";
import { openURL } from "expo-linking";
import { sectionId } from "../../../../rules/workflow/sectionKind";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useRecord } from "../../hooks/useSynced";
import { ask, confirmAction } from "../../services/questions";
import { showToast } from "../../services/toast";
import Shortcut from "./Shortcut";

// A comma makes a phone pause before it dials an extension.
const dialled = (phone) =>
  phone
    .replaceAll(",", "")
    .replace(/e?xt?/i, ",")
    .replace(/[^\d+,]/g, "");

/** Shows the client's numbers, which a desk phone needs, and dials the one that is chosen. */
export default function CallShortcut() {
  const navigation = useNavigation();
  const { id, debtorName, jointDebtorName } = useOpenCase();
  const { payload } = useRecord("section", sectionId(id, "debtor"));
  const numbers = [
    [debtorName, payload.phone],
    [jointDebtorName, payload.spouse?.phone],
  ].filter(([name, phone]) => name && phone);

  async function call() {
    const phone = await ask({
      title: "Call the client",
      icon: "call-outline",
      message: numbers.map(([name, number]) => `${name}: ${number}`).join("\n"),
      answers: [
        { label: "Cancel", variant: "secondary" },
        ...numbers.map(([name, value]) => ({
          label: numbers.length > 1 ? `Call ${name.split(" ")[0]}` : "Call",
          value,
        })),
      ],
    });
    if (phone) await openURL(`tel:${dialled(phone)}`).catch(() => showToast("This device cannot make calls"));
  }

  async function offerToAdd() {
    const question = {
      title: "No phone number yet",
      message: "The client's number goes in the Debtor step.",
    };
    if (await confirmAction({ ...question, icon: "call-outline", action: "Add it" }))
      navigation.navigate("Workflow", { step: "debtor" });
  }

  return <Shortcut label="Call" icon="call-outline" onPress={numbers.length ? call : offerToAdd} />;
}
