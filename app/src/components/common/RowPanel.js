import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import Divider from "./Divider";
import Panel from "./Panel";
import TopFirst from "./TopFirst";

/** A card of rows with a line between each two. With no rows there is no card. */
export default function RowPanel({ children }) {
  const rows = Children.toArray(children);
  if (!rows.length) return null;
  return (
    <Panel style={styles.panel}>
      <TopFirst first={4}>
        {rows.map((row, place) => (
          <Fragment key={row.key}>
            {place > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </TopFirst>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 2, gap: 0 },
});
