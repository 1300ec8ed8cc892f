import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { ZipArchive } from 'archiver';

export interface ZipEntry {
  name: string;
  /** Text is compressed. A stream is a photo, which would not shrink. */
  content: string | Readable;
}

/**
 * Asks for an entry only when the one before it has gone out, so a slow reader costs one open file.
 * A failure breaks the stream, and a reader that leaves ends the work.
 */
export function zip(entries: AsyncIterable<ZipEntry>): Readable {
  const archive = new ZipArchive();
  const closed = new AbortController();
  const fail = (error: unknown) => archive.destroy(error as Error);
  archive.once('close', () => closed.abort());

  async function add({ name, content }: ZipEntry) {
    const stream = typeof content === 'string' ? undefined : content.once('error', fail);
    try {
      closed.signal.throwIfAborted();
      const added = once(archive, 'entry', { signal: closed.signal });
      archive.append(content, { name, store: stream !== undefined });
      await added;
    } finally {
      stream?.destroy();
    }
  }

  async function fill() {
    for await (const entry of entries) await add(entry);
    await archive.finalize();
  }

  fill().catch(fail);
  return archive;
}
