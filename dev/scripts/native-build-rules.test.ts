import { findAutolinkingErrors, findBundleErrors } from './native-build-rules';

const validBundle = {
  sourcePaths: ['index.js', 'node_modules/library/dev/index.js'],
  bytecodeBytes: 10_000_000,
};

it('accepts a bundle at the size limit', () => {
  expect(findBundleErrors(validBundle)).toEqual([]);
});

it('rejects bytecode over 10 MB', () => {
  const errors = findBundleErrors({ ...validBundle, bytecodeBytes: 10_000_001 });

  expect(errors).toEqual([expect.stringContaining('10000001 bytes')]);
});

it('rejects a module from dev/', () => {
  const errors = findBundleErrors({
    ...validBundle,
    sourcePaths: ['index.js', 'dev/accounts.json'],
  });

  expect(errors).toEqual([expect.stringContaining('dev/accounts.json')]);
});

it('rejects absolute source paths, which would hide a module from dev/', () => {
  expect(findBundleErrors({ ...validBundle, sourcePaths: ['/app/index.js'] })).toHaveLength(1);
});

it('rejects a library that is linked on one platform only', () => {
  const config = { dependencies: { library: { platforms: { android: {}, ios: null } } } };

  expect(findAutolinkingErrors(config, ['library'])).toEqual(['library is not autolinked on ios.']);
});
