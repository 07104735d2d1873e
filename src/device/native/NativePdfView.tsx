import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '../../theme';
import type { PdfViewProps } from '../types';

export function NativePdfView({ uri, onError }: PdfViewProps) {
  // The library trusts every TLS certificate unless told otherwise.
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.pdf} />;
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: colors.border } });
