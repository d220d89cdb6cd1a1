import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { ROOT_DIRECTORY } from './paths';

/** Bundles the development functions entry into `outputDirectory`, and again on each change. Returns the stop function. */
export async function watchFunctions(outputDirectory: string, smtpPort: number): Promise<() => Promise<void>> {
  const manifest = { main: 'index.js', dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' } };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest));
  await writeFile(path.join(outputDirectory, '.env.local'), `LOCAL_SMTP_PORT=${smtpPort}\n`);
  // The emulator calls Secret Manager for a declared secret that has no local value.
  await writeFile(path.join(outputDirectory, '.secret.local'), 'SMTP_URL=unused\nSIGNING_KEY=unused\n');

  const buildContext = await context({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['dev/functions/index.ts'],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
    alias: { '@sorrel/domain': './domain/src/index.ts' },
  });
  await buildContext.rebuild();
  await buildContext.watch();
  return () => buildContext.dispose();
}
