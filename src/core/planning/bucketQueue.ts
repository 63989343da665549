import { NONE } from '../graph/network';

/** Costs within one bucket of 16 count as equal, which is a few steps of path. */
const BUCKET_SHIFT = 4;
/** The buckets form a ring. A cost too far ahead for it waits in the farthest bucket. */
const LAST_BUCKET = 1023;

interface BucketQueue {
  push(item: number, cost: number): void;
  /** One of the cheapest items, or NONE. */
  pop(): number;
}

/**
 * Dial's queue, for a search whose costs only rise. On an engine that interprets, a binary heap
 * takes as long as the rest of the search; this takes a few steps for each item.
 */
export function bucketQueue(capacity: number): BucketQueue {
  // Entries are numbered from 1, so that 0 can end a bucket's list.
  const firstIn = new Int32Array(LAST_BUCKET + 1);
  const next = new Int32Array(capacity + 1);
  const items = new Int32Array(capacity + 1);
  let pushed = 0;
  let popped = 0;
  let current = 0;
  return {
    push(item, cost) {
      const ahead = (cost >> BUCKET_SHIFT) - current;
      const bucket = (current + (ahead < LAST_BUCKET ? ahead : LAST_BUCKET)) & LAST_BUCKET;
      items[++pushed] = item;
      next[pushed] = firstIn[bucket]!;
      firstIn[bucket] = pushed;
    },
    pop() {
      if (popped === pushed) return NONE;
      let entry = firstIn[current & LAST_BUCKET]!;
      while (entry === 0) entry = firstIn[++current & LAST_BUCKET]!;
      firstIn[current & LAST_BUCKET] = next[entry]!;
      popped++;
      return items[entry]!;
    },
  };
}
