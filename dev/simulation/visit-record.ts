import type { OutboxTable } from '../../src/domain/outbox-item';

/** What a write means, without the id that the app generates for it. */
export interface VisitRecord {
  table: OutboxTable;
  workerId: string;
  /** The task of a result, the thread of a message, or else the job. */
  subjectId: string;
  /** The event kind, task result, text or attachment content. */
  value: string;
  occurredAt: string;
}

export function parseVisitRecord(
  table: OutboxTable,
  workerId: string,
  body: Record<string, unknown>,
): VisitRecord {
  return {
    table,
    workerId,
    subjectId: String(body.task_id ?? body.thread_worker_id ?? body.job_id),
    value: String(
      body.kind ?? body.result ?? body.body ?? body.content_base64 ?? JSON.stringify(body.strokes),
    ),
    occurredAt: String(body.occurred_at ?? body.sent_at),
  };
}

export function filterRecords<Row extends VisitRecord>(
  records: Row[],
  fields: Partial<VisitRecord>,
): Row[] {
  const names = Object.keys(fields) as (keyof VisitRecord)[];
  return records.filter(record => names.every(name => record[name] === fields[name]));
}

/** Returns the last of the task's results by `occurredAt`. */
export function findLatestResult(records: VisitRecord[], taskId: string): VisitRecord | undefined {
  return filterRecords(records, { subjectId: taskId })
    .sort((first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt))
    .at(-1);
}

/** Returns one line for each record, sorted, so that a failed comparison is readable. */
export function formatRecords(records: VisitRecord[]): string[] {
  return records
    .map(row => `${row.occurredAt} ${row.table} ${row.value} ${row.subjectId} by ${row.workerId}`)
    .sort();
}
