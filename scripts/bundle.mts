// Runs every step of a release build that needs neither Xcode nor the Android SDK.
import {execFile} from 'node:child_process';
import {mkdir, readFile, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = path.resolve('build');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const UNSHIPPED_PATH =
  /^(dev|e2e|bench|test|scripts|server)[\\/]|\.(test|spec)\.\w+$/;

async function runCommand(command: string, args: string[]): Promise<string> {
  const {stdout} = await promisify(execFile)(command, args, {
    maxBuffer: Infinity,
  });
  return stdout;
}

async function checkAutolinking(platform: Platform): Promise<void> {
  const {project, dependencies} = JSON.parse(
    await runCommand(process.execPath, [
      REACT_NATIVE_CLI,
      'config',
      `--platform=${platform}`,
    ]),
  ) as {
    project: Record<Platform, object | null>;
    dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
  };
  const libraryCount = Object.values(dependencies).filter(
    ({platforms}) => platforms[platform],
  ).length;
  if (!project[platform] || libraryCount === 0) {
    throw new Error(`Autolinking found no ${platform} project or libraries.`);
  }
  console.log(`${platform}: ${libraryCount} native libraries autolinked`);
}

async function runCodegen(platform: Platform): Promise<void> {
  await runCommand(process.execPath, [
    CODEGEN_SCRIPT,
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen', platform)}`,
  ]);
  console.log(`${platform}: codegen passed`);
}

async function createBundle(platform: Platform): Promise<string> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  await runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in Gradle and Xcode builds, which leave optimisation to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

async function checkBundleSources(bundlePath: string): Promise<void> {
  const {sources} = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const unshippedPaths = sources
    .map(source => path.relative(process.cwd(), source))
    .filter(source => UNSHIPPED_PATH.test(source));
  if (unshippedPaths.length > 0) {
    throw new Error(
      `${bundlePath} contains modules that must not ship: ${unshippedPaths.join(', ')}`,
    );
  }
}

async function compileBytecode(bundlePath: string): Promise<string> {
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(HERMESC, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
await mkdir(OUTPUT_DIRECTORY);

for (const platform of PLATFORMS) {
  await checkAutolinking(platform);
  await runCodegen(platform);
  const bundlePath = await createBundle(platform);
  await checkBundleSources(bundlePath);
  const {size} = await stat(await compileBytecode(bundlePath));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
