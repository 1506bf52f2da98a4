import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/cards/Card';
import { Column } from '../../components/layout/Column';
import { Grid } from '../../components/layout/Grid';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { Typography } from '../../components/texts/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import type { SeriesConflict } from '../../services/api/generated/types.gen';

/** A sheet's content is not virtualised. */
const MAX_VISIBLE_COUNT = 20;

interface SeriesConflictSheetProps {
  isVisible: boolean;
  conflicts: SeriesConflict[];
  onBook(conflict: SeriesConflict): void;
  onDismiss(conflict: SeriesConflict): void;
  onClose(): void;
}

export function SeriesConflictSheet({
  conflicts,
  onBook,
  onDismiss,
  ...sheetProps
}: SeriesConflictSheetProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatDayAndTimeRange } = useFormatters();
  const hiddenCount = conflicts.length - MAX_VISIBLE_COUNT;

  return (
    <BottomSheet {...sheetProps} title={t('conflicts.title')} message={t('conflicts.message')}>
      {conflicts.slice(0, MAX_VISIBLE_COUNT).map(conflict => (
        <Card key={conflict.id}>
          <Column gap="md">
            <Column gap="xxs">
              <Typography variant="heading">{conflict.client_name}</Typography>
              <Typography>
                {formatDayAndTimeRange(conflict.scheduled_start, conflict.scheduled_end)}
              </Typography>
              <Typography variant="label" color="textSecondary">
                {t('conflicts.worker', { worker: conflict.worker_name })}
              </Typography>
            </Column>
            <Grid minCellWidth={94}>
              <PillButton
                isCompact
                variant="secondary"
                label={t('conflicts.dismiss')}
                onPress={() => onDismiss(conflict)}
              />
              <PillButton isCompact label={t('conflicts.book')} onPress={() => onBook(conflict)} />
            </Grid>
          </Column>
        </Card>
      ))}
      {hiddenCount > 0 && (
        <Typography variant="label" color="textSecondary" align="center">
          {t('conflicts.remaining', { count: hiddenCount })}
        </Typography>
      )}
    </BottomSheet>
  );
}
