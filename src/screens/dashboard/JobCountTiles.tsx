import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '../../components/cards/StatTile';
import { Grid } from '../../components/layout/Grid';
import type { JobCounts, JobFilter } from '../../domain/day-overview';

const TILES = [
  { name: 'late', tone: 'danger' },
  { name: 'flagged', tone: 'warning' },
  { name: 'in_progress', tone: 'success' },
] as const;

const MIN_TILE_WIDTH = 76;
const UNKNOWN_COUNT = '–';

interface JobCountTilesProps {
  /** Undefined until the day has loaded. */
  counts: JobCounts | undefined;
  filter: JobFilter | null;
  onToggle?(filter: JobFilter): void;
}

export function JobCountTiles({ counts, filter, onToggle }: JobCountTilesProps): ReactElement {
  const { t } = useTranslation('dashboard');

  return (
    <Grid minCellWidth={MIN_TILE_WIDTH}>
      {TILES.map(({ name, tone }) => (
        <StatTile
          key={name}
          value={counts?.[name] ?? UNKNOWN_COUNT}
          label={t(`counts.${name}`)}
          tone={counts?.[name] ? tone : 'neutral'}
          isSelected={filter === name}
          onPress={onToggle && (() => onToggle(name))}
        />
      ))}
    </Grid>
  );
}
