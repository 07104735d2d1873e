import { useTranslation } from 'react-i18next';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { colors, fonts, textVariants, type FontWeight } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  weight?: FontWeight;
  color?: string;
  align?: TextStyle['textAlign'];
}

export const MAXIMUM_FONT_SCALE = 1.5;

/** The bundled font for Lao and English, and the system font for the other languages. */
export function useFontStyle(weight: FontWeight): TextStyle {
  const { language } = useTranslation().i18n;
  const { fontFamily, fontWeight } = fonts[weight];
  return language === 'lo' || language === 'en' ? { fontFamily } : { fontWeight };
}

export function Text({
  variant = 'body',
  weight,
  color = colors.text,
  align,
  style,
  ...props
}: TextProps) {
  const { fontSize, lineHeight, weight: defaultWeight } = textVariants[variant];
  const fontStyle = useFontStyle(weight ?? defaultWeight);
  return (
    <NativeText
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={[fontStyle, { fontSize, lineHeight, color, textAlign: align }, style]}
      {...props}
    />
  );
}

/** Secondary information under or beside a label. */
export function Caption(props: TextProps) {
  return <Text variant="caption" color={colors.textSecondary} {...props} />;
}

/** The title of a section or a card. */
export function Heading(props: TextProps) {
  return <Text role="heading" variant="heading" color={colors.primary} {...props} />;
}
