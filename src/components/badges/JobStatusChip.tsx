import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';

const STATUS_APPEARANCES = {
  scheduled: { icon: Clock, tone: 'neutral' },
  late: { icon: AlarmClock, tone: 'danger' },
  in_progress: { icon: Play, tone: 'primary' },
  overdue: { icon: Hourglass, tone: 'warning' },
  completed: { icon: Check, tone: 'success' },
  attended_late: { icon: CloudUpload, tone: 'info' },
  missed: { icon: CircleX, tone: 'danger' },
  cancelled: { icon: Ban, tone: 'neutral' },
} as const;

export function JobStatusChip({
  status,
}: {
  status: keyof typeof STATUS_APPEARANCES;
}): ReactElement {
  const { t } = useTranslation();

  return <Chip {...STATUS_APPEARANCES[status]} label={t(`jobStatus.${status}`)} />;
}
