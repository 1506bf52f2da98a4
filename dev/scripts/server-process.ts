import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { exitWithError } from './exit-with-error';
import { OUTPUT_DIRECTORY, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

export function getServerEnvironment(): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'dev.server.settings',
    PYTHONPATH: [ROOT_DIRECTORY, SERVER_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    // Poetry installs no bytecode, and compiling it again would dominate every process start.
    PYTHONDONTWRITEBYTECODE: '',
    PYTHONPYCACHEPREFIX: path.join(OUTPUT_DIRECTORY, 'pycache'),
  };
}

export function requireServerPackages(): void {
  if (!existsSync(path.join(path.dirname(PYTHON_PATH), 'daphne'))) {
    exitWithError("The server's packages are not installed. Run: poetry -C server install");
  }
}

/** Runs Python with the development settings. Exits this process with its status on failure. */
export function runPython(args: string[]): void {
  requireServerPackages();
  const { status } = spawnSync(PYTHON_PATH, args, {
    // npm sets INIT_CWD to the caller's directory, to which file arguments are relative.
    cwd: process.env.INIT_CWD,
    env: getServerEnvironment(),
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function runManageCommand(args: string[]): void {
  runPython([path.join(SERVER_DIRECTORY, 'manage.py'), ...args]);
}
