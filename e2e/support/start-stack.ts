import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FullConfig } from '@playwright/test';
import type { PreviewServer } from 'vite';

import { PYTHON_PATH, VITE_CONFIG_PATH } from '../../dev/scripts/paths';
import { findFreePort, waitForPort } from '../../dev/scripts/ports';
import { getServerEnvironment, requireServerPackages } from '../../dev/scripts/server-process';
import type { Stack } from './stack';

const START_TIMEOUT_MS = 180_000;

/** Starts server/run_stack.py, which removes the whole stack when this process closes its stdin. */
function spawnSupervisor(stack: Stack, smtpPort: number, logPath: string): ChildProcess {
  const runDirectory = path.dirname(stack.controlSocketPath);
  const runName = `doorstep_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  databaseUrl.pathname = `/${runName}`;
  mkdirSync(path.dirname(logPath), { recursive: true });

  return spawn(PYTHON_PATH, ['-m', 'e2e.support.server.run_stack', stack.controlSocketPath], {
    // A process group of its own keeps Ctrl-C from interrupting the teardown.
    detached: true,
    stdio: ['pipe', 'pipe', openSync(logPath, 'a')],
    env: {
      ...getServerEnvironment(),
      DJANGO_SETTINGS_MODULE: 'e2e.support.server.settings',
      DATABASE_URL: databaseUrl.href,
      REDIS_KEY_PREFIX: runName,
      MEDIA_ROOT: path.join(runDirectory, 'media'),
      EMAIL_URL: `smtp://127.0.0.1:${smtpPort}`,
      PUBLIC_URL: stack.apiUrl,
      MAGIC_LINK_URL: `${stack.previewUrl}/magic-link`,
    },
  });
}

async function servePreview(outDir: string): Promise<PreviewServer> {
  const { preview } = await import('vite');
  mkdirSync(outDir);
  return preview({
    configFile: VITE_CONFIG_PATH,
    build: { outDir },
    preview: { host: '127.0.0.1', port: await findFreePort() },
  });
}

async function buildPreview(outDir: string, apiUrl: string): Promise<void> {
  const { build } = await import('vite');
  process.env.VITE_API_URL = apiUrl;
  await build({ configFile: VITE_CONFIG_PATH, logLevel: 'error', build: { outDir } });
}

export default async function startStack(config: FullConfig): Promise<() => Promise<void>> {
  requireServerPackages();
  const runDirectory = mkdtempSync(path.join(tmpdir(), 'doorstep-e2e-'));
  const previewDirectory = path.join(runDirectory, 'preview');
  const logPath = path.join(config.projects[0]!.outputDir, 'server.log');
  const previewServer = await servePreview(previewDirectory);
  const [apiPort, smtpPort] = await Promise.all([findFreePort(), findFreePort()]);
  const stack: Stack = {
    apiUrl: `http://127.0.0.1:${apiPort}`,
    previewUrl: new URL(previewServer.resolvedUrls!.local[0]!).origin,
    controlSocketPath: path.join(runDirectory, 'control.sock'),
  };
  process.env.E2E_STACK = JSON.stringify(stack);

  const supervisor = spawnSupervisor(stack, smtpPort, logPath);
  const supervisorExit = once(supervisor, 'exit');
  const startup = new AbortController();
  supervisor.on('exit', () => startup.abort());
  const startupTimer = setTimeout(() => startup.abort(), START_TIMEOUT_MS);

  async function stopStack(): Promise<void> {
    supervisor.stdin!.end();
    await Promise.all([supervisorExit, previewServer.close()]);
  }

  try {
    await buildPreview(previewDirectory, stack.apiUrl);
    await once(supervisor.stdout!, 'data', { signal: startup.signal });
    await waitForPort(apiPort, startup.signal);
  } catch (cause) {
    await stopStack();
    throw new Error(`The test stack did not start.\n${readFileSync(logPath, 'utf8')}`, { cause });
  } finally {
    clearTimeout(startupTimer);
  }
  return stopStack;
}
