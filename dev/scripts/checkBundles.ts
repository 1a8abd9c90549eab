import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY } from '../paths';
import { spawnExpo, waitForSuccess } from '../processes';
import { COPARENT_EMAIL, OWNER_EMAIL, SEED_PASSWORD } from '../seeds/logins';
import { runScript } from './runScript';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'bundles');
const PLATFORMS = ['ios', 'android'];
const TEST_LOGINS = [OWNER_EMAIL, COPARENT_EMAIL, SEED_PASSWORD];
/** Source map paths start at the repository's root. */
const ENTRY_PATH = '/mobile/index.ts';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|e2e|mobile\/src\/testing|node_modules\/react-native-web)\//;

async function exportBundles(): Promise<void> {
  const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') {
    exportArguments.push('--no-bytecode');
  }
  await waitForSuccess(
    spawnExpo('mobile', exportArguments, { EXPO_PUBLIC_API_URL: 'https://api.example.com' }),
  );
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith('.map')) ?? '';
  const bundlePath = path.join(directory, fileName);
  const bundle = readFileSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  if (!sources.includes(ENTRY_PATH)) {
    throw new Error(`The source map of the ${platform} bundle does not list ${ENTRY_PATH}.`);
  }

  const violations = [
    ...sources.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source)),
    ...TEST_LOGINS.filter((login) => bundle.includes(login)),
  ];
  if (violations.length > 0) {
    throw new Error(`The ${platform} bundle contains development code or logins:\n${violations.join('\n')}`);
  }
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, no test login, no development module`);
}

runScript(async () => {
  await exportBundles();
  PLATFORMS.forEach(checkBundle);
});
