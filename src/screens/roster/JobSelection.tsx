import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/buttons/TextButton';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { CheckboxRow } from '../../components/list-items/CheckboxRow';
import { ListGroup } from '../../components/list-items/ListGroup';
import { useFormatters } from '../../hooks/useFormatters';
import type { JobSummary } from '../../services/api/generated/types.gen';
import { spacing } from '../../themes/sizes';

interface JobSelectionProps {
  jobs: JobSummary[];
  selectedJobIds: string[];
  onChange(jobIds: string[], isSelected: boolean): void;
}

export function JobSelection({ jobs, selectedJobIds, onChange }: JobSelectionProps): ReactElement {
  const { t } = useTranslation('roster');
  const { formatDayAndTimeRange } = useFormatters();
  const jobIds = jobs.map(job => job.id);
  const areAllSelected = selectedJobIds.length === jobIds.length;

  return (
    <>
      <SectionHeader
        title={t('reassignment.jobs')}
        trailing={
          <TextButton
            isCompact
            label={t(areAllSelected ? 'reassignment.selectNone' : 'reassignment.selectAll')}
            onPress={() => onChange(jobIds, !areAllSelected)}
            style={styles.button}
          />
        }
      />
      <ListGroup>
        {jobs.map(job => (
          <CheckboxRow
            key={job.id}
            title={job.client_name}
            titleWeight="bold"
            subtitle={formatDayAndTimeRange(job.scheduled_start, job.scheduled_end)}
            value={selectedJobIds.includes(job.id)}
            onChange={isSelected => onChange([job.id], isSelected)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -spacing.sm },
});
