import { isOver } from "../../../rules/calendar/agenda";

export const eventLooks = {
  court: { label: "Court", icon: "business-outline", tone: "violet" },
  deadline: { label: "Deadline", icon: "flag-outline", tone: "red" },
  meeting: { label: "Meeting", icon: "people-outline", tone: "blue" },
};

/** Its type's tone, or grey for a past court date and for anything settled. */
export const toneOfEvent = (event, now) =>
  event.outcome !== "open" || (event.type === "court" && isOver(event, now))
    ? "grey"
    : eventLooks[event.type].tone;
