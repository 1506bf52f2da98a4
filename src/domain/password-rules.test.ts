import { isCurrentPasswordRequired } from './password-rules';

const NOW_MS = Date.parse('2027-01-08T09:30:00Z');

it.each([
  ['no password', false, undefined, false],
  ['a sign-in by password', true, undefined, true],
  ['a sign-in by link 14 min ago', true, '2027-01-08T09:16:00Z', false],
  ['a sign-in by link 16 min ago', true, '2027-01-08T09:14:00Z', true],
])(
  'decides whether the current password is required with %s',
  (_name, hasPassword, signedInAt, expected) => {
    expect(isCurrentPasswordRequired(hasPassword, signedInAt, NOW_MS)).toBe(expected);
  },
);
