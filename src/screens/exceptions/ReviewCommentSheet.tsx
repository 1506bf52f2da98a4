import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/toast-context';
import { getCharacterLimit } from '../../components/forms/form-validator';
import { PromptSheet } from '../../components/sheets/PromptSheet';
import { useReviewEventMutation } from '../../redux/api/exceptions-api';
import { getErrorMessage } from '../../services/api/error-message';
import { zEventReviewRequest } from '../../services/api/generated/zod.gen';
import type { ExceptionSheetProps } from './sheet-props';

const COMMENT_CHARACTER_LIMIT = getCharacterLimit(
  zEventReviewRequest.shape.review_comment.unwrap().unwrap(),
);
const REVIEWS_BY_ACTION = { accept: 'accepted', query: 'queried' } as const;

export function ReviewCommentSheet({
  event,
  action,
  onClose,
}: ExceptionSheetProps & { action: 'accept' | 'query' }): ReactElement {
  const { t } = useTranslation('exceptions');
  const { showToast } = useToast();
  const [reviewEvent, { isLoading, error }] = useReviewEventMutation();
  const names = { worker: event.worker_name, client: event.client_name };

  async function submitReview(comment: string): Promise<void> {
    const result = await reviewEvent({
      eventId: event.id,
      review: REVIEWS_BY_ACTION[action],
      review_comment: comment,
    });
    if (result.error === undefined) {
      onClose();
      showToast(t(`${action}.success`, names));
    }
  }

  return (
    <PromptSheet
      isVisible
      title={t(`${action}.title`)}
      message={t(`${action}.message`, names)}
      label={t(`${action}.label`)}
      placeholder={t(`${action}.placeholder`)}
      characterLimit={COMMENT_CHARACTER_LIMIT}
      confirmLabel={t(`${action}.confirm`)}
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={submitReview}
      onClose={onClose}
    />
  );
}
