import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Row } from '../../components/layout/Row';
import { sortAttachments } from '../../domain/attachments';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { useTheme } from '../../themes/theme-context';
import { getAttachmentTitle } from './attachment-title';
import { AttachmentThumbnail } from './AttachmentThumbnail';

/** Fits "Not sent" and its icon at the default text size. */
const MIN_CELL_WIDTH = 92;
const SIGNATURE_COLUMN_SPAN = 2;

/** A grid of thumbnails that spans the page between its margins. */
export function AttachmentList({ job }: { job: ProjectedJob }): ReactElement {
  const { spacing, textScale } = useTheme();
  const { width } = useWindowDimensions();
  const gridWidth = width - 2 * spacing.page;
  const columnCount = Math.max(
    SIGNATURE_COLUMN_SPAN,
    Math.floor(gridWidth / (MIN_CELL_WIDTH * textScale)),
  );
  const columnWidth = Math.floor((gridWidth + spacing.sm) / columnCount);

  return (
    <Row isWrapping align="flex-start" style={{ rowGap: spacing.sm }}>
      {sortAttachments(job.attachments).map((attachment, index) => {
        const columnSpan = attachment.kind === 'signature' ? SIGNATURE_COLUMN_SPAN : 1;
        return (
          <AttachmentThumbnail
            key={attachment.id}
            attachment={attachment}
            title={getAttachmentTitle(attachment, index)}
            width={columnSpan * columnWidth - spacing.sm}
            height={columnWidth - spacing.sm}
          />
        );
      })}
    </Row>
  );
}
