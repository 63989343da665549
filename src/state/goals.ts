import type { GoalType, WeekTotals } from '@core/goals';
import type { Goal } from '@core/model';
import type { Week } from '@core/weeks';
import { withDatabase } from '@data/database';
import { deleteGoal, listActiveGoals, putActiveGoal, readWeekTotals } from '@data/goals';
import type { UseQueryResult } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { changed, useStored } from './stored';

export function useGoals(week: Week): UseQueryResult<{ goals: Goal[]; totals: WeekTotals }> {
  return useStored(['goals', 'walks'], ['goals', week], () =>
    withDatabase(async (db) => ({
      goals: await listActiveGoals(db),
      totals: await readWeekTotals(db, week),
    })),
  );
}

/** There is one active goal of each type, so this adds it or changes its target. */
export async function setGoal(type: GoalType, target: number): Promise<void> {
  const goal = { id: nanoid(), type, target, createdAt: new Date().toISOString() };
  await withDatabase((db) => putActiveGoal(db, goal));
  changed('goals');
}

export async function removeGoal(id: string): Promise<void> {
  await withDatabase((db) => deleteGoal(db, id));
  changed('goals');
}
