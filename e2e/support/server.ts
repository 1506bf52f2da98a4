import { expect } from '@playwright/test';

import { callOperation } from './stack';

interface Mail {
  subject: string;
  text: string;
  html: string;
}

/** Runs a Celery task to completion, such as `doorstep.jobs.tasks.mark_missed_jobs`. */
export function runTask(taskPath: string, ...args: unknown[]): Promise<unknown> {
  return callOperation('run_task', { task_path: taskPath, args });
}

/** Runs `manage.py` with `args` and returns its standard output. */
export function runManageCommand(...args: string[]): Promise<string> {
  return callOperation('run_manage_command', { args });
}

export function listMail(recipient: string): Promise<Mail[]> {
  return callOperation('list_mail', { recipient });
}

/** Waits for the mail at `index` among those sent to `recipient`. `link` is its first URL. */
export async function waitForMail(recipient: string, index = 0): Promise<Mail & { link: string }> {
  await expect
    .poll(async () => (await listMail(recipient)).length, `count of mail to ${recipient}`)
    .toBeGreaterThan(index);
  const mail = (await listMail(recipient))[index]!;
  return { ...mail, link: mail.text.match(/https?:\/\/\S+/)?.[0] ?? '' };
}
