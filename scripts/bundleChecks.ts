const BYTECODE_LIMIT_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|server)[\\/]/;

export interface ReleaseBundle {
  bytecodeByteCount: number;
  /** Relative to the repository's root. */
  sourcePaths: string[];
}

/** Returns one message for each release rule that `bundle` violates. */
export function findViolations(bundle: ReleaseBundle): string[] {
  const violations = bundle.sourcePaths
    .filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map(sourcePath => `the bundle must not contain ${sourcePath}`);
  // Paths with another base would pass the check above unnoticed.
  if (!bundle.sourcePaths.includes('index.js')) {
    violations.push('sourcePaths must contain the entry file index.js');
  }
  if (bundle.bytecodeByteCount >= BYTECODE_LIMIT_BYTES) {
    violations.push(
      `bytecodeByteCount must be under ${BYTECODE_LIMIT_BYTES}, received ${bundle.bytecodeByteCount}`,
    );
  }
  return violations;
}
