import { View } from "react-native";
import { useCreditRequest } from "../../hooks/useCreditRequest";
import { useIsOnline } from "../../hooks/useSynced";
import ActionButton from "../common/ActionButton";
import Notice from "../common/Notice";
import TextLink from "../common/TextLink";
import Field from "../forms/Field";
import FormFailure from "../forms/FormFailure";
import SubmitButton from "../forms/SubmitButton";
import ConnectionNote from "../sync/ConnectionNote";

export default function RequestForm({ onDone, onOpenDebtor }) {
  const { form, upload, isUploading, gaps, unconnected } = useCreditRequest(onDone);
  const isOnline = useIsOnline();
  return (
    <>
      {unconnected && <Notice text={unconnected} />}
      {!unconnected && gaps.length > 0 && (
        <Notice tone="amber" title="The bureau still needs" text={gaps.join("\n")}>
          <TextLink
            label="Open the Debtor step"
            onPress={onOpenDebtor}
            style={{ alignSelf: "flex-start", marginVertical: -8 }}
          />
        </Notice>
      )}
      <View>
        {Object.keys(form.fields).map((name) => (
          <Field key={name} form={form} name={name} />
        ))}
      </View>
      <ConnectionNote what="A credit report" />
      {unconnected ? (
        <FormFailure form={form} />
      ) : (
        <SubmitButton
          form={form}
          label="Request report"
          icon="cloud-download-outline"
          disabled={!isOnline || isUploading}
          {...(isUploading && { busy: false })}
        />
      )}
      <ActionButton
        label="Upload XML file"
        icon="document-attach-outline"
        variant={unconnected ? "primary" : "secondary"}
        busy={isUploading}
        disabled={!isOnline}
        onPress={upload}
      />
    </>
  );
}
