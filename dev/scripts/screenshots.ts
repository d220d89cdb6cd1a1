import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { connectAdmin } from '../backend/connectAdmin';
import { startIsolatedBackend } from '../backend/startIsolatedBackend';
import { waitForTriggers } from '../backend/waitForTriggers';
import { buildPreviewUrl, startPreviewMetro } from '../metro/startMetro';
import { captureScreenshots } from '../screenshots/captureScreenshots';
import { seedAll } from '../seed/seedAll';

async function main() {
  const { positionals: tourNames, values } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true, default: ['dark'] } },
  });

  const previewPort = await getPort();
  const stopMetro = await startPreviewMetro(previewPort);
  process.on('exit', stopMetro);
  const backend = await startIsolatedBackend();
  try {
    const admin = connectAdmin(backend.ports);
    await seedAll(admin);
    await waitForTriggers(admin.firestore);
    const previewUrl = buildPreviewUrl(previewPort);
    const failureCount = await captureScreenshots(previewUrl, backend.ports, {
      tourNames,
      variantNames: values.variant,
    });
    process.exitCode = failureCount > 0 ? 1 : 0;
  } finally {
    stopMetro();
    await backend.stop();
  }
}

void main();
