import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/cards/Card';
import { NoticeCard } from '../../components/cards/NoticeCard';
import { Column } from '../../components/layout/Column';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import type { TimesheetTotals } from '../../domain/timesheet-totals';
import { useFormatters } from '../../hooks/useFormatters';
import { describeUnresolved } from './unresolved-wording';

interface TotalsSummaryProps {
  totals: TimesheetTotals;
  /** Shown below the verified total. */
  children?: ReactNode;
}

export function TotalsSummary({ totals, children }: TotalsSummaryProps): ReactElement {
  const { t } = useTranslation('timesheets', { keyPrefix: 'totals' });
  const { formatDuration } = useFormatters();
  const duration = formatDuration(totals.verified_minutes);
  const visitCount = t('verifiedVisits', { count: totals.verified_count });

  return (
    <Column gap="sm">
      <Card>
        <View accessible role="summary" aria-label={`${duration}, ${visitCount}`}>
          <Typography variant="display">{duration}</Typography>
          <IconText icon={ShieldCheck} color="success" weight="medium" text={visitCount} />
        </View>
        {children}
      </Card>
      {totals.unresolved_count > 0 && (
        <NoticeCard icon={Hourglass} tone="warning" title={describeUnresolved(totals)}>
          <Typography variant="label">
            {t('unresolvedExplanation', { count: totals.unresolved_count })}
          </Typography>
        </NoticeCard>
      )}
    </Column>
  );
}
