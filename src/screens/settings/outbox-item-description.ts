import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconComponent } from '../../components/icons/Icon';
import type { NoteDraft } from '../../domain/note-draft';
import type { OutboxItem } from '../../domain/outbox-item';
import { i18n } from '../../i18n/i18n';

interface OutboxItemDescription {
  icon: IconComponent;
  title: string;
}

const t = i18n.getFixedT(null, 'sync');

export function describeNote(concern: NoteDraft['concern']): OutboxItemDescription {
  return concern === null
    ? { icon: FileText, title: t('items.note') }
    : { icon: TriangleAlert, title: t('items.concern') };
}

export function describeOutboxItem({ table, payload }: OutboxItem): OutboxItemDescription {
  switch (table) {
    case 'events':
      return {
        icon: payload.kind === 'check_in' ? LogIn : LogOut,
        title: t(`items.${payload.kind}`),
      };
    case 'task_results':
      return { icon: ListChecks, title: t(`items.task.${payload.result}`) };
    case 'notes':
      return describeNote(payload.concern);
    case 'photos':
      return { icon: Camera, title: t('items.photo') };
    case 'signatures':
      return { icon: Signature, title: t('items.signature') };
    case 'messages':
      return { icon: MessageCircle, title: t('items.message') };
  }
}
