import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { globSync } from 'tinyglobby';
import { PROJECT_ROOT } from '../../backend/src/infrastructure/settings';
import { run } from './run';

const OUTPUT = '.expo/phones';

const MUST_HOLD = {
  tiles: 'mobile/assets/tiles/*.tile',
  fonts: 'node_modules/pretendard/dist/public/static/Pretendard-{Regular,SemiBold,ExtraBold}.otf',
  'icon font': 'node_modules/@expo/vector-icons/build/**/Ionicons.ttf',
};

/** An export names each asset by this. */
const hashOf = (file: string): string => createHash('md5').update(readFileSync(file)).digest('hex');

/** Exports the Android and iOS bundles, and checks that each holds every tile and font. */
export async function checkPhoneBundles(): Promise<void> {
  // Compiling proves that Hermes accepts the code, but its compiler has no build for Linux on Arm.
  const format = process.platform === 'linux' && process.arch !== 'x64' ? ' --no-bytecode' : '';
  await run(`expo export --platform android --platform ios --output-dir ${OUTPUT}${format}`, {
    workspace: 'mobile',
  });

  const exported = (file: string) => path.join(PROJECT_ROOT, 'mobile', OUTPUT, file);
  const { fileMetadata } = JSON.parse(readFileSync(exported('metadata.json'), 'utf8')) as {
    fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
  };
  for (const platform of ['android', 'ios']) {
    const { bundle, assets } = fileMetadata[platform]!;
    assert(existsSync(exported(bundle)), `The ${platform} bundle is missing.`);
    const held = new Set(
      assets.filter((asset) => existsSync(exported(asset.path))).map((asset) => path.basename(asset.path)),
    );
    const counts = Object.entries(MUST_HOLD).map(([kind, pattern]) => {
      const files = globSync(pattern, { cwd: PROJECT_ROOT, absolute: true });
      assert(files.length > 0, `There are no ${kind}.`);
      for (const file of files) assert(held.has(hashOf(file)), `The ${platform} bundle lacks ${file}.`);
      return `${files.length} ${kind}`;
    });
    console.log(`The ${platform} bundle holds ${counts.join(', ')}.`);
  }
}
