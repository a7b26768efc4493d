import { dayAfter, dayOf, momentOn, type Day, type TimeOfDay } from '../calendar';
import type { StockedContainer } from './container';

/** Android keeps no more pending notifications than this. */
const MOST_REMINDERS = 50;

const later = (day: Day, other: Day | null) => (other !== null && other > day ? other : day);

export const lastRackedOn = ({ markedRackedOn, rackedIntoOn }: StockedContainer): Day | null =>
  markedRackedOn === null ? rackedIntoOn : later(markedRackedOn, rackedIntoOn);

function dueAfter(start: Day | null, container: StockedContainer): Day | null {
  const { rackIntervalDays, archived } = container;
  if (start === null || rackIntervalDays === null || archived) return null;
  return dayAfter(later(start, lastRackedOn(container)), rackIntervalDays);
}

export const nextRackingOn = (container: StockedContainer) =>
  dueAfter(container.filledSince, container);

export function isRackingDue(container: StockedContainer, today: Day) {
  const due = nextRackingOn(container);
  return due !== null && due <= today;
}

/** The in-app banner also counts a container never yet filled, from the day it was added. */
export function isBannerDue(container: StockedContainer, today: Day) {
  const due = dueAfter(container.everFilled ? container.filledSince : container.addedOn, container);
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
      const due = nextRackingOn(container);
      return due === null ? [] : [{ container, at: momentOn(later(firstDay, due), time) }];
    })
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MOST_REMINDERS);
}
