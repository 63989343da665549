import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { PlainPage } from '@core/map/plainPage';

export function usePlainGestures(page: PlainPage): ComposedGesture {
  return useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .runOnJS(true)
      .maxPointers(1)
      .onBegin((finger) => page.touch(finger))
      .onUpdate((finger) => page.drag(finger));
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .runOnJS(true)
      .onStart(({ focalX: x, focalY: y }) => page.touch({ x, y }))
      .onUpdate(({ focalX: x, focalY: y, scale }) => page.pinch({ x, y }, scale));
    const hold = Gesture.LongPress()
      .runOnJS(true)
      .onStart((finger) => page.hold(finger));
    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .runOnJS(true)
      .onStart((finger) => page.tap(finger));
    return Gesture.Race(pinch, pan, hold, tap);
  }, [page]);
}
