import { misfitsOf } from "../../../../rules/packets/packetTemplates";
import { inSentence, listInWords } from "../../../../rules/text";
import { useOpenCase } from "../../hooks/useOpenCase";
import Notice from "../common/Notice";
import SelectField from "../forms/SelectField";

/** `choices` come from usePacketChoices. */
export default function PacketChoices({ choices: { templates, template, attorneys, attorney, pick } }) {
  const misfits = misfitsOf(template, useOpenCase()).map(inSentence);
  return (
    <>
      <SelectField
        label="Template"
        hint={template.note}
        options={templates.map(({ id, name, builtIn }) => ({
          value: id,
          label: builtIn ? `${name} (built-in)` : name,
        }))}
        value={template.id}
        onChange={(templateId) => pick({ templateId })}
      />
      {misfits.length > 0 && (
        <Notice tone="amber" text={`This template is meant for another ${listInWords(misfits)}.`} />
      )}
      {attorneys.length > 1 && (
        <SelectField
          label="Signing attorney"
          options={attorneys.map(({ id, name }) => ({ value: id, label: name }))}
          value={attorney?.id}
          onChange={(attorneyId) => pick({ attorneyId })}
        />
      )}
    </>
  );
}
