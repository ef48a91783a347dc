import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { colors, shadows, sizes } from "../../constants/theme";
import { toastStore } from "../../services/toast";
import { useStore } from "../../utils/store";
import { Box } from "./primitives";
import Words from "./Words";

const SHOWN_FOR = 2200;

export default function ToastHost() {
  const toast = useStore(toastStore);

  useEffect(() => {
    const timer = toast && setTimeout(() => toastStore.set(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Box role="status" style={styles.host}>
      {toast && (
        <Box style={styles.toast}>
          <Words size="small" weight="semibold" color={colors.surface}>
            {toast.message}
          </Words>
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: sizes.page,
    right: sizes.page,
    bottom: 150,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    paddingHorizontal: 20,
    paddingVertical: 10,
    borderRadius: 20,
    backgroundColor: colors.ink,
    boxShadow: shadows.raised,
  },
});
