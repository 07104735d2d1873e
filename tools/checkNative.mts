// Runs the two steps of a native build that need no SDK: autolinking and code generation.
import { execFileSync } from 'node:child_process';

interface Autolinking {
  dependencies: Record<string, { platforms: Record<string, unknown> }>;
}

const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
  encoding: 'utf8',
});
const modules = Object.entries((JSON.parse(output) as Autolinking).dependencies);
const unlinkedNames = modules
  .filter(([, { platforms }]) => !platforms.android || !platforms.ios)
  .map(([name]) => name);
if (unlinkedNames.length > 0)
  throw new Error(`Not linked on both platforms: ${unlinkedNames.join(', ')}`);
console.log(`${modules.length} native modules link on both platforms`);

const codegenOptions = ['--path', '.', '--targetPlatform', 'all', '--outputPath', 'build/codegen'];
execFileSync(
  process.execPath,
  ['node_modules/react-native/scripts/generate-codegen-artifacts.js', ...codegenOptions],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);
console.log('Code generation succeeded');
