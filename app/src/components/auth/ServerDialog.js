import { invalid } from "../../../../rules/problems";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useSession } from "../../hooks/useSession";
import { chooseServer, visitorApi } from "../../services/session";
import { serverOrigin } from "../../utils/serverAddress";
import ActionButton from "../common/ActionButton";
import Dialog from "../common/Dialog";
import Field from "../forms/Field";
import SubmitButton from "../forms/SubmitButton";

const fields = { address: { kind: "text", label: "Server address", max: 300, required: true } };

export default function ServerDialog({ onDismiss }) {
  const form = useFieldForm({
    fields,
    values: { address: useSession().server },
    async onSubmit({ address }) {
      const server = serverOrigin(address);
      if (!server) throw invalid({ address: "Enter an address such as cases.yourfirm.com." });
      await visitorApi(server)
        .send({ path: "/health" })
        .catch(() => {
          throw invalid({ address: "No Quittance server answers at that address." });
        });
      await chooseServer(server);
      onDismiss();
    },
  });

  return (
    <Dialog
      title="Your firm's server"
      subtitle="The address that you open in a browser."
      icon="server-outline"
      onDismiss={onDismiss}
    >
      <Field
        form={form}
        name="address"
        placeholder="cases.yourfirm.com"
        inputMode="url"
        autoCapitalize="none"
        isLast
      />
      <SubmitButton form={form} label="Connect" />
      <ActionButton label="Cancel" variant="secondary" onPress={onDismiss} />
    </Dialog>
  );
}
