import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { ResponseChip, responseTones } from '../../../components/meetings/ResponseChip';
import { Sheet } from '../../../components/Sheet';
import { Row } from '../../../components/Stack';
import { Heading } from '../../../components/Text';
import { spacing } from '../../../theme';
import type { Schema } from '../../../types/api';

const PREVIEW_ROW_COUNT = 5;
const responses = Object.keys(responseTones) as Schema<'MeetingResponse'>[];

function InviteeRow({ invitee: { displayName, response } }: { invitee: Schema<'Invitee'> }) {
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      trailing={<ResponseChip response={response} />}
    />
  );
}

export function InviteesSection({ invitees }: { invitees: Schema<'Invitee'>[] }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (invitees.length === 0) return null;

  const totals = responses
    .map(response => ({
      response,
      total: invitees.filter(invitee => invitee.response === response).length,
    }))
    .filter(({ total }) => total > 0);
  return (
    <>
      <Heading>{t('meetings.fields.invitees')}</Heading>
      <ListCard>
        <Row wrap gap="xs" style={styles.totals}>
          {totals.map(({ response, total }) => (
            <Chip
              key={response}
              tone={responseTones[response]}
              label={`${t(`meetings.responses.${response}`)}: ${total}`}
            />
          ))}
        </Row>
        {invitees.slice(0, PREVIEW_ROW_COUNT).map(invitee => (
          <InviteeRow key={invitee.id} invitee={invitee} />
        ))}
        {invitees.length > PREVIEW_ROW_COUNT && (
          <Button
            variant="plain"
            label={t('meetings.allInvitees', { total: invitees.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </ListCard>
      {showsAll && (
        <Sheet title={t('meetings.fields.invitees')} onClose={() => setShowsAll(false)} holdsList>
          <FlatList
            data={invitees}
            renderItem={({ item }) => <InviteeRow invitee={item} />}
            contentContainerStyle={styles.list}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { paddingVertical: spacing.md },
  list: { paddingHorizontal: spacing.lg },
});
