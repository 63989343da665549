import type { SQLiteDatabase } from 'expo-sqlite';
import type { WeekTotals } from '@core/goals';
import type { Goal } from '@core/model';
import type { Week } from '@core/weeks';

export async function listActiveGoals(db: SQLiteDatabase): Promise<Goal[]> {
  const rows = await db.getAllAsync<Omit<Goal, 'active'>>(
    'SELECT id, type, target, created_at AS createdAt FROM goals WHERE active ORDER BY type',
  );
  return rows.map((row) => ({ ...row, active: true }));
}

/** Adds the goal, or gives its target to the active goal of the same type. */
export async function putActiveGoal(db: SQLiteDatabase, goal: Omit<Goal, 'active'>): Promise<void> {
  await db.runAsync(
    `INSERT INTO goals (id, type, target, active, created_at) VALUES (?, ?, ?, 1, ?)
     ON CONFLICT (type) WHERE active DO UPDATE SET target = excluded.target`,
    goal.id,
    goal.type,
    goal.target,
    goal.createdAt,
  );
}

export async function deleteGoal(db: SQLiteDatabase, id: string): Promise<void> {
  await db.runAsync('DELETE FROM goals WHERE id = ?', id);
}

export async function readWeekTotals(db: SQLiteDatabase, week: Week): Promise<WeekTotals> {
  const totals = await db.getFirstAsync<WeekTotals>(
    `SELECT total(distance_m) AS distance, total(moving_time_s) / 60 AS minutes, count(*) AS walks
     FROM walks WHERE state = 'saved' AND started_at >= ? AND started_at < ?`,
    week.start.toISOString(),
    week.end.toISOString(),
  );
  // An aggregate without GROUP BY always gives one row.
  return totals!;
}
