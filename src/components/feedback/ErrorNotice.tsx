import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { NoticeCard } from '../cards/NoticeCard';

export function ErrorNotice({ message }: { message: string | undefined }): ReactNode {
  return message === undefined ? null : (
    <NoticeCard isAlert tone="danger" icon={TriangleAlert} message={message} />
  );
}
