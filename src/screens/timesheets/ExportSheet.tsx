import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { NoticeCard } from '../../components/cards/NoticeCard';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import type { Period } from '../../services/timesheets/period';
import { formatPeriod } from './period-title';
import { useExport } from './useExport';

interface ExportSheetProps {
  period: Period;
  today: string;
  unresolvedCount: number;
  onClose(): void;
}

/** Open while mounted. */
export function ExportSheet({
  period,
  today,
  unresolvedCount,
  onClose,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation('timesheets');
  const { activeMethod, errorMessage, startExport } = useExport(period, onClose);

  return (
    <BottomSheet
      isVisible
      title={t('export.title', { period: formatPeriod(period, today) })}
      message={t('export.message')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <PillButton
            icon={Download}
            label={t('export.open')}
            isBusy={activeMethod === 'openUrl'}
            isDisabled={activeMethod === 'shareUrl'}
            onPress={() => startExport('openUrl')}
          />
          <PillButton
            variant="secondary"
            icon={Share2}
            label={t('export.share')}
            isBusy={activeMethod === 'shareUrl'}
            isDisabled={activeMethod === 'openUrl'}
            onPress={() => startExport('shareUrl')}
          />
        </>
      }
    >
      <IconText icon={Lock} text={t('export.privacy')} />
      {unresolvedCount > 0 && (
        <NoticeCard
          icon={Hourglass}
          tone="warning"
          title={t('totals.unresolvedVisits', { count: unresolvedCount })}
        >
          <Typography variant="label">
            {t('export.unresolved', { count: unresolvedCount })}
          </Typography>
        </NoticeCard>
      )}
    </BottomSheet>
  );
}
