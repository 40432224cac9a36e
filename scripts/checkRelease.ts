/** Builds the release bundles and the native projects in a temporary directory, and checks what they contain. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './release/checkAndroidProject';
import { checkIosProject } from './release/checkIosProject';

const PROJECT_DIRECTORY = path.dirname(__dirname);

function runExpo(directory: string, commandArguments: string[]): void {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: directory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readFilesEndingWith(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(suffix))
    .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'));
}

function checkBundles(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(PROJECT_DIRECTORY, [
    'export',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeArguments,
  ]);

  const sourceMaps = readFilesEndingWith(outputDirectory, '.map');
  assert.equal(sourceMaps.length, 2, 'Expected one bundle for iOS and one for Android');
  const sources: string[] = sourceMaps.flatMap((sourceMap) => JSON.parse(sourceMap).sources);
  assert.ok(sources.includes('/app/ApplicationRoot.tsx'), 'Expected source paths relative to the project');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
    'A release bundle has development code',
  );
  console.log('The iOS and Android bundles hold nothing from dev/ or test/.');
}

function copyProject(directory: string): void {
  const fileList = execFileSync('git', ['ls-files', '-z'], { cwd: PROJECT_DIRECTORY, encoding: 'utf8' });
  for (const filePath of fileList.split('\0').filter(Boolean)) {
    cpSync(path.join(PROJECT_DIRECTORY, filePath), path.join(directory, filePath));
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
}

async function checkNativeProjects(directory: string): Promise<void> {
  copyProject(directory);
  runExpo(directory, ['prebuild', '--no-install']);
  await checkAndroidProject(directory);
  checkIosProject(directory);
}

async function checkRelease(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'volvelle-release-'));
  try {
    await checkNativeProjects(path.join(temporaryDirectory, 'project'));
    checkBundles(path.join(temporaryDirectory, 'bundles'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void checkRelease();
