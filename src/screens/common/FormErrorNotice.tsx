import { useFormikContext } from 'formik';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { NoticeCard } from '../../components/cards/NoticeCard';

/** Shows the message that `showSubmitError` left in the form's status. */
export function FormErrorNotice(): ReactElement | null {
  const { status } = useFormikContext();

  return typeof status === 'string' ? (
    <NoticeCard isAlert tone="danger" icon={CircleAlert} message={status} />
  ) : null;
}
