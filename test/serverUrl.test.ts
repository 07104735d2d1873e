import { normaliseServerUrl } from '../src/services/api/serverUrl';

it.each([
  ['office.example.la', 'https://office.example.la'],
  [' HTTPS://Office.Example.la/ ', 'https://office.example.la'],
  ['office.example.la:8443/api/', 'https://office.example.la:8443/api'],
])('reads "%s" as %s', (text, expectedUrl) => {
  expect(normaliseServerUrl(text, false)).toBe(expectedUrl);
});

it.each([
  '',
  'http://office.example.la',
  'ftp://office.example.la',
  'office example',
  'user@office.example.la',
])('refuses "%s" in a release', text => {
  expect(() => normaliseServerUrl(text, false)).toThrow('SERVER_URL_INVALID');
});
