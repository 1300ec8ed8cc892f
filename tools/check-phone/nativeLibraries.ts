import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import appPackage from '../../apps/mobile/package.json';
import { app, expectNone, installed, PLATFORMS, reactNative, run, type PhonePlatform } from './project';

interface Autolinking {
  dependencies: Record<string, { platforms: Record<PhonePlatform, object | null> }>;
}

const hasNativeCode = (name: string) =>
  existsSync(installed(name)) &&
  readdirSync(installed(name)).some((file) => file === 'android' || file.endsWith('.podspec'));

const libraries = Object.keys(appPackage.dependencies).filter(
  (name) => name !== 'react-native' && hasNativeCode(name),
);

export async function checkAutolinking() {
  const { dependencies } = JSON.parse(await reactNative('config')) as Autolinking;
  const expected = [...new Set([...libraries, ...Object.keys(dependencies)])];
  for (const platform of PLATFORMS) {
    const unlinked = expected.filter((name) => !dependencies[name]?.platforms[platform]);
    expectNone(unlinked, `Not linked on ${platform}`);
  }
  return `${expected.length} native libraries on both platforms`;
}

/** For iOS alone: Android reads the same specifications, and its run writes into node_modules. */
export async function checkCodegen(scratch: string) {
  const output = path.join(scratch, 'codegen');
  const script = installed('react-native/scripts/generate-codegen-artifacts.js');
  await run(process.execPath, [script, '--path', app, '--targetPlatform', 'ios', '--outputPath', output]);
  const written = readdirSync(output, { recursive: true, withFileTypes: true });
  return `${written.filter((entry) => entry.isFile()).length} files`;
}

function permissionsOf(androidModule: string) {
  const manifest = path.join(androidModule, 'src/main/AndroidManifest.xml');
  if (!existsSync(manifest)) return [];
  return [...(readFileSync(manifest, 'utf8').match(/(?<=<uses-permission[^>]+android:name=")[^"]+/g) ?? [])];
}

/** Gradle merges libraries' permissions into the app's, so an upgrade could add one unseen. */
export function checkPermissions() {
  const decided = new Set(permissionsOf(path.join(app, 'android/app')));
  const requests = libraries.flatMap((library) =>
    permissionsOf(installed(`${library}/android`)).map((permission) => ({ library, permission })),
  );
  expectNone(
    requests
      .filter(({ permission }) => !decided.has(permission))
      .map(({ library, permission }) => `${permission}, from ${library}`),
    "Keep or remove these in the app's AndroidManifest.xml",
  );
  return `${requests.length} requests by libraries, each kept or removed on purpose`;
}
