import { buildJob } from '../../../dev/testing/api-builders';
import { buildJobValues } from './job-form-values';
import { buildFollowingValues, buildJobChanges } from './job-requests';

const savedValues = { ...buildJobValues(buildJob()), date: '2027-01-08', weekdays: [4] };

describe('buildJobChanges', () => {
  it('returns only the edited fields', () => {
    const changes = buildJobChanges({ ...savedValues, service_type: ' Respite ' }, savedValues);

    expect(changes).toEqual({ service_type: 'Respite' });
  });

  it('returns both times for a new date', () => {
    const changes = buildJobChanges({ ...savedValues, date: '2027-01-09' }, savedValues);

    expect(Object.keys(changes)).toEqual(['scheduled_start', 'scheduled_end']);
  });
});

describe('buildFollowingValues', () => {
  const movedValues = { ...savedValues, date: '2027-01-09' };

  it('moves the weekday with the date', () => {
    expect(buildFollowingValues(movedValues, savedValues).weekdays).toEqual([5]);
  });

  it('keeps weekdays that the user edited', () => {
    expect(buildFollowingValues({ ...movedValues, weekdays: [1] }, savedValues).weekdays).toEqual([
      1,
    ]);
  });
});
