import { messageOf } from '@core/refusal';
import { readName } from '@core/typed';
import { useRef, useState, type ReactElement } from 'react';
import { CancelOrSave } from './CancelOrSave';
import { Field } from './Field';
import { Prompt } from './Prompt';

interface NamePromptProps {
  visible: boolean;
  title: string;
  initialName: string;
  /** Gets the cleaned name. If it fails, the dialog stays open with the text and the reason. */
  onSave: (name: string) => Promise<unknown>;
  onDismiss: () => void;
}

export function NamePrompt(props: NamePromptProps): ReactElement | null {
  return props.visible ? <OpenNamePrompt {...props} /> : null;
}

function OpenNamePrompt({ initialName, onSave, ...frame }: NamePromptProps): ReactElement {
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
