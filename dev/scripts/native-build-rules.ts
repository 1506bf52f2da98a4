const MAX_BYTECODE_BYTES = 10_000_000;

/** The part of the output of `react-native config` that the check reads. */
export interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

interface ReleaseBundle {
  /** Relative to the repository root. */
  sourcePaths: string[];
  bytecodeBytes: number;
}

export function findAutolinkingErrors(config: AutolinkingConfig, libraryNames: string[]): string[] {
  return libraryNames.flatMap(libraryName =>
    ['android', 'ios']
      .filter(platform => !config.dependencies[libraryName]?.platforms[platform])
      .map(platform => `${libraryName} is not autolinked on ${platform}.`),
  );
}

export function findBundleErrors({ sourcePaths, bytecodeBytes }: ReleaseBundle): string[] {
  const errors = sourcePaths
    .filter(sourcePath => sourcePath.startsWith('dev/'))
    .map(sourcePath => `The release bundle contains ${sourcePath}.`);
  if (!sourcePaths.includes('index.js')) {
    errors.push('sourcePaths lacks index.js, so its paths are not relative to the repository.');
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(`The bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
  return errors;
}
