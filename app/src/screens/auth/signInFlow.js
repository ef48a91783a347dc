import { accountCalls } from "../../services/api/accountCalls";
import { visitorApi } from "../../services/session";
import { createStore } from "../../utils/store";

/** What one sign-in screen hands to the next. It stays in memory: route parameters would show in the address. */
export const signInFlow = createStore({});

const codeRequests = {
  signUp: accountCalls.signUp,
  signIn: accountCalls.requestSignInCode,
  reset: accountCalls.requestResetCode,
};

export async function askForCode(purpose, details) {
  const { delivery } = await codeRequests[purpose](visitorApi(), details);
  signInFlow.set({ purpose, details, delivery, email: details.email });
}
