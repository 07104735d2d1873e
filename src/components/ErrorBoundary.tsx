import type { ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { Button } from './Button';
import { EmptyState } from './States';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crashTitle')}
        text={t('common.crashText')}
      >
        <Button label={t('common.backToStart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

/** Remounts the app's screens from the start after a rendering error. */
export function ErrorBoundary({ children }: { children: ReactNode }) {
  return <ReactErrorBoundary FallbackComponent={CrashScreen}>{children}</ReactErrorBoundary>;
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
