// The API_URL build setting: where the phone app finds its server.

const EXAMPLE = 'such as API_URL=https://hair.example.com';

/** The server's origin, or null when the setting is empty. */
function readApiUrl(setting = '') {
  if (!setting.trim()) return null;
  const url = URL.parse(setting);
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(`API_URL must be the server's address with nothing after the host and port, ${EXAMPLE}`);
  }
  return url.origin;
}

/** A release cannot be pointed elsewhere once it is installed, so a wrong address stops the build. */
function checkReleaseApiUrl(setting) {
  if (!readApiUrl(setting)?.startsWith('https:')) {
    throw new Error(`A release build needs API_URL set to the server's https address, ${EXAMPLE}`);
  }
}

module.exports = { readApiUrl, checkReleaseApiUrl };
