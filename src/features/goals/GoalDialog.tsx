import { goalTargetText, goalUnit, readGoalTarget, type GoalType } from '@core/goals';
import type { Goal } from '@core/model';
import { messageOf } from '@core/refusal';
import { setGoal } from '@state/goals';
import { useSettings } from '@state/settings';
import { CancelOrSave } from '@ui/CancelOrSave';
import { Choice } from '@ui/Choice';
import { Field } from '@ui/Field';
import { Prompt } from '@ui/Prompt';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { GOAL_NAMES } from './goalNames';

interface GoalDialogProps {
  /** The goal to change, or else the types that have no goal yet. */
  subject: Goal | GoalType[];
  onDismiss: () => void;
}

export function GoalDialog({ subject, onDismiss }: GoalDialogProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  const isNew = Array.isArray(subject);
  const initialText = isNew ? '' : goalTargetText(subject, units);
  const [type, setType] = useState(isNew ? subject[0]! : subject.type);
  const [text, setText] = useState(initialText);
  const [problem, setProblem] = useState<string>();

  function save(): void {
    const target = readGoalTarget(type, text, units);
    setProblem(target.problem);
    if (target.value === undefined) return;
    setGoal(type, target.value).then(onDismiss, (error) => setProblem(messageOf(error)));
  }

  const actions = <CancelOrSave onCancel={onDismiss} onSave={save} />;
  return (
    <Prompt
      visible
      title={isNew ? 'New weekly goal' : 'Edit goal'}
      dismissable={text === initialText}
      onDismiss={onDismiss}
      actions={actions}
    >
      {isNew && (
        <Choice
          label="Type"
          value={type}
          options={subject.map((value) => ({ value, label: GOAL_NAMES[value] }))}
          onChange={(chosen) => {
            setType(chosen);
            setProblem(undefined);
          }}
        />
      )}
      <Field
        label={`Target (${goalUnit(type, units)} a week)`}
        defaultValue={initialText}
        problem={problem}
        inputMode={type === 'distance' ? 'decimal' : 'numeric'}
        onChangeText={setText}
        onSubmitEditing={save}
        returnKeyType="done"
        autoFocus={!isNew}
        selectTextOnFocus
      />
      {type === 'minutes' && <Text variant="bodyMedium">Only moving time counts.</Text>}
    </Prompt>
  );
}
