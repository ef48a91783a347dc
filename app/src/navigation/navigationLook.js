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

// In a browser a stack's screens do not scroll without flex, and are laid out twice unless headers float.
export const stackLook = { headerShown: false, headerMode: "float", cardStyle: { flex: 1 } };
