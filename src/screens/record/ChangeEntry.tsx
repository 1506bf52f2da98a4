import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '../../components/icons/Icon';
import { TimelineRow } from '../../components/list-items/TimelineRow';
import { Typography } from '../../components/texts/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import type { AuditAction, AuditEntry } from '../../services/api/generated/types.gen';
import { getChangeTitle, listChangeLines } from './change-wording';

const ACTION_ICONS: Record<AuditAction, IconComponent> = {
  created: CalendarPlus,
  updated: Pencil,
  cancelled: Ban,
  deleted: CalendarX,
  restored: RotateCcw,
  missed: X,
  reviewed: ClipboardCheck,
};

interface ChangeEntryProps {
  auditEntry: AuditEntry;
  time: string;
  isLast: boolean;
}

export function ChangeEntry({ auditEntry, ...rowProps }: ChangeEntryProps): ReactElement {
  const { t } = useTranslation('record');
  const lines = listChangeLines(auditEntry, useFormatters());

  return (
    <TimelineRow
      {...rowProps}
      icon={ACTION_ICONS[auditEntry.action]}
      title={getChangeTitle(auditEntry)}
      subtitle={auditEntry.author_name ?? t('timeline.system')}
    >
      {lines.length > 0 && <Typography variant="label">{lines.join('\n')}</Typography>}
    </TimelineRow>
  );
}
