import ruleCases from '../../server/doorstep/visits/tests/rule_cases.json';
import { applyEventToStatus } from './job-status';

it.each(ruleCases.status_transitions)('agrees with the server: $name', ruleCase => {
  const initialProgress = { status: ruleCase.status, attendance_status: 'none' };

  const progress = ruleCase.event_kinds.reduce(applyEventToStatus, initialProgress);

  expect(progress).toEqual({
    status: ruleCase.expected_status,
    attendance_status: ruleCase.expected_attendance,
  });
});
