import { useState } from "react";
import { countOf } from "../../../../rules/text";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useReadState } from "../../hooks/useRead";
import { useWorkspace } from "../../hooks/useSession";
import { fileCase } from "../../services/api/filingCalls";
import { packetLibraryRead } from "../../sync/reads/packetReads";
import Divider from "../common/Divider";
import FormDialog from "../common/FormDialog";
import Notice from "../common/Notice";
import Field from "../forms/Field";
import FactLines, { captionFacts } from "./FactLines";

const fields = {
  isSigned: {
    kind: "flag",
    label: "I have reviewed this packet. It is complete and signed.",
    initial: false,
    refusal: (isSigned) => !isSigned && "Confirm this before filing.",
  },
};

export default function ConfirmFilingDialog({ latest, onClose }) {
  const workspace = useWorkspace();
  const caseRecord = useOpenCase();
  const blanks = useReadState(packetLibraryRead).summary?.blanks;
  const lacksForm121 =
    caseRecord.debtorKind !== "company" && blanks?.every(({ formId }) => formId !== "b121");
  // What is confirmed is the packet as it was when this opened, whatever a colleague generates meanwhile.
  const [{ document, packet, key }] = useState(() => ({ ...latest, key: workspace.newId() }));
  const form = useFieldForm({
    fields,
    onSubmit: () => fileCase(workspace, caseRecord.id, document.id, key).then(onClose),
  });
  return (
    <FormDialog
      form={form}
      title="File this case?"
      subtitle="It opens a bankruptcy case, and cannot be undone."
      icon="paper-plane-outline"
      submit={{ label: "File now" }}
      onDismiss={onClose}
    >
      <FactLines
        facts={{
          ...captionFacts(caseRecord),
          Packet: `${document.name}, ${countOf(document.pageCount, "page")}`,
        }}
      />
      <Divider />
      {packet.toComplete.length > 0 && (
        <Notice
          tone="amber"
          text="This packet still lists parts to complete. It is filed exactly as it is."
        />
      )}
      {lacksForm121 && (
        <Notice
          tone="amber"
          text="Form 121 will not go with it, as your firm has not added its blank. Submit it yourself."
        />
      )}
      <Field form={form} name="isSigned" />
    </FormDialog>
  );
}
