import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/cards/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { getConfirmedCoordinates } from '../../domain/geofence';
import { useJob } from '../../hooks/useJob';
import type { ScreenProps } from '../../types/navigation';
import { JobUnavailable } from '../common/JobUnavailable';
import { Destination } from './Destination';
import { NavigationAppButton } from './NavigationAppButton';
import { RouteMap } from './RouteMap';

export function RouteScreen({ route }: ScreenProps<'Route'>): ReactElement {
  const { t } = useTranslation('route');
  const { job, ...loadStatus } = useJob(route.params.jobId);

  if (job === undefined) {
    return <JobUnavailable title={t('title')} loadStatus={loadStatus} />;
  }
  const home = getConfirmedCoordinates(job.client);
  if (home !== null) {
    return <RouteMap job={job} home={home} />;
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('title')} />}
      footer={<NavigationAppButton destination={job.client.address} />}
    >
      <Card>
        <Destination job={job} />
      </Card>
      <EmptyState
        icon={MapPinOff}
        tone="info"
        title={t('noCoordinates.title')}
        message={t('noCoordinates.message')}
      />
    </ScrollScreen>
  );
}
