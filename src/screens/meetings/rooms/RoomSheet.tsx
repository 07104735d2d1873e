import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { ConfirmPrompt } from '../../../components/Prompts';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Sheet } from '../../../components/Sheet';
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
      />
      <SubmitButton draftForm={draftForm} label={t('common.save')} onSubmit={saveValues} />
    </>
  );
}

export function RoomSheet({ room, onClose }: RoomSheetProps) {
  const { t } = useTranslation();
  const deleteRoom = useDeleteRoom();
  const [isDeleting, setIsDeleting] = useState(false);
  if (room && isDeleting)
    return (
      <Sheet title={t('rooms.delete')} onClose={onClose}>
        <ConfirmPrompt
          text={t('rooms.deleteText', { name: room.name })}
          button={{ label: t('rooms.delete'), variant: 'danger' }}
          doneText={t('rooms.deleted')}
          onConfirm={() => deleteRoom.mutateAsync(room.id)}
          onDone={onClose}
        />
      </Sheet>
    );

  const deleteButton = (
    <IconButton
      variant="plain"
      icon="delete-outline"
      label={t('rooms.delete')}
      onPress={() => setIsDeleting(true)}
    />
  );
  return (
    <Sheet
      title={room ? t('rooms.edit') : t('rooms.add')}
      trailing={room && deleteButton}
      onClose={onClose}
    >
      <RoomForm room={room} onClose={onClose} />
    </Sheet>
  );
}
