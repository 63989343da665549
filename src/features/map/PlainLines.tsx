import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { BLANK, CASING_DP, strokeOf } from '@core/map/looks';
import type { Piece } from '@core/map/pieces';
import type { Picture } from '@core/map/plainPage';
import { arrowsPath, gridPath, linePath } from '@core/map/plainPaths';
import type { MapTheme } from '@core/map/scene';
import { cornersOf, frameOf } from '@core/map/selection';
import { metresPerDp, pixelOf } from '@core/map/view';
import type { LatLon } from '@core/model';

const PASSES = ['casing', 'line', 'arrows'] as const;

interface PiecePathProps {
  piece: Piece;
  pass: (typeof PASSES)[number];
  zoom: number;
  theme: MapTheme;
}

const PiecePath = memo(function PiecePath({ piece, pass, zoom, theme }: PiecePathProps) {
  const { color, width, casing } = strokeOf(piece.look, piece.dimmed, theme);
  if (pass === 'arrows') {
    const d = piece.arrows && arrowsPath(piece.points, zoom);
    return d ? (
      <G testID="plain-arrows">
        <Path d={d} stroke={theme.inks.casing} strokeWidth={4.8} />
        <Path d={d} stroke="#FFFFFF" strokeWidth={2.4} />
      </G>
    ) : null;
  }
  const d = linePath(piece.points, zoom);
  if (pass === 'casing') {
    return casing ? <Path d={d} stroke={casing} strokeWidth={width + 2 * CASING_DP} /> : null;
  }
  const dots = casing ? undefined : [0.1, 1.9 * width];
  return (
    <Path
      testID={`plain-${piece.look}`}
      d={d}
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dots}
    />
  );
});

export function PlainLines({ stage, theme, view, size }: Picture): ReactElement {
  const { inks } = theme;
  const pieces = stage.drawing.pieces();
  const frame = stage.selection && frameOf(stage.selection, view, size);
  const shiftTo = (at: LatLon): string => {
    const { x, y } = pixelOf(at, view, size);
    return `translate(${x.toFixed(1)} ${y.toFixed(1)})`;
  };
  return (
    <Svg {...size} fill="none">
      <Path d={gridPath(view, size)} stroke={BLANK[theme.dark ? 'dark' : 'light'].grid} />
      <G strokeLinecap="round" strokeLinejoin="round">
        {stage.shapes.map(
          ({ ring, look }, i) =>
            ring[0] && (
              <Path
                key={i}
                transform={shiftTo(ring[0])}
                d={`${linePath(ring, view.zoom)}Z`}
                fill={look === 'stored' ? inks.start : 'none'}
                fillOpacity={0.14}
                stroke={look === 'offered' ? inks.start : 'none'}
                strokeDasharray={[4, 4]}
              />
            ),
        )}
        {PASSES.map((pass) =>
          pieces.map((piece) => (
            <G key={pass + piece.key} transform={shiftTo(piece.points[0]!)}>
              <PiecePath piece={piece} pass={pass} zoom={view.zoom} theme={theme} />
            </G>
          )),
        )}
      </G>
      {stage.walker && (
        <Circle
          transform={shiftTo(stage.walker.at)}
          r={(stage.walker.accuracyM ?? 0) / metresPerDp(view)}
          fill={inks.walker}
          fillOpacity={0.16}
        />
      )}
      {frame && (
        <G stroke={inks.start} strokeWidth={3}>
          <Rect
            x={frame.left}
            y={frame.top}
            width={frame.right - frame.left}
            height={frame.bottom - frame.top}
          />
          {cornersOf(frame).map(({ x, y }, i) => (
            <Circle key={i} cx={x} cy={y} r={10} fill={inks.card} />
          ))}
        </G>
      )}
    </Svg>
  );
}
