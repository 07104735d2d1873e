import { StyleSheet, View } from 'react-native';
import { Avatar, getNameTone } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { radii, tones } from '../../theme';
import type { Schema } from '../../types/api';

export function ConversationAvatar({
  conversation: { isGroup, title },
  size,
}: {
  conversation: Schema<'Conversation'>;
  size: number;
}) {
  if (!isGroup) return <Avatar name={title} size={size} />;
  const { text, tint } = tones[getNameTone(title)];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name="account-group" size={size * 0.55} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.chip },
});
