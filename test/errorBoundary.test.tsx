import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Button } from '../src/components/Button';
import { ErrorBoundary } from '../src/components/ErrorBoundary';
import { createServices } from '../src/services/createServices';
import { createFakeDevice } from './support/fakeDevice';
import { testConfig } from './support/inMemoryApi';

function StartScreen() {
  const [shouldThrow, setShouldThrow] = useState(false);
  if (shouldThrow) throw new Error('shouldThrow is true');
  return <Button label="Throw" onPress={() => setShouldThrow(true)} />;
}

async function renderCrashedScreen() {
  const { i18n } = createServices(createFakeDevice(), testConfig);
  render(
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary>
        <StartScreen />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Throw' }));
}

beforeEach(() => {
  jest.useFakeTimers();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

it('replaces a screen that throws with an explanation', async () => {
  await renderCrashedScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('remounts the first screen on "Back to the start"', async () => {
  await renderCrashedScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(screen.getByRole('button', { name: 'Throw' })).toBeOnTheScreen();
});
