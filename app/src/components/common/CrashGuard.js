import { reloadAppAsync } from "expo";
import { Component } from "react";
import EmptyState from "./EmptyState";

/** Shows a way on when drawing a screen throws, as it does when a new release has replaced that screen's code. */
export default class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title="This screen could not be shown"
        hint="Everything that you saved is safe."
        action={{ label: "Reload", onPress: reloadAppAsync }}
      />
    );
  }
}
