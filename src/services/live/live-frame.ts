import { z } from 'zod';

import { parseJson } from '../storage/parse-json';

export const LIVE_TOPICS = [
  'job',
  'message',
  'exception',
  'client',
  'worker',
  'concern',
  'series',
] as const;

export type LiveTopic = (typeof LIVE_TOPICS)[number];

export interface LiveChange {
  topic: LiveTopic;
  ids: string[];
}

/** `other` is a pong, or a frame that this version of the app does not know. */
type LiveFrame = { type: 'ready' | 'other' } | { type: 'change'; change: LiveChange };

const frameSchema = z.object({ type: z.string(), ids: z.array(z.string()).default([]) });

export function parseLiveFrame(data: string): LiveFrame {
  const frame = parseJson(data, frameSchema);
  const topic = LIVE_TOPICS.find(name => frame?.type === `${name}.changed`);
  if (frame && topic) {
    return { type: 'change', change: { topic, ids: frame.ids } };
  }
  return { type: frame?.type === 'ready' ? 'ready' : 'other' };
}
