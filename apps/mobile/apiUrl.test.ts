import { expect, test } from 'vitest';
import { checkReleaseApiUrl, readApiUrl } from './apiUrl';

test.each(['https://hair.example.com', ' https://hair.example.com/\n', 'HTTPS://Hair.Example.com:443'])(
  '%j is the same server',
  (setting) => {
    expect(readApiUrl(setting)).toBe('https://hair.example.com');
    expect(() => checkReleaseApiUrl(setting)).not.toThrow();
  },
);

test.each([
  'hair.example.com',
  'localhost:4000',
  'wss://hair.example.com',
  'https://hair.example.com/api',
  'https://me:secret@hair.example.com',
])('%j is refused in any build', (setting) => {
  expect(() => readApiUrl(setting)).toThrow('API_URL must be');
});

test.each([
  [undefined, null],
  [' ', null],
  ['http://localhost:4000', 'http://localhost:4000'],
])('%j suits a debug build and stops a release', (setting, url) => {
  expect(readApiUrl(setting)).toBe(url);
  expect(() => checkReleaseApiUrl(setting)).toThrow('A release build needs API_URL');
});
