import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { installedVoices, type Voice } from '@lib/voice';

/** The installed voices, or null until the engine answers. It asks again on return from settings. */
export function useVoices(): Voice[] | null {
  const [voices, setVoices] = useState<Voice[] | null>(null);
  useEffect(() => {
    let latest = 0;
    const ask = (): void => {
      const mine = ++latest;
      void installedVoices().then((found) => mine === latest && setVoices(found));
    };
    ask();
    const returns = AppState.addEventListener('change', (state) => state === 'active' && ask());
    return () => {
      latest++;
      returns.remove();
    };
  }, []);
  return voices;
}
