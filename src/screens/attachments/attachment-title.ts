import { i18n } from '../../i18n/i18n';
import type { Attachment } from '../../services/api/generated/types.gen';

/** `index` is the attachment's position in the result of `sortAttachments`. */
export function getAttachmentTitle(attachment: Attachment, index: number): string {
  return attachment.kind === 'photo'
    ? i18n.t('attachments:photoTitle', { number: index + 1 })
    : i18n.t('attachments:signatureTitle', { name: attachment.signer_name });
}
