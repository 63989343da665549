/** How long a page that is on screen may take to draw. */
export const START_LIMIT_MS = 20_000;
const DEATH_WINDOW_MS = 60_000;
const DEATHS_ALLOWED = 2;

export interface PageHealth {
  /** `none`: no page exists. `plain`: the page was given up on. */
  status: 'none' | 'starting' | 'drawn' | 'plain';
  deathTimes: number[];
}

export type PageEvent =
  | { type: 'wanted' | 'released' | 'drawn' | 'unable' }
  | { type: 'died'; t: number; watched: boolean };

export const NO_PAGE: PageHealth = { status: 'none', deathTimes: [] };

/** A page that dies is replaced when next wanted. One that keeps dying, or cannot draw, is not. */
export function nextHealth(health: PageHealth, event: PageEvent): PageHealth {
  const { status } = health;
  if (event.type === 'released') return NO_PAGE;
  if (status === 'plain') return health;
  if (event.type === 'wanted')
    return status === 'none' ? { ...health, status: 'starting' } : health;
  if (status === 'none') return health;
  if (event.type !== 'died')
    return { ...health, status: event.type === 'drawn' ? 'drawn' : 'plain' };
  // The system ends hidden pages to free memory, which says nothing against them.
  if (!event.watched) return { ...health, status: 'none' };
  const deathTimes = [...health.deathTimes.filter((t) => event.t - t < DEATH_WINDOW_MS), event.t];
  return { status: deathTimes.length > DEATHS_ALLOWED ? 'plain' : 'none', deathTimes };
}
