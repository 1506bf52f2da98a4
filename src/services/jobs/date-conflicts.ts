import { z } from 'zod';

import { toAppError } from '../api/app-error';
import { zJobSummary } from '../api/generated/zod.gen';

const dateConflictSchema = z.object({
  date: z.iso.date(),
  conflicting_job: zJobSummary.pick({
    client_name: true,
    scheduled_start: true,
    scheduled_end: true,
  }),
});
const seriesOverlapSchema = z.object({ conflicts: z.array(dateConflictSchema) });

export type DateConflict = z.infer<typeof dateConflictSchema>;

/** Returns undefined unless `error` is a `series_overlap`. */
export function parseDateConflicts(error: unknown): DateConflict[] | undefined {
  return seriesOverlapSchema.safeParse(toAppError(error).details).data?.conflicts;
}
