import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryList } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { useRooms } from '../../../hooks/useRooms';
import type { Schema } from '../../../types/api';
import { RoomSheet } from './RoomSheet';

export function RoomsScreen() {
  const { t } = useTranslation();
  const query = useRooms();
  const [sheet, setSheet] = useState<{ room?: Schema<'Room'> } | null>(null);
  return (
    <Screen
      title={t('rooms.title')}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={<Button icon="plus" label={t('rooms.add')} onPress={() => setSheet({})} />}
    >
      <QueryList
        query={query}
        emptyState={
          <EmptyState icon="door-open" title={t('rooms.empty')} text={t('rooms.emptyText')} />
        }
        renderItem={room => (
          <ListCard>
            <ListRow
              icon="door-open"
              title={room.name}
              caption={t('rooms.seats', { count: room.capacity })}
              onPress={() => setSheet({ room })}
            />
          </ListCard>
        )}
      />
      {sheet && <RoomSheet room={sheet.room} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
