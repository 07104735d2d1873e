import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { SelectField } from '../../../components/Field';
import { OptionRow } from '../../../components/ListRow';
import { useFormatTimeRange } from '../../../components/meetings/useFormatTimeRange';
import { Notice } from '../../../components/Notice';
import { QueryList } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { Row } from '../../../components/Stack';
import { EmptyState } from '../../../components/States';
import { useFormats } from '../../../hooks/useFormats';
import { useRoomAvailability, type TimeSlot } from '../../../hooks/useRooms';
import { joinCaption } from '../../../i18n/formats';
import { spacing } from '../../../theme';
import type { Schema } from '../../../types/api';

interface RoomFieldProps {
  slot: TimeSlot;
  /** The meeting being edited, whose own booking does not count. */
  meetingId?: string;
  value: Schema<'Room'> | null;
  onChange(room: Schema<'Room'> | null): void;
  error?: string;
}

/** A booked room stays selectable, so that the user can keep the room and change the time. */
function RoomList({ slot, meetingId, value, onChange }: RoomFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const formatTimeRange = useFormatTimeRange();
  const query = useRoomAvailability({ ...slot, meetingId });
  return (
    <QueryList
      query={query}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Notice
          icon="clock-outline"
          text={joinCaption(formatDate(slot.date, 'longDate'), `${slot.startTime}–${slot.endTime}`)}
        />
      }
      emptyState={
        <EmptyState icon="door-open" title={t('rooms.empty')} text={t('rooms.askAdmin')} />
      }
      renderItem={({ isFree, bookings, ...room }) => (
        <OptionRow
          icon={isFree ? 'door-open' : 'door-closed-lock'}
          tone={isFree ? 'success' : 'danger'}
          title={room.name}
          caption={joinCaption(
            t('rooms.seats', { count: room.capacity }),
            bookings.length > 0 &&
              t('rooms.bookedTimes', { times: bookings.map(formatTimeRange).join(', ') }),
          )}
          isSelected={room.id === value?.id}
          onPress={() => onChange(room)}
        >
          <Row>
            <Chip
              tone={isFree ? 'success' : 'danger'}
              label={isFree ? t('rooms.free') : t('rooms.busy')}
            />
          </Row>
        </OptionRow>
      )}
    />
  );
}

export function RoomField(props: RoomFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { slot, value, onChange, error } = props;
  const closeSheet = (): void => setIsOpen(false);

  function selectRoom(room: Schema<'Room'>): void {
    closeSheet();
    onChange(room);
  }

  return (
    <>
      <SelectField
        label={t('meetings.fields.room')}
        icon="door-open"
        value={value && joinCaption(value.name, t('rooms.seats', { count: value.capacity }))}
        placeholder={t('meetings.noRoom')}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <Sheet title={t('meetings.fields.room')} onClose={closeSheet} holdsList>
          {slot.endTime > slot.startTime ? (
            <RoomList {...props} onChange={selectRoom} />
          ) : (
            <EmptyState
              icon="clock-alert-outline"
              tone="warning"
              title={t('rooms.setTimesFirst')}
              text={t('errors.MEETING_END_BEFORE_START')}
            >
              <Button label={t('rooms.changeTimes')} onPress={closeSheet} />
            </EmptyState>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs } });
