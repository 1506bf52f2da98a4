import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '../../../components/buttons/PillButton';
import { Card } from '../../../components/cards/Card';
import { ListRow } from '../../../components/list-items/ListRow';
import { splitAddress } from '../../../domain/job-detail';
import type { JobClient } from '../../../services/api/generated/types.gen';
import { spacing } from '../../../themes/sizes';

interface AddressCardProps {
  client: JobClient;
  onRoutePress(): void;
}

export function AddressCard({ client, onRoutePress }: AddressCardProps): ReactElement {
  const { t } = useTranslation('route');
  const { street, locality } = splitAddress(client);

  return (
    <Card isFlush style={styles.card}>
      <ListRow
        title={street}
        titleWeight="medium"
        subtitle={locality}
        trailing={
          <PillButton
            isCompact
            variant="secondary"
            icon={Navigation}
            label={t('title')}
            onPress={onRoutePress}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
