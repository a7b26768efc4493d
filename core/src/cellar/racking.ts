import { dayAfter, dayOf, momentOn, type Day, type TimeOfDay } from '../calendar';
import type { StockedContainer } from './container';

/** Android keeps no more pending notifications than this. */
const MOST_REMINDERS = 50;

const later = (day: Day, other: Day | null) => (other !== null && other > day ? other : day);

/** A day still to come was set by a wrong clock, and must not put a reminder off. */
const unlessFuture = (day: Day | null, today: Day) => (day !== null && day <= today ? day : null);

export function lastRackedOn(
  { markedRackedOn, rackedIntoOn }: StockedContainer,
  today: Day,
): Day | null {
  const [marked, rackedInto] = [
    unlessFuture(markedRackedOn, today),
    unlessFuture(rackedIntoOn, today),
  ];
  return marked === null ? rackedInto : later(marked, rackedInto);
}

function dueAfter(start: Day | null, container: StockedContainer, today: Day): Day | null {
  const { rackIntervalDays, archived, addedOn } = container;
  if (start === null || rackIntervalDays === null || archived) return null;
  const racked = lastRackedOn(container, today);
  const from = unlessFuture(start, today) ?? racked ?? unlessFuture(addedOn, today);
  return from === null ? today : dayAfter(later(from, racked), rackIntervalDays);
}

export const nextRackingOn = (container: StockedContainer, today: Day) =>
  dueAfter(container.filledSince, container, today);

export function isRackingDue(container: StockedContainer, today: Day) {
  const due = nextRackingOn(container, today);
  return due !== null && due <= today;
}

/** The in-app banner also counts a container never yet filled, from the day it was added. */
export function isBannerDue(container: StockedContainer, today: Day) {
  const due = dueAfter(
    container.everFilled ? container.filledSince : container.addedOn,
    container,
    today,
  );
  return due !== null && due <= today;
}

interface Reminder {
  container: StockedContainer;
  at: Date;
}

/** The soonest reminders. One whose moment has passed goes to the next reminder hour. */
export function plannedReminders(
  containers: StockedContainer[],
  time: TimeOfDay,
  now: Date,
): Reminder[] {
  const today = dayOf(now);
  const firstDay = momentOn(today, time) > now ? today : dayAfter(today, 1);
  return containers
    .flatMap((container) => {
      const due = nextRackingOn(container, today);
      return due === null ? [] : [{ container, at: momentOn(later(firstDay, due), time) }];
    })
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MOST_REMINDERS);
}
