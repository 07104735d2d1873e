import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Strokes } from '../../services/signing/strokes';
import { colors } from '../../theme';
import { SignatureDrawing } from './SignatureDrawing';

/** The size in which the server lays a mark out. The preview is laid out alike and then scaled. */
const MARK_WIDTH = 200;
const MARK_HEIGHT = 100;
const DRAWING_WIDTH = 142;

export interface MarkContent {
  strokes: Strokes;
  signerName: string;
  dateText: string;
}

/** A preview of the mark that the server draws into the PDF. */
export function SignatureMark({
  strokes,
  signerName,
  dateText,
  width,
}: MarkContent & { width: number }) {
  return (
    <View aria-hidden style={[styles.mark, { transform: [{ scale: width / MARK_WIDTH }] }]}>
      <View style={styles.content}>
        <SignatureDrawing strokes={strokes} width={DRAWING_WIDTH} height={56} />
        <Text
          variant="caption"
          align="center"
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={1}
        >
          {signerName}
        </Text>
        <Text align="center" allowFontScaling={false} style={styles.date}>
          {dateText}
        </Text>
      </View>
      <View style={styles.qrCode}>
        <Icon name="qrcode" size={52} color={colors.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    width: MARK_WIDTH,
    height: MARK_HEIGHT,
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
  content: { width: DRAWING_WIDTH, margin: 4, gap: 2 },
  date: { fontSize: 9, lineHeight: 14 },
  qrCode: { position: 'absolute', right: 0, bottom: 2 },
});
