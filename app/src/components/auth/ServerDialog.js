import { invalid } from "../../../../rules/problems";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useSession } from "../../hooks/useSession";
import { chooseServer, visitorApi } from "../../services/session";
import { serverOrigin } from "../../utils/serverAddress";
import FormDialog from "../common/FormDialog";
import Field from "../forms/Field";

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
    <FormDialog
      form={form}
      submit={{ label: "Connect" }}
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
    </FormDialog>
  );
}
