import type { Phone } from './phone';
import { chooseOption, chooseTime } from './screen-steps';

/** Opens a new job and fills in the default client and worker, for an hour from `startTime`. */
export async function fillNewJob(phone: Phone, startTime: string) {
  await phone.page.getByRole('button', { name: 'New job', exact: true }).last().click();
  await chooseOption(phone, 'Client', 'Margaret Hale');
  await chooseOption(phone, 'Worker', 'Maya Okafor');
  await chooseTime(phone, 'Start', startTime);
}
