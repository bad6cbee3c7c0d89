// Runs the steps of a release build that need no platform SDK: codegen, Metro and hermesc.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

import {findViolations, type ReleaseBundle} from './bundleChecks';
import {getRepositoryPath} from './repositoryPath';

const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Throws if the command fails. Only its standard error is shown. */
function runCommand(executable: string, args: string[]): void {
  execFileSync(executable, args, {
    cwd: getRepositoryPath(),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function runCodegen(platform: string, outputDirectory: string): void {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${getRepositoryPath()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    // Otherwise React Native's own artifacts are written to node_modules.
    '--forceOutputPath',
  ]);
}

// The options of Metro and hermesc are those that Gradle and Xcode pass.
function runMetro(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function runHermesc(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermesc is unavailable on platform ${process.platform}`);
  }
  runCommand(
    getRepositoryPath('node_modules/hermes-compiler/hermesc', hermescPath),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
}

function readSourcePaths(sourceMapPath: string): string[] {
  const sources: string[] = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  ).sources;
  return sources.map(source => path.relative(getRepositoryPath(), source));
}

function buildBundle(platform: string): ReleaseBundle {
  const outputDirectory = getRepositoryPath('build/bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  runCodegen(platform, path.join(outputDirectory, 'codegen'));
  runMetro(platform, bundlePath);
  runHermesc(bundlePath, bytecodePath);

  return {
    bytecodeByteCount: statSync(bytecodePath).size,
    sourcePaths: readSourcePaths(`${bundlePath}.map`),
  };
}

runCommand(process.execPath, ['--import=tsx', 'scripts/printBuildSettings.ts']);

for (const platform of PLATFORMS) {
  const bundle = buildBundle(platform);
  const megabytes = (bundle.bytecodeByteCount / 1_000_000).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of bytecode from ${bundle.sourcePaths.length} modules`,
  );
  for (const violation of findViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
