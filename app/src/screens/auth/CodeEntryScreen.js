import { useEffect } from "react";
import { resetFields } from "../../../../rules/accounts/accountFields";
import { limits } from "../../../../rules/limits";
import WelcomePage from "../../components/auth/WelcomePage";
import Notice from "../../components/common/Notice";
import Row from "../../components/common/Row";
import TextLink from "../../components/common/TextLink";
import Field from "../../components/forms/Field";
import SubmitButton from "../../components/forms/SubmitButton";
import { useFieldForm } from "../../hooks/useFieldForm";
import { accountCalls } from "../../services/api/accountCalls";
import { showFailure } from "../../services/questions";
import { beginSession, visitorApi } from "../../services/session";
import { showToast } from "../../services/toast";
import { askForCode, signInFlow } from "./signInFlow";

const codeOnly = { code: resetFields.code };
const codeAndPassword = { ...codeOnly, password: resetFields.password };

export default function CodeEntryScreen({ navigation }) {
  const { purpose, details, delivery, email } = signInFlow.get();
  const isReset = purpose === "reset";
  const form = useFieldForm({
    fields: isReset ? codeAndPassword : codeOnly,
    async onSubmit(typed) {
      const answer = { email, password: details.password, ...typed };
      const session = await (isReset ? accountCalls.resetPassword : accountCalls.verifyCode)(
        visitorApi(),
        answer,
      );
      await beginSession(session, answer.password);
      signInFlow.set({});
    },
  });

  // After a reload there is no request left for a code to answer.
  useEffect(() => {
    if (!purpose) navigation.popTo("SignIn");
  }, [navigation, purpose]);

  const resend = () =>
    askForCode(purpose, details).then(() => showToast("A new code is on its way"), showFailure);

  return (
    <WelcomePage
      title="Enter your code"
      intro={`Look for a six-digit code in an e-mail to ${email}. It works for ${limits.code.minutes} minutes.`}
    >
      {delivery === "terminal" && (
        <Notice
          icon="terminal-outline"
          text="This server sends no mail yet. Look for the code in the terminal where Quittance is running."
        />
      )}
      <Field
        form={form}
        name="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        isLast={!isReset}
        style={{ fontSize: 20, letterSpacing: 6 }}
      />
      {isReset && <Field form={form} name="password" autoComplete="new-password" isLast />}
      <SubmitButton form={form} label={isReset ? "Set password and sign in" : "Confirm"} />
      <Row apart wrap gap={0}>
        <TextLink label="Send a new code" onPress={resend} />
        <TextLink label="Change e-mail" onPress={navigation.goBack} />
      </Row>
    </WelcomePage>
  );
}
