import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';
import { sortAttachments } from '../../domain/attachments';
import { useFormatters } from '../../hooks/useFormatters';
import { useJob } from '../../hooks/useJob';
import type { ScreenProps } from '../../types/navigation';
import { JobUnavailable } from '../common/JobUnavailable';
import { getAttachmentTitle } from './attachment-title';
import { AttachmentDelivery } from './AttachmentDelivery';
import { AttachmentPager } from './AttachmentPager';
import { AttachmentViewer } from './AttachmentViewer';

export function AttachmentScreen({ navigation, route }: ScreenProps<'Attachment'>): ReactElement {
  const { jobId, attachmentId } = route.params;
  const { t } = useTranslation('attachments');
  const { formatDayAndTime } = useFormatters();
  const { job, ...loadStatus } = useJob(jobId);
  const attachments = sortAttachments(job?.attachments ?? []);
  const index = attachments.findIndex(({ id }) => id === attachmentId);
  const attachment = attachments[index];

  if (attachment === undefined) {
    return <JobUnavailable title={t('title')} loadStatus={loadStatus} />;
  }
  const title = getAttachmentTitle(attachment, index);
  const isUnsent = attachment.delivery_status !== 'sent';
  const hasPager = attachments.length > 1;

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={formatDayAndTime(attachment.occurred_at)} />}
      footer={
        (isUnsent || hasPager) && (
          <>
            {isUnsent && <AttachmentDelivery attachment={attachment} />}
            {hasPager && (
              <AttachmentPager
                index={index}
                count={attachments.length}
                onChange={newIndex =>
                  navigation.setParams({ attachmentId: attachments[newIndex]?.id })
                }
              />
            )}
          </>
        )
      }
    >
      <AttachmentViewer key={attachment.id} attachment={attachment} title={title} />
    </Screen>
  );
}
