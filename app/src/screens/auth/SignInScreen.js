import { useState } from "react";
import { signInFields } from "../../../../rules/accounts/accountFields";
import ServerDialog from "../../components/auth/ServerDialog";
import WelcomePage from "../../components/auth/WelcomePage";
import ActionButton from "../../components/common/ActionButton";
import Divider from "../../components/common/Divider";
import Notice from "../../components/common/Notice";
import Row from "../../components/common/Row";
import TextLink from "../../components/common/TextLink";
import Field from "../../components/forms/Field";
import SubmitButton from "../../components/forms/SubmitButton";
import { colors } from "../../constants/theme";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useSession } from "../../hooks/useSession";
import { accountCalls } from "../../services/api/accountCalls";
import { Unreachable } from "../../services/api/createApi";
import { canChooseServer } from "../../services/host";
import { confirmAction } from "../../services/questions";
import { beginSession, knowsLogin, setReadOnly, visitorApi } from "../../services/session";
import { signInFlow } from "./signInFlow";

const READ_ONLY_OFFER = {
  title: "You're offline",
  message: "Signing in needs a connection. You can still read the cases that are saved on this device.",
  icon: "cloud-offline-outline",
  tone: "amber",
  action: "View read-only",
};

async function signIn(login) {
  try {
    await beginSession(await accountCalls.signIn(visitorApi(), login), login.password);
  } catch (error) {
    if (!(error instanceof Unreachable && (await knowsLogin(login)))) throw error;
    if (await confirmAction(READ_ONLY_OFFER)) await setReadOnly(true);
  }
}

export default function SignInScreen({ navigation }) {
  const { server, user, notice } = useSession();
  const [isChoosingServer, setChoosingServer] = useState(!server);
  const form = useFieldForm({ fields: signInFields, values: { email: user?.email }, onSubmit: signIn });

  const goTo = (screen) => () => {
    signInFlow.set({ email: form.getValues("email") });
    navigation.navigate(screen);
  };

  return (
    <WelcomePage>
      {notice && <Notice tone="amber" text={notice} />}
      <Field
        form={form}
        name="email"
        required={false}
        placeholder="you@yourfirm.com"
        autoComplete="username"
      />
      <Field form={form} name="password" required={false} autoComplete="current-password" isLast />
      <SubmitButton form={form} label="Sign in" style={{ marginTop: 4 }} />
      <Row apart wrap gap={0} style={{ marginVertical: -6 }}>
        <TextLink label="E-mail me a code" onPress={goTo("CodeSignIn")} />
        <TextLink label="Forgot password?" onPress={goTo("ForgotPassword")} />
      </Row>
      <Divider />
      <ActionButton
        label="Create an account"
        variant="secondary"
        onPress={goTo("CreateAccount")}
        style={{ marginTop: 4 }}
      />
      {canChooseServer && (
        <TextLink
          label={server ? `Server: ${server}` : "Choose your firm's server"}
          icon="server-outline"
          color={colors.muted}
          onPress={() => setChoosingServer(true)}
        />
      )}
      {isChoosingServer && <ServerDialog onDismiss={() => setChoosingServer(false)} />}
    </WelcomePage>
  );
}
