import { buildJob } from '../../../../dev/testing/api-builders';
import { buildJobValues, type JobFormValues } from '../../../services/jobs/job-form-values';
import { validateJobForm } from './job-form-validator';

function validateChanges(changes: Partial<JobFormValues>) {
  const times = { date: '2027-01-08', start_time: '09:00', end_time: '10:00' };
  return validateJobForm({ ...buildJobValues(buildJob()), ...times, ...changes });
}

function buildTasks(labels: string[]) {
  return labels.map((label, index) => ({ key: String(index), label }));
}

it('requires a client and a worker', () => {
  expect(Object.keys(validateChanges({ client_id: '', worker_id: '' }))).toEqual([
    'client_id',
    'worker_id',
  ]);
});

it.each([
  ['09:14', /at least 15\smin/],
  ['21:01', /at most 12\sh/],
])('refuses a job from 09:00 to %s', (endTime, expected) => {
  expect(validateChanges({ end_time: endTime }).end_time).toMatch(expected);
});

it('reports a long task at its own index, after a blank one', () => {
  const errors = validateChanges({ tasks: buildTasks([' ', 'x'.repeat(121)]) });

  expect(errors.tasks).toEqual([undefined, { label: 'Use 120 characters or fewer.' }]);
});

it('counts a task label in code points', () => {
  expect(validateChanges({ tasks: buildTasks(['🙂'.repeat(120)]) })).toEqual({});
});

it('refuses more than 50 tasks', () => {
  expect(validateChanges({ tasks: buildTasks(Array(51).fill('Lunch')) }).tasks).toMatch('50');
});

it('requires a weekday for a repeating job', () => {
  expect(validateChanges({ repeat: 'weekly' })).toEqual({ weekdays: 'Choose at least one day.' });
});

it('refuses a last day before the first', () => {
  const errors = validateChanges({ repeat: 'weekly', weekdays: [4], end_date: '2027-01-07' });

  expect(Object.keys(errors)).toEqual(['end_date']);
});
