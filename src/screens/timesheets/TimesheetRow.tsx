import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/badges/Avatar';
import { ListRow } from '../../components/list-items/ListRow';
import { IconText } from '../../components/texts/IconText';
import { useFormatters } from '../../hooks/useFormatters';
import type { Timesheet } from '../../services/api/generated/types.gen';
import { describeUnresolved } from './unresolved-wording';

interface TimesheetRowProps {
  timesheet: Timesheet;
  onPress(): void;
}

export function TimesheetRow({ timesheet, onPress }: TimesheetRowProps): ReactElement {
  const { t } = useTranslation('timesheets');
  const { formatDuration } = useFormatters();

  return (
    <ListRow
      hasChevron
      leading={<Avatar name={timesheet.worker_name} size="sm" />}
      title={timesheet.worker_name}
      subtitle={t('workerTotal', {
        duration: formatDuration(timesheet.verified_minutes),
        count: timesheet.verified_count,
      })}
      subtitleColor="text"
      onPress={onPress}
    >
      {timesheet.unresolved_count > 0 && (
        <IconText icon={Hourglass} color="warning" text={describeUnresolved(timesheet)} />
      )}
    </ListRow>
  );
}
