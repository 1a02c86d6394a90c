import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import appConfig from '@/app.json';
import packageJson from '@/package.json';

/** Declared by Media3, which expo-audio takes from Maven, so its manifest is not in node_modules. */
const FROM_MAVEN = ['ACCESS_NETWORK_STATE', 'WAKE_LOCK'];

let project;
const generated = (path) => readFileSync(join(project, path), 'utf8');

function permissions(manifest, { removed }) {
  return (manifest.match(/<uses-permission[^>]*>/g) ?? [])
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => /android:name="[^"]*?(\w+)"/.exec(tag)[1]);
}

const removedIn = (sourceSet) =>
  permissions(generated(`android/app/src/${sourceSet}/AndroidManifest.xml`), { removed: true });

// Prebuild only writes the native projects' files, and needs no SDK.
beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'oktavo-'));
  for (const path of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  execFileSync('npm', ['run', 'expo', '--', 'prebuild', '--no-install'], {
    cwd: project,
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(project, { recursive: true }));

test('Android asks only for INTERNET, and a release build not even for that', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  expect(permissions(manifest, { removed: false })).toEqual(['INTERNET']);
  expect(removedIn('release')).toEqual(['INTERNET']);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toContain('<service');
});

test('no installed library adds an Android permission', () => {
  const asked = readdirSync('node_modules', { recursive: true })
    .filter((path) => /src\/(main|release)\/AndroidManifest\w*\.xml$/.test(path))
    .flatMap((path) =>
      permissions(readFileSync(join('node_modules', path), 'utf8'), { removed: false }),
    );
  const removed = [...removedIn('main'), ...removedIn('release')];
  expect(asked).toContain('VIBRATE');
  expect([...asked, ...FROM_MAVEN].filter((name) => !removed.includes(name))).toEqual([]);
});

test('iOS asks for nothing and does nothing in the background', () => {
  expect(generated('ios/Oktavo/Info.plist')).not.toMatch(/UsageDescription|UIBackgroundModes/);
  expect(generated('ios/Oktavo/Oktavo.entitlements')).not.toContain('<key>');
});

test('both phones are told the version and the two languages', () => {
  expect(appConfig.expo.version).toBe(packageJson.version);
  expect(generated('android/app/build.gradle')).toContain(`"${packageJson.version}"`);
  expect(generated('android/app/src/main/res/xml/locales_config.xml')).toMatch(/"en"[^]*"sk"/);
  expect(generated('ios/Oktavo/Info.plist')).toMatch(/CFBundleLocalizations[^]*>en<[^]*>sk</);
});

test('iOS has the scene manifest that it needs to launch', () => {
  expect(generated('ios/Oktavo/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName/,
  );
});
