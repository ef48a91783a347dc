import { Component } from "react";
import EmptyState from "./EmptyState";

/** Shows a way on, in place of a blank page, when drawing a screen throws. */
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
        action={{ label: "Try again", onPress: () => this.setState({ hasCrashed: false }) }}
      />
    );
  }
}
