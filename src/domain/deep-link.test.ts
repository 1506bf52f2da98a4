import { parseDeepLink } from './deep-link';

const id = '0b9f6c1e-52a4-4c7b-9d0e-3f1a2b4c5d6e';

it.each([
  ['doorstep://magic-link?code=a-B_9', { kind: 'magic_link', code: 'a-B_9' }],
  ['doorstep://magic-link/?source=mail&code=abc#top', { kind: 'magic_link', code: 'abc' }],
  ['https://care.example.com/magic-link?code=abc', { kind: 'magic_link', code: 'abc' }],
  [`doorstep://jobs/${id}`, { kind: 'job', jobId: id }],
  [`doorstep://conversation/${id}`, { kind: 'conversation', workerId: id }],
  ['doorstep://messages', { kind: 'messages' }],
  ['doorstep://home', { kind: 'home' }],
  ['doorstep://magic-link', null],
  ['doorstep://jobs/../workers', null],
  ['other://messages', null],
  ['', null],
])('parses "%s"', (url, expectedLink) => {
  expect(parseDeepLink(url)).toEqual(expectedLink);
});
