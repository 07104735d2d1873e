import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/Toast';
import type { AppConfig } from './src/config/appConfig';
import type { Device } from './src/device/types';
import { ServicesContext } from './src/hooks/useServices';
import { SessionGate } from './src/navigation/SessionGate';
import { createServices } from './src/services/createServices';

interface AppProps {
  device: Device;
  config: AppConfig;
}

export function App({ device, config }: AppProps) {
  const [services] = useState(() => createServices(device, config));

  useEffect(() => {
    void services.session.restore();
    return services.session.close;
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={services.i18n}>
            <ErrorBoundary>
              <SessionGate />
            </ErrorBoundary>
            <ToastHost />
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
