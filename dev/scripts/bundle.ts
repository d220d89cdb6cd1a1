import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../backend/paths';

const MAX_BUNDLE_SIZE_BYTES = 7_000_000;
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'bundles');
const HERMES_COMPILER_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function listDevelopmentSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const relativePaths = sources.map((source) => path.relative(ROOT_DIRECTORY, source));
  assert(relativePaths.includes('App.tsx'), `${sourceMapPath} does not list App.tsx, so its paths cannot be checked`);
  return relativePaths.filter((relativePath) => /^(dev|__tests__)\//.test(relativePath));
}

function buildReleaseBundle(platform: 'android' | 'ios'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync('react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  execFileSync(HERMES_COMPILER_PATH, ['-emit-binary', '-O', '-w', `-out=${bundlePath}.hbc`, bundlePath]);

  const sizeBytes = statSync(bundlePath).size;
  console.log(`${platform}: ${sizeBytes} bytes of JavaScript, ${statSync(`${bundlePath}.hbc`).size} bytes of bytecode`);
  const developmentSources = listDevelopmentSources(sourceMapPath);
  assert(developmentSources.length === 0, `The ${platform} bundle contains ${developmentSources.join(', ')}`);
  assert(sizeBytes <= MAX_BUNDLE_SIZE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_SIZE_BYTES} bytes`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildReleaseBundle('android');
buildReleaseBundle('ios');
