import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { globSync } from 'tinyglobby';
import { PROJECT_ROOT } from '../../backend/src/infrastructure/settings';
import { run } from './run';

function fingerprintOf(workspace: string): string {
  const sources = globSync([workspace, 'contract/src', 'package-lock.json'], {
    cwd: PROJECT_ROOT,
    ignore: ['*/{node_modules,dist,test}', '**/*.tsbuildinfo', '*/expo-env.d.ts'],
  });
  const hash = createHash('sha256').update(process.env.API_URL ?? '');
  for (const source of sources.sort())
    hash.update(source).update(readFileSync(path.join(PROJECT_ROOT, source)));
  return hash.digest('hex');
}

async function buildIfStale(name: string, workspace: string, command: string): Promise<void> {
  const stamp = path.join(PROJECT_ROOT, workspace, 'dist/.built-from');
  const fingerprint = fingerprintOf(workspace);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  console.log(`Building ${name}…`);
  await run(command, { workspace, stdin: 'ignore' });
  writeFileSync(stamp, fingerprint);
  console.log(`Built ${name}.`);
}

export async function buildTiles(): Promise<void> {
  await run('node --import tsx backend/src/delivery/cli/main.ts tiles', { stdio: 'inherit' });
}

export async function buildSite(): Promise<void> {
  await Promise.all([
    buildTiles().then(() => buildIfStale('the app', 'mobile', 'expo export --platform web')),
    buildIfStale('the console', 'console', 'npm run build'),
  ]);
}
