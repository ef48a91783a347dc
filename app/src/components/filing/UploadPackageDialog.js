import { useState } from "react";
import { courtCodeFields } from "../../../../rules/filing/courtCodes";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useWorkspace } from "../../hooks/useSession";
import { useWorkflow } from "../../hooks/useWorkflow";
import { fetchUploadPackage } from "../../services/api/filingCalls";
import { waysToShare } from "../../services/files/shareFile";
import FormDialog from "../common/FormDialog";
import Notice from "../common/Notice";
import Field from "../forms/Field";

// Browsers will not share a ZIP, so they download it.
const { handOn, label, icon } = waysToShare.at(-1);

export default function UploadPackageDialog({ onClose }) {
  const workspace = useWorkspace();
  const [workflow] = useState(useWorkflow());
  const { caseRecord, debtor } = workflow;
  const isCompany = caseRecord.debtorKind === "company";
  const { county, state } = debtor.address;
  const form = useFieldForm({
    fields: courtCodeFields,
    context: workflow,
    onSubmit: (codes) => fetchUploadPackage(workspace, caseRecord.id, codes).then(handOn).then(onClose),
  });
  return (
    <FormDialog
      form={form}
      title="Upload package"
      subtitle={isCompany ? "The packet and Creditor.txt" : "A few codes that only the court needs"}
      icon="archive-outline"
      submit={{ label: `${label} package`, icon }}
      onDismiss={onClose}
    >
      <Field form={form} name="officeCode" />
      <Field
        form={form}
        name="countyCode"
        inputMode="numeric"
        {...(county && { hint: `The five-digit FIPS code of ${county}, ${state}.` })}
      />
      <Field form={form} name="spouseCountyCode" inputMode="numeric" />
      <Field form={form} name="presumption" />
      {isCompany ? (
        <Notice text="There is no Debtor.txt for a company. Type its details into CM/ECF." />
      ) : (
        <Notice
          tone="amber"
          icon="lock-closed-outline"
          text="It holds full Social Security numbers. Delete it once you have filed."
        />
      )}
    </FormDialog>
  );
}
