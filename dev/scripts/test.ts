import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { checkIndexes } from '../backend/checkIndexes';
import { startIsolatedBackend } from '../backend/startIsolatedBackend';

async function main() {
  // Ctrl-C ends Jest; this process stays alive to stop the emulators.
  process.on('SIGINT', () => {});
  const backend = await startIsolatedBackend();
  const jestProcess = spawn('jest', process.argv.slice(2), {
    stdio: 'inherit',
    env: { ...process.env, SORREL_TEST_BACKEND: JSON.stringify(backend) },
  });
  await once(jestProcess, 'exit');
  process.exitCode = jestProcess.exitCode ?? 1;
  await checkIndexes(backend.ports.firestore).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
  await backend.stop();
}

void main();
