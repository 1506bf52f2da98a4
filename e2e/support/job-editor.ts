import moment from 'moment';

import type { Account } from './accounts';
import type { Phone } from './phone';
import { chooseTime } from './screen-steps';

export async function chooseOption(phone: Phone, fieldLabel: string, optionName: string) {
  await phone.pressButton(new RegExp(`^${fieldLabel}, `));
  await phone.page.getByRole('option', { name: optionName }).click();
}

/** Opens a new job and fills in the default client and worker, for an hour from `startTime`. */
export async function fillNewJob(phone: Phone, startTime: string) {
  await phone.page.getByRole('button', { name: 'New job', exact: true }).last().click();
  await chooseOption(phone, 'Client', 'Margaret Hale');
  await chooseOption(phone, 'Worker', 'Maya Okafor');
  await chooseTime(phone, 'Start', startTime);
}

/** Creates a series of one-hour jobs, by default weekly on the weekday of `start`. */
export function createSeries(
  coordinator: Account,
  options: { client: { id: string }; worker: { id: string }; start: Date; weekdays?: number[] },
) {
  const { client, worker, start, weekdays = [moment(start).isoWeekday() - 1] } = options;
  return coordinator.api.post('/series', {
    client_id: client.id,
    worker_id: worker.id,
    scheduled_start: start,
    scheduled_end: moment(start).add(1, 'hour'),
    time_zone: process.env.E2E_TIME_ZONE,
    interval_weeks: 1,
    weekdays,
  });
}
