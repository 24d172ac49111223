import {getProgressPercentage} from '../../../backoffice/src/features/pushes/campaignProgress';

it.each([
  [
    'counts undeliverable pushes as processed',
    {status: 'sending', audienceSize: 200, sentCount: 90, failedCount: 10},
    50,
  ],
  [
    'stops at 100 when the audience has grown',
    {status: 'sending', audienceSize: 10, sentCount: 12, failedCount: 0},
    100,
  ],
  [
    'is 100 on completion when the audience has shrunk',
    {status: 'completed', audienceSize: 10, sentCount: 8, failedCount: 0},
    100,
  ],
  [
    'starts at 0 for an empty audience',
    {status: 'sending', audienceSize: 0, sentCount: 0, failedCount: 0},
    0,
  ],
] as const)('%s', (_, campaign, expectedPercentage) => {
  expect(getProgressPercentage(campaign)).toBe(expectedPercentage);
});
