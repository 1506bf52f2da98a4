/** Checks the parts of a release build that need neither Xcode nor the Android SDK. */
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { exitWithError } from './exit-with-error';
import {
  type AutolinkingConfig,
  findAutolinkingErrors,
  findBundleErrors,
} from './native-build-rules';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';

const BUILD_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'native');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const REACT_NATIVE_CLI_PATH = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
const HERMES_COMPILER_PATH = path.join(
  MODULES_DIRECTORY,
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

/** Returns the command's standard output, or prints all its output and exits if it fails. */
function runCommand(command: string, args: string[]): string {
  const { status, error, stdout, stderr } = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    exitWithError(`${command} ${args.join(' ')} failed:\n${error?.message ?? stdout + stderr}`);
  }
  return stdout;
}

function exitOnErrors(errors: string[]): void {
  if (errors.length > 0) {
    exitWithError(errors.join('\n'));
  }
}

function isNativeLibrary(packageName: string): boolean {
  const fileNames = fs.readdirSync(path.join(MODULES_DIRECTORY, packageName));
  return packageName !== 'react-native' && fileNames.some(name => name.endsWith('.podspec'));
}

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(
    runCommand(process.execPath, [REACT_NATIVE_CLI_PATH, 'config']),
  );
  const libraryNames = Object.keys(dependencies).filter(isNativeLibrary);
  exitOnErrors(findAutolinkingErrors(config, libraryNames));
  console.log(`autolinking: ${libraryNames.length} libraries are linked on both platforms`);
}

function checkCodegen(platform: string): void {
  const outputDirectory = path.join(BUILD_DIRECTORY, platform, 'codegen');
  runCommand(process.execPath, [
    path.join(MODULES_DIRECTORY, 'react-native/scripts/generate-codegen-artifacts.js'),
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  console.log(`${platform}: codegen succeeded`);
}

function checkReleaseBundle(platform: string): void {
  const bundlePath = path.join(BUILD_DIRECTORY, platform, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runCommand(process.execPath, [
    REACT_NATIVE_CLI_PATH,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // The Gradle and Xcode builds also pass unminified code to Hermes.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  // -output-source-map moves debug information out of the bytecode, as in a release build.
  const compilerOptions = ['-emit-binary', '-O', '-w', '-output-source-map'];
  runCommand(HERMES_COMPILER_PATH, [...compilerOptions, '-out', bytecodePath, bundlePath]);

  const sourceMap: { sources: string[] } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sourceMap.sources.map(source => path.relative(ROOT_DIRECTORY, source));
  const bytecodeBytes = fs.statSync(bytecodePath).size;
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${(bytecodeBytes / 1e6).toFixed(2)} MB of bytecode`,
  );
  exitOnErrors(findBundleErrors({ sourcePaths, bytecodeBytes }));
}

fs.rmSync(BUILD_DIRECTORY, { recursive: true, force: true });
checkAutolinking();
for (const platform of ['android', 'ios']) {
  fs.mkdirSync(path.join(BUILD_DIRECTORY, platform), { recursive: true });
  checkCodegen(platform);
  checkReleaseBundle(platform);
}
