import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { NoticeCard } from '../../components/cards/NoticeCard';
import { useToast } from '../../components/feedback/toast-context';
import { PromptSheet } from '../../components/sheets/PromptSheet';
import { useResolveConcernMutation } from '../../redux/api/concerns-api';
import { getErrorMessage } from '../../services/api/error-message';
import type { OpenConcern } from '../../services/api/generated/types.gen';
import { zNoteTextRequest } from '../../services/api/generated/zod.gen';

const NOTE_CHARACTER_LIMIT = Number(zNoteTextRequest.shape.body.maxLength);

interface ResolveConcernSheetProps {
  concern: OpenConcern;
  onClose(): void;
}

/** Open while mounted. */
export function ResolveConcernSheet({ concern, onClose }: ResolveConcernSheetProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { showToast } = useToast();
  const [resolveConcern, { isLoading, error }] = useResolveConcernMutation();
  // All attempts share one id, so that a retry after a lost reply adds no second note.
  const [noteId] = useState(() => createUuid());

  async function submitResolution(body: string): Promise<void> {
    const result = await resolveConcern({ concernId: concern.id, id: noteId, body });
    if (result.error === undefined) {
      onClose();
      showToast(t('concerns.success'), 'success');
    }
  }

  return (
    <PromptSheet
      isVisible
      title={t('concerns.title')}
      message={t('concerns.message')}
      label={t('concerns.label')}
      placeholder={t('concerns.placeholder')}
      characterLimit={NOTE_CHARACTER_LIMIT}
      confirmLabel={t('concerns.confirm')}
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={submitResolution}
      onClose={onClose}
    >
      <NoticeCard
        icon={TriangleAlert}
        tone="danger"
        title={concern.client_name}
        message={concern.body}
      />
    </PromptSheet>
  );
}
