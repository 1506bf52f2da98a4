import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '../../components/buttons/PillButton';
import { Column } from '../../components/layout/Column';
import { Grid } from '../../components/layout/Grid';
import { ListRow } from '../../components/list-items/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Typography } from '../../components/texts/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import type { JobNoteDraft } from '../../redux/drafts/draft-selectors';
import { removeDraft } from '../../redux/drafts/draft-thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { spacing } from '../../themes/sizes';
import { describeNote } from './outbox-item-description';

/** Works without the job, which leaves the cache when it is deleted or reassigned. */
export function NoteDraftRow({ draft }: { draft: JobNoteDraft }): ReactElement {
  const { jobId, isNoAnswerReport } = draft;
  const { t } = useTranslation(['sync', 'visit']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatDayAndTimeRange } = useFormatters();
  const job = useAppSelector(state => state.jobs.byId[jobId]);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const subtitle = job
    ? t('visit:completion.earlierJob', {
        name: job.client.name,
        timeRange: formatDayAndTimeRange(job.scheduled_start, job.scheduled_end),
      })
    : t('draft.jobUnavailable');

  return (
    <>
      <ListRow {...describeNote(draft.concern)} subtitle={subtitle} />
      <Column gap="md" style={styles.content}>
        <Typography selectable>{draft.body.trim()}</Typography>
        <Grid>
          <PillButton
            isCompact
            label={t('draft.review')}
            onPress={() => navigation.navigate('NoteEditor', { jobId, isNoAnswerReport })}
          />
          <PillButton
            isCompact
            variant="secondary"
            label={t('draft.discard')}
            onPress={() => setIsDiscardVisible(true)}
          />
        </Grid>
      </Column>
      <ConfirmSheet
        isVisible={isDiscardVisible}
        isDestructive
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage')}
        confirmLabel={t('draft.discardConfirm')}
        cancelLabel={t('draft.discardCancel')}
        onConfirm={() => dispatch(removeDraft(draft.key))}
        onClose={() => setIsDiscardVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
