import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../theme';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['primary', 'success', 'warning', 'violet', 'info'];
const LAO_HONORIFIC = /^(ທ່ານ|ທ້າວ|ນາງ)\s+/;
/** Lao and Thai write these vowels before the consonant that starts a name. */
const LEADING_VOWEL = /^[ເ-ໄเ-ไ]/;

function getInitials(name: string): string {
  const words = name.replace(LAO_HONORIFIC, '').trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word.replace(LEADING_VOWEL, '')][0] ?? '')
    .join('')
    .toUpperCase();
}

/** The same name always gets the same tone. */
export function getNameTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const { text, tint } = tones[getNameTone(name)];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tint },
      ]}
    >
      <Text
        variant={size > 44 ? 'title' : 'small'}
        weight="bold"
        color={text}
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
