import { execFileSync, execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFunctions } from '../../functions/src/createFunctions';
import { ROOT_DIRECTORY, stageFunctions } from '../../scripts/stage/stageFunctions';
import { createServerContext } from '../support/createApi';

const INSTALL_TIMEOUT_MS = 300_000;

// Outside the repository, so that Node cannot resolve a missing package from the root's node_modules.
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sorrel-functions-'));
let manifest;

function readStagedFile(fileName) {
  return readFileSync(path.join(outputDirectory, fileName), 'utf8');
}

function runNode(args) {
  const env = {
    METADATA_SERVER_DETECTION: 'none',
    GCLOUD_PROJECT: 'demo-staged',
    FUNCTIONS_MANIFEST_OUTPUT_PATH: 'manifest.json',
  };
  return execFileSync(process.execPath, args, { cwd: outputDirectory, env, stdio: 'pipe' });
}

function listLockedVersions(directory) {
  const { packages } = JSON.parse(readFileSync(path.join(directory, 'package-lock.json'), 'utf8'));
  return Object.entries(packages)
    .filter(([packagePath]) => packagePath)
    .map(
      ([packagePath, { version, integrity }]) => `${packagePath.split('node_modules/').at(-1)} ${version} ${integrity}`,
    );
}

function listBundleSpecifiers(pattern) {
  return [...readStagedFile('index.js').matchAll(pattern)].map((match) => match[1]);
}

function listEndpointNames(predicate) {
  return Object.keys(manifest.endpoints)
    .filter((name) => predicate(manifest.endpoints[name]))
    .sort();
}

beforeAll(async () => {
  await stageFunctions(outputDirectory);
  execSync('npm ci --prefer-offline --no-audit --no-fund', { cwd: outputDirectory, stdio: 'pipe' });
  // The Firebase CLI runs this program to load the entry and discover its functions.
  runNode(['node_modules/.bin/firebase-functions']);
  manifest = JSON.parse(readStagedFile('manifest.json'));
}, INSTALL_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

test('the production entry exports every function', () => {
  expect(Object.keys(manifest.endpoints)).toEqual(Object.keys(createFunctions(createServerContext())));
});

test.each([
  ['SMTP_URL', ['requestCode']],
  [
    'SIGNING_KEY',
    ['getMediaUrl', 'notifyBooking', 'notifyFormResponse', 'processMessage', 'requestCode', 'serveMedia', 'verifyCode'],
  ],
])('exactly the functions that use %s declare it', (secretName, expectedNames) => {
  const hasSecret = (endpoint) => endpoint.secretEnvironmentVariables?.some(({ key }) => key === secretName);

  expect(listEndpointNames(hasSecret)).toEqual(expectedNames);
});

test('every function runs in the configured region', () => {
  expect(listEndpointNames(({ region }) => String(region) !== '{{ params.REGION }}')).toEqual([]);
});

test('every trigger is retried after a failure', () => {
  expect(listEndpointNames(({ eventTrigger }) => eventTrigger && !eventTrigger.retry)).toEqual([]);
});

test('every lazily imported package loads', () => {
  const packageNames = listBundleSpecifiers(/\bimport\("([^"]+)"\)/g);

  expect(packageNames).toEqual(expect.arrayContaining(['file-type', 'nodemailer', 'pdfkit']));
  expect(() => runNode(['--eval', packageNames.map((name) => `import('${name}');`).join('')])).not.toThrow();
});

test('every font file resolves', () => {
  const fontPaths = listBundleSpecifiers(/\brequire\.resolve\("([^"]+)"\)/g);

  expect(fontPaths).toContainEqual(expect.stringMatching(/\.ttf$/));
  expect(() => runNode(['--eval', fontPaths.map((font) => `require.resolve('${font}');`).join('')])).not.toThrow();
});

test('the lockfile has only versions that the root lockfile has', () => {
  const rootVersions = listLockedVersions(ROOT_DIRECTORY);

  expect(listLockedVersions(outputDirectory).filter((version) => !rootVersions.includes(version))).toEqual([]);
});

test.each(['"resolved"', '@sorrel/domain', 'node_modules/react-native'])('the lockfile does not contain %s', (text) => {
  expect(readStagedFile('package-lock.json')).not.toContain(text);
});
