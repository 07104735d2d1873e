import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { colors } from '../../theme';

export function HighlightedText({ segments }: { segments: { text: string; isMatch: boolean }[] }) {
  return (
    <Text selectable>
      {segments.map(({ text, isMatch }, index) => (
        <Text key={index} weight={isMatch ? 'medium' : 'regular'} style={isMatch && styles.match}>
          {text}
        </Text>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({ match: { backgroundColor: colors.highlight } });
