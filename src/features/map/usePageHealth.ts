import { type Dispatch, useEffect, useReducer } from 'react';

import {
  nextHealth,
  NO_PAGE,
  type PageEvent,
  type PageHealth,
  START_LIMIT_MS,
} from '@core/map/health';

/** Starts a page when its map is looked at, and gives up on one that never draws. */
export function usePageHealth(
  watched: boolean,
  kept: boolean,
): [PageHealth['status'], Dispatch<PageEvent>] {
  const [{ status }, report] = useReducer(nextHealth, NO_PAGE);
  useEffect(() => {
    if (!kept) return report({ type: 'released' });
    if (!watched) return;
    report({ type: 'wanted' });
    if (status !== 'starting') return;
    const timer = setTimeout(() => report({ type: 'unable' }), START_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [kept, status, watched]);
  return [status, report];
}
