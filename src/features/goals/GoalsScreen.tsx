import { GOAL_TYPES, type GoalType } from '@core/goals';
import type { Goal } from '@core/model';
import { weekOf } from '@core/weeks';
import { removeGoal, useGoals } from '@state/goals';
import { attempt } from '@state/notices';
import { useSettings } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { ConfirmDialog } from '@ui/ConfirmDialog';
import { EmptyState } from '@ui/EmptyState';
import { ListHeading } from '@ui/ListRow';
import { Loaded } from '@ui/Loaded';
import { Page } from '@ui/Page';
import { GUTTER } from '@ui/theme';
import { useNow } from '@ui/useNow';
import { format } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GoalDialog } from './GoalDialog';
import { GOAL_NAMES } from './goalNames';
import { GoalRow } from './GoalRow';

const day = (date: Date | number): string => format(date, 'EEE, MMM d');

export function GoalsScreen(): ReactElement {
  const units = useSettings((settings) => settings.units);
  const weekStart = useSettings((settings) => settings.weekStart);
  const week = weekOf(useNow(), weekStart);
  const query = useGoals(week);
  const [editing, setEditing] = useState<Goal | GoalType[]>();
  const [deleting, setDeleting] = useState<Goal>();

  const unset = GOAL_TYPES.filter((type) => !query.data?.goals.some((goal) => goal.type === type));
  const addButton = unset.length > 0 && (
    <ActionButton icon="plus" style={styles.add} onPress={() => setEditing(unset)}>
      Add a goal
    </ActionButton>
  );
  return (
    <Page tab title="Goals">
      <Loaded query={query}>
        {({ goals, totals }) =>
          goals.length === 0 ? (
            <EmptyState
              icon="bullseye-arrow"
              title="No weekly goal yet"
              text="Aim for a distance, minutes or a number of walks. Every walk you save counts."
            >
              {addButton}
            </EmptyState>
          ) : (
            <>
              <ListHeading
                title="This week"
                note={`${day(week.start)} to ${day(week.end.getTime() - 1)}`}
              />
              {goals.map((goal) => (
                <GoalRow
                  key={goal.id}
                  {...{ goal, totals, units }}
                  onEdit={() => setEditing(goal)}
                  onDelete={() => setDeleting(goal)}
                />
              ))}
              {addButton}
            </>
          )
        }
      </Loaded>
      {editing && <GoalDialog subject={editing} onDismiss={() => setEditing(undefined)} />}
      {deleting && (
        <ConfirmDialog
          visible
          destructive
          title={`Delete the ${GOAL_NAMES[deleting.type].toLowerCase()} goal?`}
          text="Your walks stay in History."
          confirmLabel="Delete"
          onConfirm={() => void attempt(() => removeGoal(deleting.id))}
          onDismiss={() => setDeleting(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ add: { margin: GUTTER } });
