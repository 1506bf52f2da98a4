import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing/render-component';
import { buildFlaggedEvent } from '../../../dev/testing/review-builders';
import { zReviewFlag } from '../../services/api/generated/zod.gen';
import { EventExplanation } from './EventExplanation';

it.each(zReviewFlag.options)('describes the flag %s in a sentence', async flag => {
  const event = buildFlaggedEvent({ exception_reason: null, review_flags: [flag] });

  renderComponent(<EventExplanation event={event} />);

  expect(await screen.findByText(/^[^_{}]+\.$/)).toBeOnTheScreen();
});

it('keeps the distance when the chip shows another flag', async () => {
  const event = buildFlaggedEvent({ review_flags: ['outside_fence', 'mock_location'] });

  renderComponent(<EventExplanation event={event} />);

  expect(await screen.findByText("900 m from the client's address.")).toBeOnTheScreen();
});
