import { useState } from 'react';

import type { Target, Units } from '@core/model';
import { readTarget } from '@core/planning/target';
import { convertedText, steppedText, targetText } from '@core/planning/targetField';
import type { Reading } from '@core/typed';
import { useSettings } from '@state/settings';

type Mode = Target['mode'];

export interface TargetField {
  mode: Mode;
  text: string;
  units: Units;
  reading: Reading<Target>;
  type: (text: string) => void;
  step: (direction: 1 | -1) => void;
  switchTo: (mode: Mode) => void;
}

interface Typed {
  mode: Mode;
  texts: Partial<Record<Mode, string>>;
  /** The settings that the texts were typed under. */
  units: Units;
  lastTarget: Target;
}

/** The target being typed. It starts from the last one used, and each mode keeps its own text. */
export function useTargetField(): TargetField {
  const units = useSettings((settings) => settings.units);
  const lastTarget = useSettings((settings) => settings.lastTarget);
  const [typed, setTyped] = useState<Typed>();

  const remembered = { [lastTarget.mode]: targetText(lastTarget, units) };
  const isCurrent = typed?.units === units && typed.lastTarget === lastTarget;
  const { mode, texts } = isCurrent ? typed : { mode: lastTarget.mode, texts: remembered };
  const text = texts[mode]!;
  const reading = readTarget(mode, text, units);

  const put = (to: Mode, value: string): void =>
    setTyped({ mode: to, texts: { ...texts, [to]: value }, units, lastTarget });
  const usable =
    reading.value ?? readTarget(mode, convertedText(lastTarget, mode, units), units).value!;

  return {
    mode,
    text,
    units,
    reading,
    type: (value) => put(mode, value),
    step: (direction) => put(mode, steppedText(usable, direction, units)),
    switchTo: (to) => put(to, texts[to] ?? convertedText(usable, to, units)),
  };
}
