import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { confirmAction } from "../services/questions";

/** Asks before a screen with unsaved typing is left. */
export function useLeaveGuard({ hasUnsaved, onDiscard }) {
  const navigation = useNavigation();

  const onLeave = useEffectEvent(async (event) => {
    if (!hasUnsaved()) return;
    event.preventDefault();
    const discards = await confirmAction({
      title: "Discard your changes?",
      message: "What you typed here has not been saved.",
      cancel: "Keep editing",
      action: "Discard",
      destructive: true,
    });
    if (!discards) return;
    onDiscard();
    navigation.dispatch(event.data.action);
  });

  useEffect(() => navigation.addListener("beforeRemove", (event) => onLeave(event)), [navigation]);
}
