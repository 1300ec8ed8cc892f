const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { checkReleaseApiUrl, readApiUrl } = require('./apiUrl');

const repository = path.resolve(__dirname, '../..');
const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  watchFolders: [repository],
  // A debug build fetches its entry and each `import()` by URL, and a URL cannot climb above the
  // server's root to reach dev/, packages/ or node_modules/. Entry files are named from this root.
  server: { unstable_serverRoot: repository },
  // Babel writes the address into the code, so files cached for another address are stale.
  cacheVersion: `api:${readApiUrl(process.env.API_URL)}`,
  transformer: {
    // Metro calls this once a bundle, whoever asked for it: Xcode, Gradle or the command line.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) checkReleaseApiUrl(process.env.API_URL);
      return defaults.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
