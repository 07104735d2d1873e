import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../App';
import { createSession } from '../src/services/session/createSession';
import { createFakeDevice } from './support/fakeDevice';
import { createUser, installInMemoryApi, testConfig } from './support/inMemoryApi';

const WAIT = { timeout: 20_000 };

async function renderUnlockedApp() {
  installInMemoryApi({
    'GET /me': () => ({ user: createUser(), memberships: [] }),
    'GET /orgs': () => [],
  });
  const device = createFakeDevice();
  const session = createSession(device, testConfig);
  await session.signIn('token', createUser());
  await session.setPin('111111');
  session.close();

  render(<App device={device} config={testConfig} />);
  const digit = await screen.findByRole('button', { name: '1' }, WAIT);
  for (let count = 0; count < 6; count += 1) await userEvent.press(digit);
  await screen.findByText('Search by name', {}, WAIT);
}

async function leaveAppFor(milliseconds) {
  const listeners = AppState.addEventListener.mock.calls
    .filter(([name]) => name === 'change')
    .map(([, listener]) => listener);
  await act(async () => {
    listeners.forEach(listener => listener('background'));
    jest.setSystemTime(Date.now() + milliseconds);
    listeners.forEach(listener => listener('active'));
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});

it('offers email only when the server sends no SMS', async () => {
  installInMemoryApi({ 'GET /capabilities': () => ({ canSendSms: false }) });

  render(<App device={createFakeDevice()} config={testConfig} />);

  expect(await screen.findByLabelText('Email address', {}, WAIT)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Phone' })).toBeNull();
});

it('locks after two minutes in the background', async () => {
  await renderUnlockedApp();

  await leaveAppFor(120_000);

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryByText('Search by name')).toBeNull();
});

it('stays unlocked after a shorter absence', async () => {
  await renderUnlockedApp();

  await leaveAppFor(119_000);

  expect(screen.queryByText('Enter your PIN')).toBeNull();
});
