import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/badges/Chip';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { ListGroup } from '../../../components/list-items/ListGroup';
import { Typography } from '../../../components/texts/Typography';
import { useFormatters } from '../../../hooks/useFormatters';
import type { HandoverNote } from '../../../services/api/generated/types.gen';
import { spacing } from '../../../themes/sizes';

export function HandoverNotes({ notes }: { notes: HandoverNote[] }): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDayAndTime } = useFormatters();

  return notes.length === 0 ? null : (
    <>
      <SectionHeader title={t('handover.title')} />
      <ListGroup>
        {notes.map(note => (
          <Column key={note.id} gap="xs" style={styles.note}>
            <Row isWrapping justify="space-between">
              <Typography variant="label" color="textSecondary">
                {t('handover.author', {
                  name: note.author_name,
                  time: formatDayAndTime(note.occurred_at),
                })}
              </Typography>
              {note.is_concern && (
                <Chip icon={TriangleAlert} tone="warning" label={t('handover.concern')} />
              )}
            </Row>
            <Typography>{note.body}</Typography>
          </Column>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
