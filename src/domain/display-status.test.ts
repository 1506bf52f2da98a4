import { getDisplayStatus } from './display-status';

const baseJob = {
  scheduled_start: '2027-01-08T09:00:00Z',
  scheduled_end: '2027-01-08T10:00:00Z',
  is_voided: false,
};

it.each([
  ['scheduled', 'none', '09:14', 'scheduled'],
  ['scheduled', 'none', '09:15', 'late'],
  ['in_progress', 'checked_in', '11:00', 'in_progress'],
  ['in_progress', 'checked_in', '11:01', 'overdue'],
  ['missed', 'none', '12:00', 'missed'],
  ['missed', 'checked_out', '12:00', 'attended_late'],
  ['cancelled', 'none', '09:30', 'cancelled'],
  ['cancelled', 'checked_in', '09:30', 'in_progress'],
] as const)(
  'shows a %s job with attendance %s at %s as %s',
  (status, attendance, time, expected) => {
    const job = { ...baseJob, status, attendance_status: attendance };

    expect(getDisplayStatus(job, Date.parse(`2027-01-08T${time}:00Z`))).toBe(expected);
  },
);

it('does not show a voided visit as completed', () => {
  const job = {
    ...baseJob,
    status: 'completed',
    attendance_status: 'checked_out',
    is_voided: true,
  } as const;

  expect(getDisplayStatus(job, Date.parse(job.scheduled_end))).toBe('missed');
});
