import { useTranslation } from 'react-i18next';
import { EditorSheet } from '../../../components/EditorSheet';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { SubmitButton } from '../../../components/SubmitButton';
import { FormTextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useMembership } from '../../../hooks/useMembership';
import { useDeleteRoom, useSaveRoom } from '../../../hooks/useRooms';
import type { Schema } from '../../../types/api';

interface RoomSheetProps {
  /** Undefined for a new room. */
  room?: Schema<'Room'>;
  onClose(): void;
}

interface RoomValues {
  name: string;
  capacity: string;
}

function RoomForm({ room, onClose }: RoomSheetProps) {
  const { t } = useTranslation();
  const { orgId } = useMembership();
  const saveRoom = useSaveRoom(room?.id);
  const draftForm = useDraftForm<RoomValues>(`room:${room?.id ?? orgId}`, {
    name: room?.name ?? '',
    capacity: room?.capacity.toString() ?? '',
  });
  const { control } = draftForm.form;

  async function saveValues({ name, capacity }: RoomValues): Promise<void> {
    await saveRoom.mutateAsync({ name, capacity: Number(capacity) });
    onClose();
    showToast(t('common.saved'));
  }

  return (
    <>
      <RestoredDraftNotice {...draftForm} />
      <FormTextField control={control} name="name" isRequired label={t('rooms.name')} />
      <FormTextField
        control={control}
        name="capacity"
        isRequired
        inputMode="numeric"
        label={t('rooms.capacity')}
        getError={text =>
          Number.isInteger(Number(text)) && Number(text) > 0
            ? undefined
            : t('rooms.capacityInvalid')
        }
      />
      <SubmitButton draftForm={draftForm} label={t('common.save')} onSubmit={saveValues} />
    </>
  );
}

export function RoomSheet({ room, onClose }: RoomSheetProps) {
  const { t } = useTranslation();
  const deleteRoom = useDeleteRoom();
  const deletion = room && {
    label: t('rooms.delete'),
    text: t('rooms.deleteText', { name: room.name }),
    doneText: t('rooms.deleted'),
    onConfirm: () => deleteRoom.mutateAsync(room.id),
  };
  return (
    <EditorSheet
      title={room ? t('rooms.edit') : t('rooms.add')}
      deletion={deletion}
      onClose={onClose}
    >
      <RoomForm room={room} onClose={onClose} />
    </EditorSheet>
  );
}
