import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const PASSWORD = 'p@ss';

/** A real mail server, on a port of its own, that is stopped until `start()`. It refuses unknown@ anywhere. */
export async function stoppedSmtp() {
  const received: { to?: string; message: string }[] = [];

  async function listen(port: number) {
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onAuth: ({ username, password }, _session, done) =>
        done(null, { user: password === PASSWORD && username }),
      onRcptTo: ({ address }, _session, done) =>
        done(address.startsWith('unknown@') ? new Error(`No mailbox for ${address}`) : null),
      onData: (stream, { envelope }, done) =>
        void text(stream).then((message) => {
          received.push({ to: envelope.rcptTo[0]?.address, message });
          done();
        }),
    });
    await once(smtp.listen(port, '127.0.0.1'), 'listening');
    const stop = () => new Promise<void>((resolve) => smtp.close(resolve));
    return { port: (smtp.server.address() as AddressInfo).port, stop };
  }

  const { port, stop } = await listen(0);
  await stop();
  return {
    url: `smtp://app:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`,
    received,
    /** Resolves to the function that stops it again. */
    start: async () => (await listen(port)).stop,
    newestCode: () => received.at(-1)?.message.match(/^\d{8}/m)?.[0],
  };
}
