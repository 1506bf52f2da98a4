import { z } from 'zod';

import { baseApi } from './base-api';

const DOWNLOAD_TIMEOUT_MS = 60_000;

const attachmentsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // The image loaders cache a remote URL on disk, unencrypted. A data URL stays in memory.
    getAttachmentDataUrl: build.query<string, string>({
      query: attachmentId => ({
        path: `/attachments/${attachmentId}`,
        isBinary: true,
        schema: z.string(),
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      }),
      // Files are immutable, so only a failed download is repeated after a reconnect.
      providesTags: (_dataUrl, error) => (error ? ['job'] : []),
    }),
  }),
});

export const { useGetAttachmentDataUrlQuery } = attachmentsApi;
