import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { LocalFile } from '../../../device/types';
import { usePickedFileUri } from '../../../hooks/useMessages';
import { colors } from '../../../theme';

export function isImage({ mime }: { mime: string }): boolean {
  return mime.startsWith('image/');
}

/** A photo that is on the phone and not yet on the server, cropped to the size in `style`. */
export function PickedPhoto({ file, style }: { file: LocalFile; style: StyleProp<ViewStyle> }) {
  const uri = usePickedFileUri(file.key);
  return (
    <View accessible role="img" aria-label={file.name} style={[styles.frame, style]}>
      {uri ? <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
});
