import { AccessibilityInfo } from "react-native";

/** Draws attention to a control that takes no typing. */
export const revealControl = (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus");

/** On a phone the keyboard would cover the list, so it waits for a tap. */
export const focusDialogInput = () => {};
