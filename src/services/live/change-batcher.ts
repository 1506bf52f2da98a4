import throttle from 'lodash.throttle';

import type { LiveChange, LiveTopic } from './live-frame';

const BATCH_INTERVAL_MS = 250;

interface ChangeBatcher {
  addChange(change: LiveChange): void;
  cancelBatch(): void;
}

/** Passes the first change on at once, and merges those that follow it within the interval. */
export function createChangeBatcher(onChange: (change: LiveChange) => void): ChangeBatcher {
  const idsByTopic = new Map<LiveTopic, string[]>();

  const flushBatch = throttle(() => {
    const batch = [...idsByTopic];
    idsByTopic.clear();
    batch.forEach(([topic, ids]) => onChange({ topic, ids: [...new Set(ids)] }));
  }, BATCH_INTERVAL_MS);

  return {
    addChange({ topic, ids }) {
      idsByTopic.set(topic, [...(idsByTopic.get(topic) ?? []), ...ids]);
      flushBatch();
    },
    cancelBatch: flushBatch.cancel,
  };
}
