// Checks as much of the iOS and Android builds as can be checked without their SDKs.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkDevEntry, checkRelease } from './bundles';
import { checkAutolinking, checkCodegen, checkPermissions } from './nativeLibraries';
import { PLATFORMS } from './project';

async function report(name: string, check: () => string | Promise<string>) {
  try {
    console.log(`ok      ${name}: ${await check()}`);
  } catch (error) {
    console.error(`FAILED  ${name}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}

const scratch = await mkdtemp(path.join(tmpdir(), 'check-phone-'));

await Promise.all([
  report('Android permissions', checkPermissions),
  report('autolinking', checkAutolinking),
  report('codegen', () => checkCodegen(scratch)),
  ...PLATFORMS.map((platform) => report(`${platform} release`, () => checkRelease(platform, scratch))),
]);
await report('dev entry', () => checkDevEntry(scratch));

await rm(scratch, { recursive: true });
