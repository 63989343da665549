import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { CREDIT, cursorPin, fixedPins, type Pin, walkerPin } from '@core/map/looks';
import type { Picture } from '@core/map/plainPage';
import { scaleBar } from '@core/map/scale';
import { type Pixel, pixelOf } from '@core/map/view';
import { FONT } from '@ui/fonts';

const CAPTION_DP = 140;

function PinView({ pin, pixel, ink }: { pin: Pin; pixel: Pixel; ink: string }): ReactElement {
  const { size } = pin;
  const disc = {
    width: size,
    height: size,
    borderRadius: pin.square ? 5 : size / 2,
    borderColor: pin.ring,
    backgroundColor: pin.fill,
  };
  return (
    <View style={[styles.pin, { left: pixel.x - CAPTION_DP / 2, top: pixel.y - size / 2 }]}>
      <View style={[styles.disc, disc]}>
        {pin.text ? (
          <Text allowFontScaling={false} style={[styles.number, { color: pin.ink }]}>
            {pin.text}
          </Text>
        ) : (
          <View style={[styles.dot, { backgroundColor: pin.ink }]} />
        )}
      </View>
      {pin.caption !== '' && (
        <Text numberOfLines={1} style={[styles.words, { color: ink }]}>
          {pin.caption}
        </Text>
      )}
    </View>
  );
}

export function PlainPins({ stage, theme, view, size }: Picture): ReactElement {
  const { ink } = theme.inks;
  const { right, bottom, left } = stage.padding;
  const scale = scaleBar(view, theme.units);
  const pins = [
    ...fixedPins(stage, theme),
    ...(stage.walker ? [walkerPin(stage.walker.at, theme)] : []),
    ...(stage.cursor ? [cursorPin(stage.cursor, theme)] : []),
  ];
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      {pins.map((pin, i) => (
        <PinView key={i} pin={pin} pixel={pixelOf(pin.at, view, size)} ink={ink} />
      ))}
      <View style={[styles.footer, { right, bottom, left }]}>
        <View style={[styles.bar, { width: scale.widthDp, borderColor: ink }]} />
        <Text style={[styles.words, styles.scale, { color: ink }]}>{scale.text}</Text>
        <Text style={[styles.words, { color: ink }]}>{CREDIT}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  pin: { position: 'absolute', width: CAPTION_DP, alignItems: 'center', gap: 3 },
  disc: { borderWidth: 2.5, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 7, height: 7, borderRadius: 3.5 },
  number: { fontFamily: FONT.bold, fontSize: 13 },
  words: { fontFamily: FONT.medium, fontSize: 11 },
  footer: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 5,
    marginHorizontal: 14,
    marginVertical: 8,
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
  scale: { flexGrow: 1 },
});
