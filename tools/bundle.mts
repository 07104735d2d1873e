// Builds the release bundle of each platform with Metro, compiles it with hermesc and checks it.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAXIMUM_BYTECODE_MEGABYTES = 7;
const hermescPaths: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = join('node_modules/hermes-compiler/hermesc', hermescPaths[process.platform]);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const bundleOptions = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
  ];
  const outputOptions = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...bundleOptions, ...outputOptions],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  // These are the options of React Native's own release build.
  execFileSync(
    hermesc,
    ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const forbiddenSources = sources.filter(source =>
    /^(dev|test|e2e|tools)[\\/]/.test(relative('.', source)),
  );
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > MAXIMUM_BYTECODE_MEGABYTES)
    throw new Error(`The ${platform} bytecode exceeds ${MAXIMUM_BYTECODE_MEGABYTES} MB`);
}
