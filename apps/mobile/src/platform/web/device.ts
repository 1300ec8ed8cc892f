import type { DevicePorts } from '../../ports/device';

function download(url: string, name: string) {
  const link = document.createElement('a');
  link.href = url;
  link.download = name;
  link.click();
}

export const webDevice: DevicePorts = {
  shareFile({ name, type, bytes }) {
    const url = URL.createObjectURL(new Blob([bytes.slice()], { type }));
    download(url, name);
    setTimeout(() => URL.revokeObjectURL(url), 60_000);
    return Promise.resolve();
  },

  shareDownload({ url, name }) {
    download(url, name);
    return Promise.resolve('downloading');
  },

  // A download goes to her own folder, and the app keeps no copy.
  clearShared: () => Promise.resolve(),

  async shareText(text) {
    if (typeof navigator.share !== 'function') {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    await navigator.share({ text }).catch((error: unknown) => {
      const dismissed = error instanceof DOMException && error.name === 'AbortError';
      if (!dismissed) throw error;
    });
    return 'shared';
  },

  keepAwake() {
    // A browser may refuse, to save battery, and drops the lock whenever the page is hidden.
    const acquire = () =>
      Promise.resolve()
        .then(() => navigator.wakeLock.request())
        .catch(() => undefined);
    let lock = acquire();
    const reacquire = () => {
      lock = acquire();
    };
    document.addEventListener('visibilitychange', reacquire);
    return () => {
      document.removeEventListener('visibilitychange', reacquire);
      void lock.then((held) => held?.release());
    };
  },

  holdUnsaved() {
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },
};
