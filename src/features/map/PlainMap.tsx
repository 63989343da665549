import { type ReactElement, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type Picture, PlainPage } from '@core/map/plainPage';

import { PlainLines } from './PlainLines';
import { PlainPins } from './PlainPins';
import type { SurfaceProps } from './surface';
import { usePlainGestures } from './usePlainGestures';

/** Lines and markers on a grid, for a phone that cannot run the map page. */
export function PlainMap({ ref, onMessage }: SurfaceProps): ReactElement {
  const [picture, setPicture] = useState<Picture | null>(null);
  const [page] = useState(() => new PlainPage(onMessage, setPicture));
  const gestures = usePlainGestures(page);
  useImperativeHandle(ref, () => page, [page]);
  useEffect(() => page.start(), [page]);
  return (
    <GestureDetector gesture={gestures}>
      <View
        testID="plain-map"
        style={StyleSheet.absoluteFill}
        onLayout={(event) => page.resize(event.nativeEvent.layout)}
      >
        {picture && <PlainLines {...picture} />}
        {picture && <PlainPins {...picture} />}
      </View>
    </GestureDetector>
  );
}
