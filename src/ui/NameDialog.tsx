import { messageOf } from '@core/refusal';
import { readName } from '@core/typed';
import { useRef, useState, type ReactElement } from 'react';
import { CancelOrSave } from './CancelOrSave';
import { Field } from './Field';
import { Prompt } from './Prompt';

interface NameDialogProps {
  visible: boolean;
  title: string;
  initialName: string;
  /** Gets the cleaned name. If it fails, the dialog stays open with the text and the reason. */
  onSave: (name: string) => Promise<unknown>;
  onDismiss: () => void;
}

export function NameDialog(props: NameDialogProps): ReactElement | null {
  return props.visible ? <OpenNameDialog {...props} /> : null;
}

function OpenNameDialog({ initialName, onSave, ...frame }: NameDialogProps): ReactElement {
  const [text, setText] = useState(initialName);
  const [problem, setProblem] = useState<string>();
  const saving = useRef(false);

  async function save(): Promise<void> {
    const name = readName(text);
    setProblem(name.problem);
    if (name.value === undefined || saving.current) return;
    saving.current = true;
    try {
      await onSave(name.value);
      frame.onDismiss();
    } catch (error) {
      setProblem(messageOf(error));
      saving.current = false;
    }
  }

  const actions = <CancelOrSave onCancel={frame.onDismiss} onSave={save} />;
  return (
    <Prompt {...frame} dismissable={text === initialName} actions={actions}>
      <Field
        label="Name"
        defaultValue={initialName}
        problem={problem}
        onChangeText={setText}
        onSubmitEditing={save}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </Prompt>
  );
}
