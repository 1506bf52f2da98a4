import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/badges/Avatar';
import { ListRow } from '../../../components/list-items/ListRow';
import { IconText } from '../../../components/texts/IconText';
import { useProfile } from '../../../hooks/useProfile';
import type { Worker } from '../../../services/api/generated/types.gen';

export const WorkerRow = memo(({ worker }: { worker: Worker }): ReactElement => {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const isOwnAccount = useProfile().id === worker.id;
  const name = worker.display_name;
  const isInvited = worker.active && worker.invitation_pending;

  return (
    <ListRow
      title={isOwnAccount ? t('workers.ownName', { name }) : name}
      subtitle={t(`roles.${worker.role}.label`)}
      leading={<Avatar name={name} size="sm" />}
      onPress={() => navigation.navigate('WorkerEditor', { workerId: worker.id })}
    >
      {isInvited && (
        <IconText icon={Mail} color="info" weight="medium" text={t('workers.invited')} />
      )}
    </ListRow>
  );
});
