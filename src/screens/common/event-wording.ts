import { i18n } from '../../i18n/i18n';
import type { ReviewFlag, VisitEvent } from '../../services/api/generated/types.gen';
import type { Formatters } from '../../services/format/formatters';

const t = i18n.getFixedT(null, 'exceptions');

export function getReasonText({ exception_reason: reason }: VisitEvent): string | null {
  return reason === null ? null : t(`reasons.${reason}`);
}

/** Returns one sentence that suits both roles. */
export function getFlagText(
  flag: ReviewFlag,
  event: VisitEvent,
  { formatDistance }: Formatters,
): string {
  const isCheckIn = event.kind === 'check_in';
  switch (flag) {
    case 'outside_fence':
      return t('flags.outside_fence', { distance: formatDistance(event.distance_m ?? 0) });
    case 'poor_accuracy':
      return t('flags.poor_accuracy', { accuracy: formatDistance(event.accuracy_m ?? 0) });
    case 'no_fix':
      return t(event.auto ? 'flags.no_fix_auto' : 'flags.no_fix');
    case 'outside_time_window':
      return t(isCheckIn ? 'flags.early_check_in' : 'flags.late_check_out');
    case 'out_of_sequence':
      return t(isCheckIn ? 'flags.repeated_check_in' : 'flags.repeated_check_out');
    default:
      return t(`flags.${flag}`);
  }
}
