import { StyleSheet } from 'react-native';
import { colors } from '../theme';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  segments: { text: string; isMatch: boolean }[];
}

/** Text whose matching segments are bold on a tinted ground. */
export function HighlightedText({ segments, ...props }: HighlightedTextProps) {
  return (
    <Text {...props}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant={props.variant} weight="bold" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ match: { backgroundColor: colors.highlight } });
