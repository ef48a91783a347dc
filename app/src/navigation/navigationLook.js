import { DefaultTheme } from "@react-navigation/native";
import { colors } from "../constants/theme";

export const containerLook = {
  theme: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.canvas },
  },
  // Never a client's name, which would stay in the browser's history after sign-out.
  documentTitle: { formatter: (options, route) => `${options?.title ?? route?.name} · Quittance` },
};

// Without flex a stack's screens do not scroll in a browser.
export const stackLook = { headerShown: false, cardStyle: { flex: 1 } };
