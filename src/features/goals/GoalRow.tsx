import { goalAmountText, goalProgress, type WeekTotals } from '@core/goals';
import type { Goal, Units } from '@core/model';
import { GlyphButton } from '@ui/GlyphButton';
import { GUTTER, usePalette } from '@ui/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { GOAL_NAMES } from './goalNames';
import { GoalRing } from './GoalRing';

interface GoalRowProps {
  goal: Goal;
  totals: WeekTotals;
  units: Units;
  onEdit: () => void;
  onDelete: () => void;
}

export function GoalRow({ goal, totals, units, onEdit, onDelete }: GoalRowProps): ReactElement {
  const { green, softInk } = usePalette();
  const progress = goalProgress(goal, totals, units);
  const name = GOAL_NAMES[goal.type];
  const target = goalAmountText(goal.type, progress.target, units);
  const status = progress.complete
    ? 'Complete'
    : `${goalAmountText(goal.type, progress.left, units)} to go`;
  return (
    <View style={styles.row}>
      <GoalRing progress={progress} label={`${progress.done} of ${target}`} />
      <View style={styles.words}>
        <Text variant="titleMedium">{target} a week</Text>
        <View style={styles.line}>
          {progress.complete && <Icon source="check-circle" size={18} color={green} />}
          <Text
            variant="bodyMedium"
            style={[styles.words, { color: progress.complete ? green : softInk }]}
          >
            {status}
          </Text>
        </View>
        <View style={styles.actions}>
          <GlyphButton icon="pencil-outline" label={`Edit goal: ${name}`} onPress={onEdit} />
          <GlyphButton icon="trash-can-outline" label={`Delete goal: ${name}`} onPress={onDelete} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  actions: { flexDirection: 'row', marginLeft: -12 },
});
