import { memo, useState } from "react";
import { formatCount } from "../../../../rules/text";
import RowPanel from "../common/RowPanel";
import TextLink from "../common/TextLink";
import EventRow from "./EventRow";

const MORE_AT_ONCE = 50;

/** A card of the `first` few events, which opens to the rest. Other props go to each EventRow. */
export default memo(function EventRows({ events, first = 10, ...row }) {
  const [count, setCount] = useState(first);
  return (
    <RowPanel>
      {events.slice(0, count).map((event) => (
        <EventRow key={event.id || event.rule} event={event} {...row} />
      ))}
      {events.length > count && (
        <TextLink
          label={`Show more (${formatCount(events.length - count)})`}
          onPress={() => setCount(count + MORE_AT_ONCE)}
        />
      )}
    </RowPanel>
  );
});
