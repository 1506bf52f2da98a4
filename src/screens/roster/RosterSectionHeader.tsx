import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/buttons/TextButton';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { isUnstartedJob } from '../../domain/job-booking';
import { useFormatters } from '../../hooks/useFormatters';
import type { RosterSection } from '../../services/jobs/roster-sections';
import { spacing } from '../../themes/sizes';

export function RosterSectionHeader({ section }: { section: RosterSection }): ReactElement {
  const { t } = useTranslation('roster');
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const { date, workerId, workerName, data: jobs } = section;
  const title = workerName ?? formatDay(date, 'long');

  return (
    <SectionHeader
      isInList
      title={title}
      detail={jobs.length === 0 ? t('total_zero') : undefined}
      trailing={
        workerId !== '' &&
        jobs.some(isUnstartedJob) && (
          <TextButton
            isCompact
            icon={ArrowRightLeft}
            label={t('cover')}
            aria-label={t('coverLabel', { title })}
            onPress={() => navigation.navigate('Reassignment', { workerId, date })}
            style={styles.button}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The tap target reaches into the header's padding instead of adding to it.
  button: { marginVertical: -spacing.md },
});
