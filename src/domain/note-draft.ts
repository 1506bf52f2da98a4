import { z } from 'zod';

/** The storage format of the unsaved input of the note editor. */
export const noteDraftSchema = z.object({
  body: z.string(),
  concern: z.enum(['general', 'no_answer']).nullable(),
});

export type NoteDraft = z.infer<typeof noteDraftSchema>;

export function getNoteDraftKey(jobId: string, { isNoAnswerReport = false } = {}): string {
  return `${isNoAnswerReport ? 'no-answer' : 'note'}:${jobId}`;
}
