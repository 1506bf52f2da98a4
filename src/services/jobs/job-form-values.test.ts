import { buildJob } from '../../../dev/testing/api-builders';
import { buildJobValues, rebaseEdits } from './job-form-values';

const oldValues = { ...buildJobValues(buildJob()), start_time: '09:00', end_time: '10:00' };
const editedValues = { ...oldValues, end_time: '10:30' };

describe('rebaseEdits', () => {
  it('takes the new value of a field that was not edited', () => {
    const values = rebaseEdits(editedValues, oldValues, { ...oldValues, service_type: 'Respite' });

    expect(values).toMatchObject({ end_time: '10:30', service_type: 'Respite' });
  });

  it('does not combine an edited end with a new start', () => {
    const newValues = { ...oldValues, start_time: '14:00', end_time: '15:00' };

    expect(rebaseEdits(editedValues, oldValues, newValues)).toEqual(editedValues);
  });
});
