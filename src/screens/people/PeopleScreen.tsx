import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { TabHeader } from '../../components/headers/TabHeader';
import { Screen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/selectors/SegmentedControl';
import { spacing } from '../../themes/sizes';
import type { TabScreenProps } from '../../types/navigation';
import { SyncBanner } from '../common/SyncBanner';
import { ClientList } from './list/ClientList';
import { WorkerList } from './list/WorkerList';

const SECTIONS = ['clients', 'workers'] as const;

export function PeopleScreen({ navigation, route }: TabScreenProps<'People'>): ReactElement {
  const { t } = useTranslation('people');
  const section = route.params?.section ?? 'clients';

  function openEmptyEditor(): void {
    navigation.navigate(section === 'clients' ? 'ClientEditor' : 'WorkerEditor', {});
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          accessory={
            <IconButton
              icon={UserPlus}
              tone="primary"
              label={t(`${section}.add`)}
              onPress={openEmptyEditor}
            />
          }
        />
      }
      banner={<SyncBanner />}
    >
      <View style={styles.sections}>
        <SegmentedControl
          label={t('title')}
          options={SECTIONS.map(value => ({ value, label: t(`${value}.title`) }))}
          value={section}
          onChange={value => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'clients' ? (
        <ClientList onAdd={openEmptyEditor} />
      ) : (
        <WorkerList onAdd={openEmptyEditor} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
});
