import { useState } from "react";
import { calendarDateOf } from "../../../../rules/dates";
import MonthView from "../../components/calendar/MonthView";
import RemindersBanner from "../../components/calendar/RemindersBanner";
import UpcomingList from "../../components/calendar/UpcomingList";
import FilterTabs from "../../components/common/FilterTabs";
import FloatingButton from "../../components/common/FloatingButton";
import OneOf from "../../components/common/OneOf";
import Page from "../../components/common/Page";
import TopBar from "../../components/common/TopBar";
import { useOnceIdle } from "../../hooks/useOnceIdle";
import { useWorkspace } from "../../hooks/useSession";
import { useShownParam } from "../../hooks/useShownParam";
import { useSteady } from "../../hooks/useSteady";
import { leadingToNewEvent } from "../../navigation/eventMoves";

const views = [
  { value: "month", label: "Month" },
  { value: "upcoming", label: "Upcoming" },
];
const viewNames = views.map(({ value }) => value);

export default function CalendarScreen() {
  const { readOnly } = useWorkspace();
  const [day, setDay] = useState(calendarDateOf);
  const [wanted, show] = useShownParam("view");
  const isList = wanted === "upcoming";
  const shown = isList ? "upcoming" : "month";

  function showToday() {
    setDay(calendarDateOf());
    show("month");
  }

  const today = useSteady({ label: "Today", icon: "today-outline", onPress: showToday });

  return (
    <Page
      scrolls={false}
      bar={<TopBar title="Calendar" action={today} />}
      floating={
        !readOnly && (
          <FloatingButton label="New event" {...leadingToNewEvent(isList ? undefined : { date: day })} />
        )
      }
    >
      <RemindersBanner />
      <FilterTabs label="Calendar view" options={views} value={shown} onChange={show} />
      <OneOf fills shown={shown} ahead={useOnceIdle(viewNames) ?? []}>
        {(view) => (view === "upcoming" ? <UpcomingList /> : <MonthView day={day} onChoose={setDay} />)}
      </OneOf>
    </Page>
  );
}
