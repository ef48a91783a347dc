import { signUpFields } from "../../../../rules/accounts/accountFields";
import WelcomePage from "../../components/auth/WelcomePage";
import TextLink from "../../components/common/TextLink";
import Field from "../../components/forms/Field";
import SubmitButton from "../../components/forms/SubmitButton";
import { useFieldForm } from "../../hooks/useFieldForm";
import { askForCode, signInFlow } from "./signInFlow";

export default function CreateAccountScreen({ navigation }) {
  const form = useFieldForm({
    fields: signUpFields,
    values: { email: signInFlow.get().email },
    onSubmit: (details) => askForCode("signUp", details).then(() => navigation.navigate("EnterCode")),
  });
  return (
    <WelcomePage title="Create an account">
      <Field form={form} name="displayName" autoComplete="name" />
      <Field form={form} name="email" placeholder="you@yourfirm.com" autoComplete="email" />
      <Field form={form} name="password" autoComplete="new-password" isLast />
      <SubmitButton form={form} label="Continue" />
      <TextLink label="Back to sign in" onPress={() => navigation.popTo("SignIn")} />
    </WelcomePage>
  );
}
