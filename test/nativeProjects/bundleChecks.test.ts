import {findViolations} from '../../scripts/bundleChecks';

const VALID_BUNDLE = {
  bytecodeByteCount: 8_999_999,
  sourcePaths: ['index.js', 'node_modules/library/dev/index.js'],
};

it('accepts app and library code under the size limit', () => {
  expect(findViolations(VALID_BUNDLE)).toEqual([]);
});

it.each(['dev/index.tsx', 'test/fakes/index.ts', 'server/src/index.ts'])(
  'rejects %s',
  sourcePath => {
    const bundle = {...VALID_BUNDLE, sourcePaths: ['index.js', sourcePath]};

    expect(findViolations(bundle)).toEqual([
      expect.stringContaining(sourcePath),
    ]);
  },
);

it('rejects source paths that are not relative to the repository', () => {
  const bundle = {...VALID_BUNDLE, sourcePaths: ['../other/index.js']};

  expect(findViolations(bundle)).toEqual([
    expect.stringContaining('entry file'),
  ]);
});

it('rejects 9 MB of bytecode', () => {
  const bundle = {...VALID_BUNDLE, bytecodeByteCount: 9_000_000};

  expect(findViolations(bundle)).toEqual([
    expect.stringContaining('bytecodeByteCount'),
  ]);
});
