import { i18n } from '../../i18n/i18n';
import type {
  AuditChange,
  AuditEntry,
  JobHistoryField,
} from '../../services/api/generated/types.gen';
import type { Formatters } from '../../services/format/formatters';

const t = i18n.getFixedT(null, 'record', 'change');

function getNewValue({ changes }: AuditEntry, field: JobHistoryField): string | null | undefined {
  return changes.find(change => change.field === field)?.new_value;
}

export function getChangeTitle(entry: AuditEntry): string {
  if (entry.action !== 'reviewed') {
    return t(`actions.${entry.action}`);
  }
  const kind = getNewValue(entry, 'event_kind') === 'check_in' ? 'check_in' : 'check_out';
  const review = getNewValue(entry, 'review') === 'accepted' ? 'accepted' : 'queried';
  return t(`reviews.${kind}.${review}`);
}

/** Returns one line for each change that the entry's title does not already state. */
export function listChangeLines(entry: AuditEntry, formatters: Formatters): string[] {
  return entry.action === 'created'
    ? []
    : entry.changes.flatMap(change => describeChange(change, formatters) ?? []);
}

function describeChange(
  { field, old_value, new_value }: AuditChange,
  { formatDayAndTime }: Formatters,
): string | null {
  function formatValue(value: string | null): string {
    if (value === null) {
      return t('none');
    }
    return field === 'scheduled_start' || field === 'scheduled_end'
      ? formatDayAndTime(value)
      : value;
  }

  switch (field) {
    case 'status':
    case 'event_kind':
    case 'review':
      return null;
    case 'cancellation_reason':
    case 'review_comment':
      return new_value;
    default:
      return t(old_value === null ? 'set' : 'replaced', {
        field: t(`fields.${field}`),
        oldValue: formatValue(old_value),
        newValue: formatValue(new_value),
      });
  }
}
