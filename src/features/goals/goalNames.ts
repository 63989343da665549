import type { GoalType } from '@core/goals';

export const GOAL_NAMES: Record<GoalType, string> = {
  distance: 'Distance',
  minutes: 'Minutes',
  walks: 'Walks',
};
