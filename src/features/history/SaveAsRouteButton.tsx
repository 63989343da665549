import { keepAsRoute, suggestRouteName } from '@state/history';
import { attempt, notify } from '@state/notices';
import { ActionButton } from '@ui/ActionButton';
import { NamePrompt } from '@ui/NamePrompt';
import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export function SaveAsRouteButton(props: {
  walkId: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { walkId, style } = props;
  const [suggestion, suggest] = useState<string>();

  async function save(name: string): Promise<void> {
    await keepAsRoute(walkId, name);
    notify(`“${name}” is with your routes, on the Walk tab.`);
  }

  return (
    <>
      <ActionButton
        mode="outlined"
        icon="map-marker-path"
        style={style}
        onPress={() => void attempt(() => suggestRouteName(walkId)).then(suggest)}
      >
        Save as route
      </ActionButton>
      <NamePrompt
        visible={suggestion !== undefined}
        title="Save as route"
        initialName={suggestion ?? ''}
        onSave={save}
        onDismiss={() => suggest(undefined)}
      />
    </>
  );
}
