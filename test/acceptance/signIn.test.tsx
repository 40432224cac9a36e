import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { getBinding, replaceBinding } from '@/services/sync/syncState';
import { buildMemory } from '@/test/factories';
import { pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';
import { TEST_EMAIL } from '@/test/support/sync/createSyncClient';

const OTHER_BINDING = { serverUrl: 'https://old.example.com', accountId: 'old', email: 'old@example.com' };

const fillField = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function openSignIn({ binding = null, isPremium = true } = {}) {
  const memories = [buildMemory({ id: 'memory', isDirty: binding === null })];
  const { services } = await renderApplication({ path: 'settings', isPremium, memories });
  if (binding) await replaceBinding(services.database, binding);
  await pressButton('Cloud sync');
  await pressButton(isPremium ? 'Set up sync' : 'New phone? Download your journal free');
  return { services, ...services.syncTransport };
}

async function submitServer(address = 'journal.example.com') {
  await fillField('Server address', address);
  await pressButton('Continue');
}

async function requestCode(email = TEST_EMAIL) {
  await submitServer();
  await fillField('Email address', email);
  await pressButton('Send code');
}

async function enterSentCode(server, formatCode = (code: string) => code) {
  await screen.findByText('Check your email');
  await fillField('Six-digit code', formatCode(await server.getCode(TEST_EMAIL)));
}

test('signs in with a pasted code and uploads the journal', async () => {
  const { server } = await openSignIn();
  await requestCode(' Mira@Example.com ');

  await enterSentCode(server, (code) => `Your Volvelle code is ${code}`);

  expect(await screen.findByText('Everything on this phone is on your server.')).toBeVisible();
  expect(server.getAccount(TEST_EMAIL).rows.has('memory/memory')).toBe(true);
});

test('lets a free user sign in to download', async () => {
  const { server } = await openSignIn({ isPremium: false });
  await requestCode();

  await enterSentCode(server);

  expect(await screen.findByText('This phone receives the journal on your server.')).toBeVisible();
  expect(server.getAccount(TEST_EMAIL).rows.size).toBe(0);
});

test('refuses an HTTP address without contacting it', async () => {
  const { requestLog } = await openSignIn();

  await submitServer('http://journal.example.com');

  expect(await screen.findByText(/Use an https:\/\/ address/)).toBeVisible();
  expect(requestLog).toEqual([]);
});

test('says so when the server is unreachable', async () => {
  const { switches } = await openSignIn();
  switches.isOffline = true;

  await submitServer();

  expect(await screen.findByText(/The server isn’t answering/)).toBeVisible();
});

test('says so when the email address is malformed', async () => {
  await openSignIn();

  await requestCode('mira@example');

  expect(await screen.findByText('That doesn’t look like an email address.')).toBeVisible();
});

test('says how long to wait when sign-in is rate-limited', async () => {
  const { switches } = await openSignIn();
  const body = JSON.stringify({ code: 'rate_limited', message: '', retryAfterSeconds: 1_500 });
  switches.interceptResponse = async ({ url }) =>
    url.endsWith('/auth/request') && new Response(body, { status: 429 });

  await requestCode();

  expect(await screen.findByText('Too many tries. Try again in 25 minutes.')).toBeVisible();
});

test('says so when the code is wrong', async () => {
  const { server } = await openSignIn();
  await requestCode();

  await enterSentCode(server, (code) => (code === '000000' ? '000001' : '000000'));

  expect(await screen.findByText('That code doesn’t match. Try again.')).toBeVisible();
});

test('accepts a new code after the first one expired', async () => {
  const { server, services } = await openSignIn();
  await requestCode();
  await screen.findByText('Send a new code in 1:00');
  server.expireCode(TEST_EMAIL);
  await enterSentCode(server);
  await screen.findByText('That code no longer works. Send a new one.');
  services.clock.advanceTime(60_000);
  server.allowResend(TEST_EMAIL);

  await pressButton('Send a new code');
  await screen.findByText('A new code is on its way.');
  await enterSentCode(server);

  expect(await screen.findByText('Everything on this phone is on your server.')).toBeVisible();
});

test('uploads the journal to a different account only after consent', async () => {
  const { server, requestLog } = await openSignIn({ binding: OTHER_BINDING });
  await requestCode();
  await enterSentCode(server);
  await screen.findByText('Sync with a different account?');
  expect(requestLog).not.toContain('POST /sync');

  await pressButton('Merge and sync');

  await waitFor(() => expect(server.getAccount(TEST_EMAIL).rows.has('memory/memory')).toBe(true));
});

test('keeps the binding when the user declines a different account', async () => {
  const { server, services } = await openSignIn({ binding: OTHER_BINDING });
  await requestCode();
  await enterSentCode(server);

  await pressButton('Cancel');

  expect(await screen.findByText('Your email')).toBeVisible();
  expect(await getBinding(services.database)).toEqual(OTHER_BINDING);
  expect(await services.tokenStore.getSession()).toBeNull();
});

test('the system’s Back returns to the previous step', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSignIn();
  await requestCode();
  await screen.findByText('Check your email');
  const [, handleBackPress] = addBackListener.mock.lastCall;

  await act(() => handleBackPress());

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_EMAIL);
});
