import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { expectNone, installed, reactNative, repository, run, type PhonePlatform } from './project';

const RELEASE_ENTRY = 'apps/mobile/index.ts';
const DEV_ENTRY = 'dev/app/phone.ts';

const NOT_FOR_RELEASE = [
  'dev/',
  'test/',
  'bench/',
  'tools/',
  'apps/api/',
  'apps/mobile/web/',
  'apps/mobile/src/platform/web/',
  'node_modules/react-dom/',
  'node_modules/react-native-web/',
];

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = installed(
  `hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform] ?? 'linux64-bin/hermesc'}`,
);

interface IndexMap {
  sections: { map: { sources: string[] } }[];
}

/** Makes a production bundle, and gives the files in it, named from the repository's root. */
async function bundle(entry: string, platform: PhonePlatform, output: string) {
  await reactNative(
    'bundle',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${output}`,
    `--sourcemap-output=${output}.map`,
  );
  const { sections } = JSON.parse(await readFile(`${output}.map`, 'utf8')) as IndexMap;
  return sections
    .flatMap(({ map }) => map.sources)
    .map((source) => path.relative(repository, source).replaceAll(path.sep, '/'));
}

const strays = (sources: string[]) =>
  sources.filter((source) => NOT_FOR_RELEASE.some((folder) => source.startsWith(folder)));

export async function checkRelease(platform: PhonePlatform, scratch: string) {
  const script = path.join(scratch, `${platform}.js`);
  const sources = await bundle(RELEASE_ENTRY, platform, script);
  expectNone(strays(sources), 'The release bundle holds files that must not ship');

  const bytecode = path.join(scratch, `${platform}.hbc`);
  await run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
  const { size } = await stat(bytecode);
  return `${sources.length} modules, ${(size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}

/** Bundled like a release, which reuses Metro's cache and shows that a stray file would be noticed. */
export async function checkDevEntry(scratch: string) {
  const found = strays(await bundle(DEV_ENTRY, 'android', path.join(scratch, 'dev.js')));
  if (!found.includes(DEV_ENTRY)) {
    throw new Error(`The source map does not show ${DEV_ENTRY}, so it proves nothing about a release.`);
  }
  return `bundles, with ${found.length} files that a release lacks`;
}
