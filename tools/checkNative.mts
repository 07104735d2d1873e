// Checks what needs no SDK: autolinking, code generation, permissions and the bundled resources.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

interface NativeModule {
  name: string;
  platforms: { android: { sourceDir: string } | null; ios: unknown };
}

const IOS_DIRECTORY = 'ios/ChampaOffice';
const infoPlist = readFileSync(`${IOS_DIRECTORY}/Info.plist`, 'utf8');
const xcodeProject = readFileSync(`${IOS_DIRECTORY}.xcodeproj/project.pbxproj`, 'utf8');

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, value]) => value);
}

function assertEmpty(names: string[], message: string): void {
  if (names.length > 0) throw new Error(`${message}: ${names.join(', ')}`);
}

function listNativeModules(): NativeModule[] {
  const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    encoding: 'utf8',
  });
  return Object.values(JSON.parse(output).dependencies);
}

function checkAutolinking(modules: NativeModule[]): void {
  assertEmpty(
    modules.filter(({ platforms }) => !platforms.android || !platforms.ios).map(({ name }) => name),
    'Not linked on both platforms',
  );
  console.log(`${modules.length} native modules link on both platforms`);
}

function listPermissions(gradleModuleDirectory: string): string[] {
  const path = join(gradleModuleDirectory, 'src/main/AndroidManifest.xml');
  if (!existsSync(path)) return [];
  return listMatches(readFileSync(path, 'utf8'), /<uses-permission\s+android:name="([^"]+)"/g);
}

/** Gradle merges each library's permissions into the app, unless the app's manifest removes them. */
function checkAndroidPermissions(modules: NativeModule[]): void {
  const reviewedPermissions = listPermissions('android/app');
  assertEmpty(
    modules.flatMap(({ name, platforms }) =>
      listPermissions(platforms.android!.sourceDir)
        .filter(permission => !reviewedPermissions.includes(permission))
        .map(permission => `${permission} (${name})`),
    ),
    'AndroidManifest.xml neither declares nor removes',
  );
  console.log("The Android manifest declares or removes each library's permissions");
}

function listPlistArray(key: string): string[] {
  const [array] = listMatches(infoPlist, new RegExp(`<key>${key}</key>(.*?)</array>`, 'gs'));
  return listMatches(array, /<string>(.*?)<\/string>/g);
}

function checkIosPurposeTexts(): void {
  const keys = listMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g);
  const paths = listPlistArray('CFBundleLocalizations').map(
    language => `${language}.lproj/InfoPlist.strings`,
  );
  for (const path of paths) {
    const strings = readFileSync(join(IOS_DIRECTORY, path), 'utf8');
    const translatedKeys = listMatches(strings, /^"(\w+)" = ".+";$/gm);
    assertEmpty(
      keys.filter(key => !translatedKeys.includes(key)),
      `${path} lacks`,
    );
  }
  assertEmpty(
    paths.filter(path => !xcodeProject.includes(path)),
    'The Xcode project lacks',
  );
  console.log(`${keys.length} iOS purpose texts exist in ${paths.length} languages`);
}

/** Android bundles all of `assets/`. The Xcode project lists each file. */
function checkIosResources(): void {
  const fonts = readdirSync('assets/fonts');
  const models = readdirSync('assets/models').filter(name => name.endsWith('.onnx'));
  const resources = listMatches(xcodeProject, /\/\* (\S+) in Resources \*\/,$/gm);
  assertEmpty(
    [...fonts, ...models].filter(name => !resources.includes(name)),
    'The Xcode project does not bundle',
  );
  assertEmpty(
    fonts.filter(name => !listPlistArray('UIAppFonts').includes(name)),
    'UIAppFonts lacks',
  );
  console.log(`iOS bundles ${fonts.length} fonts and ${models.length} models`);
}

function runCodegen(): void {
  const options = ['--path', '.', '--targetPlatform', 'all', '--outputPath', 'build/codegen'];
  execFileSync(
    process.execPath,
    ['node_modules/react-native/scripts/generate-codegen-artifacts.js', ...options],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  console.log('Code generation succeeded');
}

const nativeModules = listNativeModules();
checkAutolinking(nativeModules);
checkAndroidPermissions(nativeModules);
checkIosPurposeTexts();
checkIosResources();
runCodegen();
