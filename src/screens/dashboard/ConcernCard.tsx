import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BasePressable } from '../../components/buttons/BasePressable';
import { TextButton } from '../../components/buttons/TextButton';
import { Card } from '../../components/cards/Card';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import { getMessagePreview } from '../../domain/messages';
import { useFormatters } from '../../hooks/useFormatters';
import type { OpenConcern } from '../../services/api/generated/types.gen';
import { spacing } from '../../themes/sizes';
import { RowAction } from './RowAction';
import { WorkerActions } from './WorkerActions';

const CONCERN_ICONS = { general: TriangleAlert, no_answer: DoorClosed };
/** A note of the maximum length would fill two screens above the day's jobs. */
const PREVIEW_LENGTH = 160;

interface ConcernCardProps {
  concern: OpenConcern;
  nowMs: number;
  onResolve(): void;
}

export function ConcernCard({ concern, nowMs, onResolve }: ConcernCardProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { formatTimeAgo } = useFormatters();
  const [isCollapsed, setIsCollapsed] = useState(Array.from(concern.body).length > PREVIEW_LENGTH);

  return (
    <Card isFlush tone="danger">
      <BasePressable
        onPress={() => navigation.navigate('JobEditor', { jobId: concern.job_id })}
        style={styles.content}
      >
        <IconText
          icon={CONCERN_ICONS[concern.concern]}
          color="danger"
          weight="bold"
          text={t(`concerns.kinds.${concern.concern}`)}
        />
        <Typography variant="heading">{concern.client_name}</Typography>
        <Typography>
          {isCollapsed ? getMessagePreview(concern.body, PREVIEW_LENGTH) : concern.body}
        </Typography>
        <Typography variant="label" color="textSecondary">
          {t('concerns.author', {
            author: concern.author_name,
            time: formatTimeAgo(concern.occurred_at, nowMs),
          })}
        </Typography>
      </BasePressable>
      {isCollapsed && (
        <TextButton
          isCompact
          color="danger"
          label={t('concerns.readAll')}
          onPress={() => setIsCollapsed(false)}
          style={styles.expandButton}
        />
      )}
      <WorkerActions
        workerId={concern.author_id}
        workerName={concern.author_name}
        phoneNumber={concern.author_phone}
        color="text"
      >
        <RowAction icon={Check} color="text" label={t('concerns.resolve')} onPress={onResolve} />
      </WorkerActions>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  expandButton: { alignSelf: 'flex-start', paddingHorizontal: spacing.lg },
});
