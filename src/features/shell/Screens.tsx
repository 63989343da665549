import { ReminderHost } from '@features/schedule/ReminderHost';
import type { LeftOff } from '@state/launch';
import { usePalette } from '@ui/theme';
import { router, Stack, usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

/** The stack of screens. A plain launch leads back to a live walk or a waiting summary. */
export function Screens({ leftOff }: { leftOff: LeftOff }): ReactElement {
  const [openedAt] = useState(usePathname());
  useEffect(() => {
    if (leftOff && openedAt === '/')
      router.push('live' in leftOff ? '/live' : `/summary/${leftOff.summaryId}`);
  }, [leftOff, openedAt]);

  const contentStyle = { backgroundColor: usePalette().paper };
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle }} />
      <ReminderHost />
    </>
  );
}
