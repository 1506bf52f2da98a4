import { captureWithText } from '../support/capture-state';
import { test } from '../support/fixtures';
import { createCorrection, createOpenVisit } from '../support/visit-builders';
import { fillVisitNote } from '../support/visit-steps';

test('draft of a visit that a correction closed', async ({ coordinator, worker, openPhone }) => {
  const job = await createOpenVisit(coordinator, { worker });
  const phone = await openPhone(worker);
  await phone.pressButton('Check out');
  await fillVisitNote(phone, 'Ate well.');
  await phone.pressButton('Back');

  await createCorrection(coordinator, job, null);

  await captureWithText(phone, 'Draft, not sent yet', 'schedule-unsent-draft');
});
