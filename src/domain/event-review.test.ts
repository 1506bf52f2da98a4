import { buildClient } from '../../dev/testing/api-builders';
import { buildFlaggedEvent } from '../../dev/testing/review-builders';
import type { FlaggedEvent } from '../services/api/generated/types.gen';
import { getPinOffer, getPrimaryFlag } from './event-review';

it('ranks a mock location above the other flags', () => {
  const event = buildFlaggedEvent({ review_flags: ['outside_fence', 'mock_location'] });

  expect(getPrimaryFlag(event)).toBe('mock_location');
});

describe('getPinOffer', () => {
  const event = buildFlaggedEvent({ exception_reason: 'wrong_address' });

  it.each<[string, string, Partial<FlaggedEvent>]>([
    ['available', 'a wrong address', {}],
    [
      'available',
      'a client without a pin',
      { exception_reason: null, review_flags: ['client_not_geocoded'] },
    ],
    ['none', 'a client who was elsewhere', { exception_reason: 'client_elsewhere' }],
    ['none', 'a mock location', { review_flags: ['mock_location'] }],
    ['none', 'an inaccurate fix', { review_flags: ['poor_accuracy'] }],
    ['none', 'an event without a fix', { lat: null, lng: null }],
  ])('is %s for %s', (expectedOffer, _, overrides) => {
    expect(getPinOffer({ ...event, ...overrides }, buildClient())).toBe(expectedOffer);
  });

  it("is none after the client's address has changed", () => {
    expect(getPinOffer(event, buildClient({ address: '2 New Street, Preston' }))).toBe('none');
  });

  it("is none after the client's pin has moved", () => {
    expect(getPinOffer(event, buildClient({ lat: -37.8, lng: 145 }))).toBe('none');
  });

  it("is applied when the client's pin equals the position", () => {
    expect(getPinOffer(event, buildClient({ lat: event.lat, lng: event.lng }))).toBe('applied');
  });
});
