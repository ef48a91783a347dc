import AskForCodeScreen from "../screens/auth/AskForCodeScreen";
import CodeEntryScreen from "../screens/auth/CodeEntryScreen";
import CreateAccountScreen from "../screens/auth/CreateAccountScreen";
import SignInScreen from "../screens/auth/SignInScreen";

export const welcomeScreens = [
  { name: "SignIn", title: "Sign in", path: "sign-in", component: SignInScreen },
  {
    name: "CreateAccount",
    title: "Create an account",
    path: "create-account",
    component: CreateAccountScreen,
  },
  { name: "CodeSignIn", title: "Sign in with a code", path: "sign-in/code", component: AskForCodeScreen },
  {
    name: "ForgotPassword",
    title: "Reset your password",
    path: "forgot-password",
    component: AskForCodeScreen,
  },
  { name: "EnterCode", title: "Enter your code", path: "enter-code", component: CodeEntryScreen },
];
