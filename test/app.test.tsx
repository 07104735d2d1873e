import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../App';
import { createSession } from '../src/services/session/createSession';
import { createFakeDevice } from './support/fakeDevice';
import { createUser, installInMemoryApi, testConfig } from './support/inMemoryApi';

const FIND_OPTIONS = { timeout: 20_000 };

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
  const digit = await screen.findByRole('button', { name: '1' }, FIND_OPTIONS);
  for (let count = 0; count < 6; count += 1) await userEvent.press(digit);
  await screen.findByText('Search by name', {}, FIND_OPTIONS);
}

async function simulateBackgroundPeriod(durationMs) {
  const listeners = AppState.addEventListener.mock.calls
    .filter(([name]) => name === 'change')
    .map(([, listener]) => listener);
  await act(async () => {
    listeners.forEach(listener => listener('background'));
    jest.setSystemTime(Date.now() + durationMs);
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

  expect(await screen.findByLabelText('Email address', {}, FIND_OPTIONS)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Phone' })).toBeNull();
});

it('locks after two minutes in the background', async () => {
  await renderUnlockedApp();

  await simulateBackgroundPeriod(120_000);

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryByText('Search by name')).toBeNull();
});

it('stays unlocked after less than two minutes in the background', async () => {
  await renderUnlockedApp();

  await simulateBackgroundPeriod(119_000);

  expect(screen.queryByText('Enter your PIN')).toBeNull();
});
