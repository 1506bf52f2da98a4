import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import type { Stroke } from '../../domain/signature';
import { useGetAttachmentDataUrlQuery } from '../../redux/api/attachments-api';
import { useAppDispatch } from '../../redux/hooks';
import { readAttachmentContent } from '../../redux/outbox/outbox-thunks';

export type AttachmentSource = { uri: string } | { strokes: Stroke[] };

interface AttachmentSourceResult {
  source: AttachmentSource | undefined;
  /** Undefined while a download is in flight. */
  error: unknown;
  refetch(): void;
}

export function toJpegSource(jpegBase64: string): AttachmentSource {
  return { uri: `data:image/jpeg;base64,${jpegBase64}` };
}

/** Reads an unsent attachment from the outbox, and downloads any other. */
export function useAttachmentSource(attachmentId: string): AttachmentSourceResult {
  const dispatch = useAppDispatch();
  const localSource = useMemo(() => {
    const content = dispatch(readAttachmentContent(attachmentId));
    return content && 'content_base64' in content ? toJpegSource(content.content_base64) : content;
  }, [dispatch, attachmentId]);
  const query = useGetAttachmentDataUrlQuery(localSource ? skipToken : attachmentId);
  const uri = query.currentData;

  return {
    source: uri === undefined ? localSource : { uri },
    error: query.isFetching ? undefined : query.error,
    refetch: query.refetch,
  };
}
