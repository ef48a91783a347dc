import { StyleSheet } from "react-native";
import { monthOf } from "../../../../rules/dates";
import { eventLooks } from "../../constants/eventLooks";
import { colors } from "../../constants/theme";
import IconButton from "../common/IconButton";
import OneOf from "../common/OneOf";
import Panel from "../common/Panel";
import Pill from "../common/Pill";
import Row from "../common/Row";
import Words from "../common/Words";
import MonthDays from "./MonthDays";

const legend = Object.values(eventLooks).map((look) => <Pill key={look.label} {...look} />);

/** The month of the chosen `day`, between the arrows that turn it. `dayIn(month)` is the day that a turn chooses. */
export default function MonthGrid({ day, around: [previous, shown, next], ahead, dayIn, onChoose }) {
  const turningTo = (month) => ({ color: colors.brand, onPress: () => onChoose(dayIn(month)) });

  return (
    <Panel style={styles.panel}>
      <Row apart>
        <IconButton label="Previous month" icon="chevron-back" {...turningTo(previous)} />
        <Words role="heading" aria-level={2} aria-live="polite" weight="bold">
          {`${monthOf(day)} ${day.slice(0, 4)}`}
        </Words>
        <IconButton label="Next month" icon="chevron-forward" {...turningTo(next)} />
      </Row>
      <OneOf shown={shown} ahead={ahead}>
        {(month) => <MonthDays day={dayIn(month)} onChoose={onChoose} />}
      </OneOf>
      <Row wrap gap={8} style={styles.legend}>
        {legend}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 6, paddingTop: 4, gap: 0 },
  legend: { justifyContent: "center", marginTop: 4 },
});
