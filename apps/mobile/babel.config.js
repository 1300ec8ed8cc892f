const { readApiUrl } = require('./apiUrl');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-define', { __API_URL__: readApiUrl(process.env.API_URL) }],
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Must come last.
    'react-native-worklets/plugin',
  ],
};
