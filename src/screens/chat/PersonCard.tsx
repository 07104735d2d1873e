import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { joinCaption } from '../../i18n/formats';
import type { Schema } from '../../types/api';

interface PersonCardProps extends Pick<ListRowProps, 'onPress' | 'disabled' | 'trailing' | 'chip'> {
  person: Schema<'ConversationMember'>;
  /** Replaces the person's name. */
  title?: string;
}

export function PersonCard({ person, title = person.displayName, ...props }: PersonCardProps) {
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={person.displayName} />}
        title={title}
        caption={joinCaption(person.position, person.unitName)}
        {...props}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
