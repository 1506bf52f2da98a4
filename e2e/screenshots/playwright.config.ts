import { defineConfig } from '@playwright/test';

import { createBaseConfig } from '../support/base-config';

export default defineConfig(createBaseConfig('screenshot-results'), {
  timeout: 300_000,
  use: { deviceScaleFactor: Number(process.env.IMAGE_SCALE ?? 1), screenshot: 'off' },
});
