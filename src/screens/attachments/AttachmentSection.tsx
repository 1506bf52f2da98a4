import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components/headers/SectionHeader';
import { countAttachments, MAX_PHOTO_COUNT } from '../../domain/attachments';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { useProfile } from '../../hooks/useProfile';
import { AttachmentButtons } from './AttachmentButtons';
import { AttachmentList } from './AttachmentList';

interface AttachmentSectionProps {
  job: ProjectedJob;
  canAdd?: boolean;
}

/** A job's photos and signature, as children of a ScrollScreen. */
export function AttachmentSection({ job, canAdd = false }: AttachmentSectionProps): ReactNode {
  const { t } = useTranslation('attachments');
  const userId = useProfile().id;
  const photoCount = countAttachments(job, userId, 'photo');
  const canAddPhoto = canAdd && photoCount < MAX_PHOTO_COUNT;
  const canAddSignature = canAdd && countAttachments(job, userId, 'signature') === 0;
  const hasAttachments = job.attachments.length > 0;

  if (!canAdd && !hasAttachments) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('title')}
        detail={
          canAdd && photoCount > 0
            ? t('photoCount', { photoCount, limit: MAX_PHOTO_COUNT })
            : undefined
        }
      />
      {hasAttachments && <AttachmentList job={job} />}
      {(canAddPhoto || canAddSignature) && (
        <AttachmentButtons
          jobId={job.id}
          canAddPhoto={canAddPhoto}
          canAddSignature={canAddSignature}
        />
      )}
    </>
  );
}
