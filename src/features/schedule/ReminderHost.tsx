import { useTappedReminder } from '@state/reminderEvents';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { PretendBanner } from './PretendNotifications';

/** Opens the route of a tapped reminder. Render it once, after the navigator. */
export function ReminderHost(): ReactElement {
  const routeId = useTappedReminder((state) => state.routeId);
  useEffect(() => {
    if (routeId === null) return;
    useTappedReminder.setState({ routeId: null });
    router.push(`/route/${routeId}`);
  }, [routeId]);
  return <PretendBanner />;
}
