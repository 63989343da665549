import { type Quote, surfaceIn } from '@core/area/quote';
import type { Bbox } from '@core/model';
import { sizeText } from '@core/units';
import { addArea } from '@state/areas';
import { attempt } from '@state/notices';
import { useSettings } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { Figure, FigureRow } from '@ui/Figure';
import { FloatingCard } from '@ui/FloatingCard';
import { usePalette } from '@ui/theme';
import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

interface QuoteCardProps {
  bbox: Bbox;
  quote: Quote;
  /** Said in place of the usual hint. */
  note?: string;
  onHeight: (height: number) => void;
}

export function QuoteCard({ bbox, quote, note, onHeight }: QuoteCardProps): ReactElement {
  const palette = usePalette();
  const units = useSettings((settings) => settings.units);
  const adding = useRef(false);
  const caution = note ?? quote.warning;
  const color = quote.problem ? palette.red : caution ? palette.onAmberWash : palette.softInk;

  async function download(): Promise<void> {
    if (adding.current) return;
    adding.current = true;
    await attempt(async () => {
      await addArea(bbox, quote);
      router.dismissTo('/areas');
    });
    adding.current = false;
  }

  return (
    <FloatingCard style={styles.card} onLayout={(event) => onHeight(event.nativeEvent.layout.height)}>
      <Text variant="bodyMedium" aria-live="polite" style={{ color }}>
        {quote.problem ?? caution ?? 'Drag the rectangle or its corners. Shaded areas are on this phone.'}
      </Text>
      <FigureRow>
        <Figure size="small" label="Area" amount={surfaceIn(units, bbox)} />
        <Figure size="small" label="Size" amount={sizeText(quote.sizeBytes)} />
        <Figure size="small" label="New data" amount={sizeText(quote.downloadBytes)} />
      </FigureRow>
      <ActionButton icon="download" disabled={!!quote.problem} onPress={download}>
        Download
      </ActionButton>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ card: { position: 'absolute', left: 12, right: 12, bottom: 12 } });
