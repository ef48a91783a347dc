import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { SessionContext } from "../hooks/useSession";
import ChooseFirmScreen from "../screens/auth/ChooseFirmScreen";
import { keepAppOffline } from "../services/host";
import { questionStore, showFailure } from "../services/questions";
import { restoreSession, sessionStore } from "../services/session";
import { useStore } from "../utils/store";
import FirmNavigator from "./FirmNavigator";
import WelcomeNavigator from "./WelcomeNavigator";

const NO_STORAGE = new Error(
  "Quittance cannot use this device's storage. Allow it to store data, then open it again.",
);

function screensFor({ isRestored, user, token, workspace }) {
  if (!isRestored) return null;
  if (workspace) return <FirmNavigator key={`${user.id} ${token}`} />;
  return token ? <ChooseFirmScreen /> : <WelcomeNavigator />;
}

export default function RootNavigator() {
  const session = useStore(sessionStore);

  useEffect(() => {
    restoreSession().catch(() => showFailure(NO_STORAGE));
    keepAppOffline();
  }, []);

  // An open question can name clients, so it goes with the session that asked it.
  const { workspace } = session;
  useEffect(() => workspace && (() => questionStore.get()?.answer()), [workspace]);

  return (
    <SessionContext value={session}>
      <StatusBar style="light" />
      {screensFor(session)}
    </SessionContext>
  );
}
