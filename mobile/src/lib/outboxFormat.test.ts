import { i18n } from '../i18n';
import { describeRateLimit, formatWaitingLabel } from './outboxFormat';

const t = i18n.getFixedT('en');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T15:00:00+01:00') }));
afterEach(() => jest.useRealTimers());

it('waits for the connection without a rate limit', () => {
  expect(formatWaitingLabel({ kind: 'job' }, t)).toBe('Waiting for connection');
});

it.each(['2027-01-09T23:59:58+01:00', '2027-01-10T00:00:02+01:00'])(
  'names midnight for a limit that ends at %s',
  (endTime) => {
    const actual = formatWaitingLabel({ kind: 'job', rateLimitEndMs: Date.parse(endTime) }, t);

    expect(actual).toBe('Waiting until tomorrow, 00:00');
  },
);

it('names the rate limit of the item’s kind', () => {
  const actual = describeRateLimit({ kind: 'job', rateLimitEndMs: Date.now() }, t);

  expect(actual).toBe(t('outbox.rateLimit.job'));
});
