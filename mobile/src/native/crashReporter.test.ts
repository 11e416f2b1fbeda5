import { captureException, init, setUser, type ErrorEvent } from '@sentry/react-native';

import { createCrashReporter, scrubEvent } from './crashReporter';

jest.mock('@sentry/react-native', () => ({
  captureException: jest.fn(),
  init: jest.fn(),
  setUser: jest.fn(),
}));

const DSN = 'https://key@sentry.zanat.test/1';
const PERSONAL_TEXT = 'Elira Hoxha';

describe('createCrashReporter', () => {
  it.each([undefined, ''])('does not start Sentry when the DSN is %p', (dsn) => {
    createCrashReporter(dsn);

    expect(init).not.toHaveBeenCalled();
  });

  it('starts Sentry without personal data, breadcrumbs or usage tracking', () => {
    createCrashReporter(DSN);

    expect(init).toHaveBeenCalledWith({
      dsn: DSN,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      beforeSend: scrubEvent,
    });
  });

  it('passes an error to Sentry', () => {
    const expected = new Error('render failed');

    createCrashReporter(DSN).reportError(expected);

    expect(captureException).toHaveBeenCalledWith(expected);
  });

  it.each([
    ['user-id', { id: 'user-id' }],
    [null, null],
  ])('sets the user for the id %p', (userId, expected) => {
    createCrashReporter(DSN).setUserId(userId);

    expect(setUser).toHaveBeenLastCalledWith(expected);
  });
});

describe('scrubEvent', () => {
  it.each<[string, Partial<ErrorEvent>]>([
    ['user name', { user: { id: 'user-id', username: PERSONAL_TEXT } }],
    ['device name', { contexts: { device: { name: PERSONAL_TEXT } } }],
    ['request', { request: { url: `/jobs?query=${PERSONAL_TEXT}` } }],
    ['breadcrumbs', { breadcrumbs: [{ message: PERSONAL_TEXT }] }],
    ['extra data', { extra: { body: PERSONAL_TEXT } }],
    ['error message', { exception: { values: [{ type: 'Error', value: PERSONAL_TEXT }] } }],
  ])('removes the %s', (_name, fields) => {
    const actual = scrubEvent({ type: undefined, ...fields });

    expect(JSON.stringify(actual)).not.toContain(PERSONAL_TEXT);
  });

  it('keeps the fields that locate a crash', () => {
    const stacktrace = { frames: [{ function: 'JobRow', lineno: 12 }] };
    const expected: ErrorEvent = {
      type: undefined,
      release: 'al.zanat.app@1.0.0',
      user: { id: 'user-id' },
      contexts: { device: { model: 'SM-A155F' }, os: { name: 'Android', version: '15' } },
      exception: { values: [{ type: 'TypeError', value: 'title is undefined', stacktrace }] },
    };

    expect(scrubEvent(expected)).toEqual(expected);
  });
});
