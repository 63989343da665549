import { useAreas } from '@state/areas';
import { ListHeading } from '@ui/ListRow';
import { Loaded } from '@ui/Loaded';
import { Page } from '@ui/Page';
import { GUTTER } from '@ui/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

const LICENSES = [
  'OpenStreetMap data is available under the Open Database License: openstreetmap.org/copyright',
  'Heights in the included area are from OS Terrain 50, under the Open Government Licence.',
];

const SOFTWARE = [
  'Maps are drawn by MapLibre GL JS (BSD 3-Clause License).',
  'The typeface is Figtree (SIL Open Font License).',
  'The icons are Material Design Icons (Apache License 2.0).',
];

function Section({ title, lines }: { title: string; lines: Iterable<string> }): ReactElement {
  return (
    <>
      <ListHeading title={title} />
      {[...lines].map((line) => (
        <Text key={line} variant="bodyLarge" selectable style={styles.line}>
          {line}
        </Text>
      ))}
    </>
  );
}

/** Each stored area brings the credits of its own sources. */
export function CreditsScreen(): ReactElement {
  return (
    <Page title="Credits">
      <Loaded query={useAreas()}>
        {(areas) => (
          <Section
            title="Maps and terrain"
            lines={new Set(areas.flatMap(({ regions }) => regions.flatMap((r) => r.attribution)))}
          />
        )}
      </Loaded>
      <Section title="Data licenses" lines={LICENSES} />
      <Section title="Software" lines={SOFTWARE} />
    </Page>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: GUTTER, paddingVertical: 4 } });
