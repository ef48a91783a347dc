import { useAgendaSpan, useEventsAhead } from "./useEvents";

const SHOWN = 10;

/** The firm's next ten events, as the `next` one and the `later` ones, and the state of their read. */
export function useHomeAgenda() {
  const events = useEventsAhead();
  const state = useAgendaSpan(() => SHOWN);
  return { next: events[0], later: events.slice(1, SHOWN), state };
}
