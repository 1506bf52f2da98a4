import moment from 'moment';

import type { Account } from './accounts';
import { getLocalTime } from './builders';
import type { Phone } from './phone';

export async function fillField(phone: Phone, name: string, text: string): Promise<void> {
  await phone.page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function chooseOption(phone: Phone, fieldLabel: string, name: string): Promise<void> {
  await phone.pressButton(new RegExp(`^${fieldLabel},`));
  await phone.page.getByRole('option', { name }).click();
  await phone.page.getByRole('option', { name }).waitFor({ state: 'detached' });
}

export async function openPeople(
  phone: Phone,
  section: 'Clients' | 'Workers' = 'Clients',
): Promise<void> {
  await phone.page.getByRole('tab', { name: 'People' }).click();
  await phone.page.getByRole('tab', { name: section }).click();
}

export async function openClient(phone: Phone, name: string): Promise<void> {
  await openPeople(phone);
  await phone.page.getByRole('searchbox', { name: 'Search clients' }).fill(name);
  await phone.pressButton(new RegExp(name));
}

export async function openWorker(phone: Phone, name: string): Promise<void> {
  await openPeople(phone, 'Workers');
  await phone.pressButton(new RegExp(name));
}

/** Books three weekly jobs, from tomorrow. */
export async function createWeeklySeries(
  coordinator: Account,
  { worker, client }: Record<'worker' | 'client', { id: string }>,
): Promise<void> {
  const start = moment(getLocalTime('14:00', 1));
  await coordinator.api.post('/series', {
    client_id: client.id,
    worker_id: worker.id,
    scheduled_start: start,
    scheduled_end: getLocalTime('15:00', 1),
    time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    interval_weeks: 1,
    weekdays: [start.isoWeekday() - 1],
    end_date: start.clone().add(2, 'weeks').format('YYYY-MM-DD'),
  });
}
