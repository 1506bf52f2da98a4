import { type ReactNode, useState } from 'react';

import { readPhotoDraft } from '../../redux/attachments/attachment-thunks';
import { useAppDispatch } from '../../redux/hooks';
import { PhotoReview } from './PhotoReview';

export function PhotoReviewScreen(): ReactNode {
  const dispatch = useAppDispatch();
  // A copy in state keeps the photo visible during the closing transition, after its removal.
  const [draft, setDraft] = useState(() => dispatch(readPhotoDraft()));

  return draft && <PhotoReview key={draft.id} draft={draft} onRetake={setDraft} />;
}
