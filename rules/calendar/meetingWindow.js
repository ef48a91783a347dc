import { daysBetween } from "../dates.js";
import { countOf } from "../text.js";

const SOONEST = 21;
const LATEST = { 7: 40, 11: 40, 13: 50 };

/** A caution about a first 341 date outside Rule 2003(a)'s usual window, which may be a slip of the hand. */
export function meetingWindowWarning({ chapter, petitionDate, first341Date }) {
  if (!chapter || !petitionDate || !first341Date || first341Date < petitionDate) return null;
  const days = daysBetween(petitionDate, first341Date);
  if (days >= SOONEST && days <= LATEST[chapter]) return null;
  return (
    `The 341 meeting is ${countOf(days, "day")} after the petition. In Chapter ${chapter} it is usually ` +
    `${SOONEST} to ${LATEST[chapter]}, or up to 60 at a remote site (Rule 2003(a)). Check the court's notice.`
  );
}
