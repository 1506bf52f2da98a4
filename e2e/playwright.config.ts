import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './support/base-config';

export default defineConfig(createBaseConfig('e2e-results'), {
  testIgnore: ['benchmarks/**', 'screenshots/**'],
});
