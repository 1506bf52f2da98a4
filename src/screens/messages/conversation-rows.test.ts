import { buildMessage } from '../../../dev/testing/api-builders';
import { buildConversationRows } from './conversation-rows';

function listSeparators(localTimes: string[]) {
  const messages = localTimes.map(time => ({
    ...buildMessage({ recorded_at: new Date(time).toISOString() }),
    delivery_status: 'sent' as const,
  }));
  return buildConversationRows(messages).map(row => (row.isFirstOfDay ? row.date : null));
}

it('starts a day at local midnight', () => {
  expect(listSeparators(['2027-01-10T00:01', '2027-01-10T23:59', '2027-01-11T00:01'])).toEqual([
    '2027-01-10',
    null,
    '2027-01-11',
  ]);
});

it('repeats no day for a message that was queued on an earlier day', () => {
  expect(listSeparators(['2027-01-11T09:00', '2027-01-10T17:00', '2027-01-11T09:05'])).toEqual([
    '2027-01-11',
    null,
    null,
  ]);
});
