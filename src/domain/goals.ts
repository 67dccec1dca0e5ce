import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

import type { Library } from './library';
import type { Goal } from './records';

export interface GoalProgress {
  doneCount: number;
  /** From 0 to 1. */
  fraction: number;
  state: 'active' | 'reached' | 'missed';
  /** 0 on the day of the deadline. */
  daysLeft: number;
}

/** The last instant of the deadline day in the device's time zone. */
export function getGoalEnd({ deadline }: Pick<Goal, 'deadline'>): Date {
  return endOfDay(parseISO(deadline));
}

export function getGoalProgress(
  items: Library['items'],
  goal: Goal,
  now = new Date(),
): GoalProgress {
  const startTime = Date.parse(goal.createdAt);
  const endTime = getGoalEnd(goal).getTime();
  let doneCount = 0;
  for (const { status, doneAt, category } of items.values()) {
    if (status !== 'done' || doneAt === null || (goal.category ?? category) !== category) continue;
    const doneTime = Date.parse(doneAt);
    if (doneTime >= startTime && doneTime <= endTime) doneCount += 1;
  }
  const daysLeft = differenceInCalendarDays(endTime, now);
  const unreachedState = daysLeft < 0 ? 'missed' : 'active';
  return {
    doneCount,
    daysLeft,
    fraction: Math.min(1, doneCount / goal.target),
    state: doneCount >= goal.target ? 'reached' : unreachedState,
  };
}

/** Running goals first, the nearest deadline on top; then ended goals, the latest on top. */
export function sortGoals(goals: Library['goals'], now = new Date()): Goal[] {
  const byDeadline = [...goals.values()].sort(
    (first, second) => Date.parse(first.deadline) - Date.parse(second.deadline),
  );
  const hasEnded = (goal: Goal) => getGoalEnd(goal) < now;
  return [
    ...byDeadline.filter((goal) => !hasEnded(goal)),
    ...byDeadline.filter(hasEnded).reverse(),
  ];
}
