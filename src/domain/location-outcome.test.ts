import { buildClient } from '../../dev/testing/api-builders';
import { buildFix } from '../../dev/testing/visit-builders';
import { buildLocationEvidence, getLocationOutcome } from './location-outcome';

describe('getLocationOutcome', () => {
  it.each([
    ['inside', 'granted', buildFix(40)],
    ['outside', 'granted', buildFix(900)],
    ['poor_accuracy', 'granted', buildFix(40, { accuracyM: 201 })],
    ['approximate', 'approximate', buildFix(900, { accuracyM: 3000 })],
    ['no_fix', 'granted', null],
    ['denied', 'requestable', null],
    ['denied', 'blocked', null],
  ] as const)('returns %s with permission %s', (expected, permission, fix) => {
    expect(getLocationOutcome({ permission, fix }, buildClient())).toBe(expected);
  });

  it('does not measure against an unconfirmed pin', () => {
    const client = buildClient({ has_confirmed_location: false });

    expect(getLocationOutcome({ permission: 'granted', fix: buildFix(900) }, client)).toBe(
      'not_geocoded',
    );
  });
});

describe('buildLocationEvidence', () => {
  it.each([
    ['inside', null, undefined],
    ['not_geocoded', null, undefined],
    ['outside', 'other', 'At the clinic'],
    ['denied', 'no_permission', 'At the clinic'],
    ['poor_accuracy', 'gps_poor', undefined],
    ['approximate', 'gps_poor', undefined],
    ['no_fix', 'gps_poor', undefined],
  ] as const)('maps outcome %s to reason %s', (outcome, exceptionReason, exceptionText) => {
    expect(
      buildLocationEvidence(outcome, null, { reason: 'other', text: ' At the clinic ' }),
    ).toEqual({ fix: null, exceptionReason, exceptionText });
  });
});
