import { spawn } from 'node:child_process';
import { once } from 'node:events';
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
  await backend.stop();
  process.exitCode = jestProcess.exitCode ?? 1;
}

void main();
