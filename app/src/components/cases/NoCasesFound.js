import { useIsOnline } from "../../hooks/useSynced";
import EmptyState from "../common/EmptyState";
import NotLoaded from "../sync/NotLoaded";
import NoCasesYet from "./NoCasesYet";

export default function NoCasesFound({ state, isFiltered, onClear }) {
  const isOnline = useIsOnline();
  const searchedOffline = isFiltered && !isOnline;
  if (!state.summary && !searchedOffline) return <NotLoaded state={state} what="your cases" />;
  if (!isFiltered) return <NoCasesYet />;
  return (
    <EmptyState
      icon="search-outline"
      title="No cases match"
      hint={
        isOnline
          ? "Try the start of a name, or part of the case number."
          : "While offline, only the cases on this device are searched."
      }
      action={{ label: "Show all cases", variant: "secondary", onPress: onClear }}
    />
  );
}
