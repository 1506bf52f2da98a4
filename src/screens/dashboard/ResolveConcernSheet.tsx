import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/toast-context';
import { getCharacterLimit } from '../../components/forms/form-validator';
import { PromptSheet } from '../../components/sheets/PromptSheet';
import { useRequestId } from '../../hooks/useRequestId';
import { useResolveConcernMutation } from '../../redux/api/concerns-api';
import { getErrorMessage } from '../../services/api/error-message';
import type { OpenConcern } from '../../services/api/generated/types.gen';
import { zNoteTextRequest } from '../../services/api/generated/zod.gen';

const NOTE_CHARACTER_LIMIT = getCharacterLimit(zNoteTextRequest.shape.body);

interface ResolveConcernSheetProps {
  concern: Pick<OpenConcern, 'id' | 'client_name'>;
  onClose(): void;
}

/** Open while mounted. */
export function ResolveConcernSheet({ concern, onClose }: ResolveConcernSheetProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { showToast } = useToast();
  const [resolveConcern, { isLoading, error }] = useResolveConcernMutation();
  const getRequestId = useRequestId();

  async function submitResolution(body: string): Promise<void> {
    const result = await resolveConcern({ concernId: concern.id, id: getRequestId(body), body });
    if (result.error === undefined) {
      onClose();
      showToast(t('concerns.success'));
    }
  }

  return (
    <PromptSheet
      isVisible
      title={t('concerns.title')}
      message={t('concerns.message', { client: concern.client_name })}
      label={t('concerns.label')}
      placeholder={t('concerns.placeholder')}
      characterLimit={NOTE_CHARACTER_LIMIT}
      confirmLabel={t('concerns.confirm')}
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={submitResolution}
      onClose={onClose}
    />
  );
}
