import { useIsOnline } from "../../hooks/useSynced";
import EmptyState from "../common/EmptyState";
import Skeleton from "../common/Skeleton";

/** Stands in for data that is not on the device: loading, failed or offline. `state` comes from useRead. */
export default function NotLoaded({ state: { error, retry }, what, cards }) {
  const isOnline = useIsOnline();
  const action = { label: "Try again", variant: "secondary", onPress: retry };
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="amber"
        title="Not on this device yet"
        hint={`You need a connection to load ${what}.`}
        action={action}
      />
    );
  }
  if (error)
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title={`Could not load ${what}`}
        hint={error.message}
        action={action}
      />
    );
  return <Skeleton cards={cards} />;
}
