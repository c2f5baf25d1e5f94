// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/native';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTE_COUNT = 4_500_000;
const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function runReactNative(...cliArguments) {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
}

/** Returns the bundle's path and the paths of its modules. */
function buildBundle(name, entryFile, platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${name}.${platform}.js`;
  const options = {
    'entry-file': entryFile,
    platform,
    dev: false,
    minify: false,
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  runReactNative(
    'bundle',
    ...Object.entries(options).map(([option, value]) => `--${option}=${value}`),
  );
  return { bundlePath, modulePaths: readJson(`${bundlePath}.map`).sources };
}

function checkReleaseBundle(platform) {
  const { bundlePath, modulePaths } = buildBundle('release', 'index.js', platform);
  assert(
    modulePaths.includes(`${process.cwd()}/src/native/storeBilling.ts`),
    'storeBilling.ts is not in the bundle',
  );
  const forbiddenPaths = modulePaths.filter(
    modulePath =>
      modulePath.startsWith(`${process.cwd()}/dev/`) || modulePath.includes('/react-native-web/'),
  );
  assert.deepEqual(
    forbiddenPaths,
    [],
    `The ${platform} release bundle contains development modules`,
  );

  // The flags of React Native's release builds.
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  const byteCount = statSync(`${bundlePath}.hbc`).size;
  assert(
    byteCount <= MAX_BYTECODE_BYTE_COUNT,
    `${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}`,
  );
  console.log(`${platform} release: ${byteCount} bytes of bytecode, no development module`);
}

function checkDebugBundle(platform) {
  const { modulePaths } = buildBundle('debug', 'dev/phone.tsx', platform);
  assert(
    modulePaths.includes(`${process.cwd()}/dev/billing.fake.ts`),
    'billing.fake.ts is not in the bundle',
  );
  console.log(`${platform} debug entry: bundled with the billing fake`);
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(runReactNative('config'));
  const nativePackages = Object.keys(readJson('package.json').dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  for (const name of nativePackages) {
    for (const platform of PLATFORMS) {
      assert(dependencies[name]?.platforms[platform], `${name} is not autolinked on ${platform}`);
    }
  }
  console.log(`autolinking: ${nativePackages.length} native modules on both platforms`);
}

function checkCodegen() {
  const outputDirectory = `${OUTPUT_DIRECTORY}/codegen`;
  runReactNative('codegen', '--platform=all', `--outputPath=${outputDirectory}`);
  const generatedPaths = readdirSync(outputDirectory, { recursive: true });
  for (const fileName of ['NativeStoreBillingSpec.java', 'StoreBillingSpec-generated.mm']) {
    assert(
      generatedPaths.some(generatedPath => generatedPath.endsWith(fileName)),
      `codegen did not write ${fileName}`,
    );
  }
  console.log('codegen: StoreBilling specs generated for both platforms');
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkReleaseBundle);
PLATFORMS.forEach(checkDebugBundle);
