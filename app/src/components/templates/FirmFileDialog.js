import { useNavigation } from "@react-navigation/native";
import { firmFileFields } from "../../../../rules/packets/firmFiles";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useFirmCall } from "../../hooks/useFirmCall";
import { useIsOnline } from "../../hooks/useSynced";
import { showToast } from "../../services/toast";
import { firmFileRead, packetLibraryRead } from "../../sync/reads/packetReads";
import FormDialog from "../common/FormDialog";
import Field from "../forms/Field";
import DeleteFromLibrary from "./DeleteFromLibrary";

export default function FirmFileDialog({ file, onDismiss }) {
  const navigation = useNavigation();
  const read = firmFileRead(file.id);
  const call = useFirmCall(read, packetLibraryRead);
  const form = useFieldForm({
    fields: firmFileFields,
    values: file,
    async onSubmit({ name }) {
      await call("PUT", read.path, { version: file.version, name });
      showToast("Saved");
      onDismiss();
    },
  });
  const submit = { label: "Save changes", disabled: !useIsOnline() };
  return (
    <FormDialog
      form={form}
      title="Edit this PDF"
      icon="document-outline"
      submit={submit}
      onDismiss={onDismiss}
    >
      <Field form={form} name="name" hint="It is also the bookmark in a packet." isLast />
      <DeleteFromLibrary
        noun="PDF"
        path={read.path}
        version={file.version}
        onAsk={onDismiss}
        onDeleted={() => navigation.popTo("PacketTemplates")}
      />
    </FormDialog>
  );
}
