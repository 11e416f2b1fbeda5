import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { buildSession } from '../../../dev/testing/fixtures';
import { pressButton, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { clearSignIn, setSignInDeadlines } from '../../stores/signInStore';
import { PhoneSignInScreen } from './PhoneSignInScreen';
import { SignInCodeScreen } from './SignInCodeScreen';

const PHONE = '+355692123456';
const CODE_ROUTE = { name: 'SignInCode', params: { phone: PHONE } };

let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
  clearSignIn();
  setClockMs(1_000_000);
});

function setClockMs(nowMs: number) {
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}

describe('PhoneSignInScreen', () => {
  async function submitNumber(text: string) {
    const rendered = await renderScreen(PhoneSignInScreen, { user: null });
    await typeText('Phone number', text);
    await pressButton('Send code');
    return rendered;
  }

  it('requests a code for the normalized number', async () => {
    apiServer.respondWith('POST /auth/code', { resend_after_seconds: 60 });

    const { getCurrentRoute } = await submitNumber('+355 (0) 69 212 3456');

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(CODE_ROUTE));
    expect(apiServer.listRequests('POST /auth/code')).toMatchObject([
      { body: { phone: PHONE, locale: 'en' } },
    ]);
  });

  it('names the cause of an invalid number', async () => {
    await submitNumber('+39 333 123 4567');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Albanian numbers/);
  });

  it('offers a retry when the SMS gateway is unreachable', async () => {
    apiServer.respondWithProblem('POST /auth/code', 503, 'sms_unavailable');
    const { getCurrentRoute } = await submitNumber('069 212 3456');
    await screen.findByText(/couldn’t send the SMS/);
    apiServer.respondWith('POST /auth/code', { resend_after_seconds: 60 });

    await pressButton('Try again');

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(CODE_ROUTE));
  });

  it('shows the wait after too many requests', async () => {
    apiServer.respondWithProblem('POST /auth/code', 429, 'rate_limited', {
      retry_after_seconds: 1250,
    });

    await submitNumber('069 212 3456');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in 20 min 50 s/);
  });

  it('returns to the code screen within the resend interval', async () => {
    apiServer.respondWithProblem('POST /auth/code', 429, 'rate_limited', {
      retry_after_seconds: 40,
    });
    const { getCurrentRoute } = await renderScreen(PhoneSignInScreen, { user: null });
    setSignInDeadlines(PHONE, { codeExpiresAtMs: Date.now() + 580_000 });

    await typeText('Phone number', '069 212 3456');
    await pressButton('Send code');

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(CODE_ROUTE));
  });

  it('opens the code screen for a number that the server has locked', async () => {
    apiServer.respondWithProblem('POST /auth/code', 429, 'sign_in_locked', {
      retry_after_seconds: 300,
    });

    const { getCurrentRoute } = await submitNumber('069 212 3456');

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(CODE_ROUTE));
  });

  it('resumes at the code screen while a code is valid', async () => {
    setSignInDeadlines(PHONE, { codeExpiresAtMs: Date.now() + 1 });

    const { getCurrentRoute } = await renderScreen(PhoneSignInScreen, { user: null });

    expect(getCurrentRoute()).toMatchObject(CODE_ROUTE);
  });

  it('does not resume after the code has expired', async () => {
    setSignInDeadlines(PHONE, { codeExpiresAtMs: Date.now() });

    const { getCurrentRoute } = await renderScreen(PhoneSignInScreen, { user: null });

    expect(getCurrentRoute()).not.toMatchObject(CODE_ROUTE);
  });
});

describe('SignInCodeScreen', () => {
  function renderCodeScreen() {
    return renderScreen(SignInCodeScreen, { user: null, params: { phone: PHONE } });
  }

  function getCodeInput() {
    return screen.getByLabelText('6-digit code');
  }

  it('lets the system fill in the code from the SMS', async () => {
    await renderCodeScreen();

    expect(getCodeInput()).toHaveProp('autoComplete', 'one-time-code');
  });

  it('signs in when the sixth digit is entered', async () => {
    const expected = buildSession();
    apiServer.respondWith('POST /auth/verify', expected);
    const { store } = await renderCodeScreen();

    fireEvent.changeText(getCodeInput(), '481902');

    await waitFor(() => expect(store.getState().session).toMatchObject(expected));
  });

  it.each([
    ['code_incorrect', /isn’t right/],
    ['code_expired', /has expired/],
  ] as const)('clears the input and explains %s', async (errorCode, expected) => {
    apiServer.respondWithProblem('POST /auth/verify', 422, errorCode);
    await renderCodeScreen();

    fireEvent.changeText(getCodeInput(), '481902');

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
    expect(getCodeInput()).toHaveDisplayValue('');
  });

  it('retries the same code after a connection failure', async () => {
    apiServer.isReachable = false;
    await renderCodeScreen();
    fireEvent.changeText(getCodeInput(), '481902');
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    apiServer.isReachable = true;

    fireEvent.press(retryButton);

    await waitFor(() =>
      expect(apiServer.listRequests('POST /auth/verify')).toMatchObject([
        { body: { code: '481902' } },
      ]),
    );
  });

  it('disables the input and shows the wait when the number is locked', async () => {
    apiServer.respondWithProblem('POST /auth/verify', 429, 'sign_in_locked', {
      retry_after_seconds: 582,
    });
    await renderCodeScreen();

    fireEvent.changeText(getCodeInput(), '481902');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in 9 min 42 s/);
    expect(getCodeInput()).toBeDisabled();
  });

  it('enables the input when the lock ends', async () => {
    const lockedUntilMs = Date.now() + 600_000;
    setSignInDeadlines(PHONE, { lockedUntilMs });
    await renderCodeScreen();

    setClockMs(lockedUntilMs);

    await waitFor(() => expect(getCodeInput()).toBeEnabled());
  });

  it('counts down to the next code', async () => {
    setSignInDeadlines(PHONE, { resendAtMs: Date.now() + 60_000 });
    await renderCodeScreen();

    setClockMs(Date.now() + 18_000);

    expect(await screen.findByText(/new code in 42 s/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeDisabled();
  });

  it('restarts the countdown after sending a new code', async () => {
    apiServer.respondWith('POST /auth/code', { resend_after_seconds: 45 });
    await renderCodeScreen();

    await pressButton('Send a new code');

    expect(await screen.findByText(/new code in 45 s/)).toBeOnTheScreen();
  });

  it('tells a suspended user how to appeal', async () => {
    apiServer.respondWithProblem('POST /auth/verify', 403, 'account_suspended');
    await renderScreen(SignInCodeScreen, { user: null, params: CODE_ROUTE.params });

    await typeText('6-digit code', '123456');

    expect(await screen.findByRole('alert')).toHaveTextContent(/suspended.*write to the address/);
  });
});
