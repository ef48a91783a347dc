import { codeRequestFields } from "../../../../rules/accounts/accountFields";
import WelcomePage from "../../components/auth/WelcomePage";
import TextLink from "../../components/common/TextLink";
import Field from "../../components/forms/Field";
import SubmitButton from "../../components/forms/SubmitButton";
import { useFieldForm } from "../../hooks/useFieldForm";
import { askForCode, signInFlow } from "./signInFlow";

const uses = {
  CodeSignIn: {
    purpose: "signIn",
    title: "Sign in with a code",
    intro: "We will e-mail you a six-digit code to use in place of your password.",
  },
  ForgotPassword: {
    purpose: "reset",
    title: "Reset your password",
    intro: "We will e-mail you a six-digit code. Then you choose a new password.",
  },
};

export default function AskForCodeScreen({ navigation, route }) {
  const { purpose, title, intro } = uses[route.name];
  const form = useFieldForm({
    fields: codeRequestFields,
    values: { email: signInFlow.get().email },
    onSubmit: (details) => askForCode(purpose, details).then(() => navigation.navigate("EnterCode")),
  });
  return (
    <WelcomePage title={title} intro={intro}>
      <Field form={form} name="email" placeholder="you@yourfirm.com" autoComplete="email" isLast />
      <SubmitButton form={form} label="Send the code" />
      <TextLink label="Back to sign in" onPress={() => navigation.popTo("SignIn")} />
    </WelcomePage>
  );
}
