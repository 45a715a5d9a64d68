/**
 * `npm run check:release`: builds every production artifact into `out/release`, compiles the phone
 * bundles with Hermes, and fails if an artifact contains a development or test file.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname, join, relative, resolve } from 'node:path';
import { PYTHON } from './stack';

const OUTPUT_DIRECTORY = resolve('out/release');
const NON_PRODUCTION_PATH =
  /^(dev|e2e|testing|benchmarks|tests|training|caskline_dev)\/|^src\/.*\.test\./;
const HERMES_HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_HOST}/hermesc`;

function runCommand(executable: string, ...args: string[]): string {
  return execFileSync(executable, args, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

function readMappedSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => relative('.', resolve(dirname(sourceMapPath), source)));
}

function buildPhoneBundle(platform: 'android' | 'ios'): string[] {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  runCommand(
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  runCommand(HERMES_COMPILER, '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath);
  return readMappedSources(`${bundlePath}.map`);
}

function buildViteProject(name: 'web' | 'dashboard'): string[] {
  const directory = join(OUTPUT_DIRECTORY, name);
  const options = ['--sourcemap', '--logLevel=error', `--outDir=${directory}`];
  runCommand('npm', 'run', '--silent', `build:${name}`, '--', ...options);
  return readdirSync(directory, { encoding: 'utf8', recursive: true })
    .filter(path => path.endsWith('.js.map'))
    .flatMap(path => readMappedSources(join(directory, path)));
}

function buildServerPackage(): string[] {
  const directory = join(OUTPUT_DIRECTORY, 'server');
  runCommand('poetry', '-C', 'server', 'build', '--format=wheel', `--output=${directory}`);
  const [wheelName] = readdirSync(directory);
  return runCommand(PYTHON, '-m', 'zipfile', '--list', join(directory, wheelName)).split('\n');
}

const BUILDS: Record<string, () => string[]> = {
  'Android bundle': () => buildPhoneBundle('android'),
  'iOS bundle': () => buildPhoneBundle('ios'),
  'Web client': () => buildViteProject('web'),
  'Dashboard page': () => buildViteProject('dashboard'),
  'Server package': buildServerPackage,
};

rmSync(OUTPUT_DIRECTORY, { force: true, recursive: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, buildArtifact] of Object.entries(BUILDS)) {
  const sourcePaths = buildArtifact();
  const forbiddenPaths = sourcePaths.filter(path => NON_PRODUCTION_PATH.test(path));
  if (sourcePaths.length === 0 || forbiddenPaths.length > 0) {
    throw new Error(`${name} has ${sourcePaths.length} files; non-production: ${forbiddenPaths}`);
  }
  console.log(`${name}: ${sourcePaths.length} files, all production code`);
}
