import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormStatus } from '../../../components/FormStatus';
import { ConfirmPrompt } from '../../../components/Prompts';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Sheet } from '../../../components/Sheet';
import { FormTextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useMembership } from '../../../hooks/useMembership';
import { useDeleteRoom, useSaveRoom } from '../../../hooks/useRooms';
import { useIsOnline } from '../../../hooks/useServices';
import type { Schema } from '../../../types/api';

interface RoomSheetProps {
  /** Undefined adds a room. */
  room?: Schema<'Room'>;
  onClose(): void;
}

function RoomForm({ room, onClose }: RoomSheetProps) {
  const { t } = useTranslation();
  const { orgId } = useMembership();
  const isOnline = useIsOnline();
  const draftForm = useDraftForm(`room:${room?.id ?? orgId}`, {
    name: room?.name ?? '',
    capacity: room?.capacity.toString() ?? '',
  });
  const { control } = draftForm.form;
  const saveRoom = useSaveRoom(room?.id);

  const submitRoom = () =>
    draftForm.submit(async ({ name, capacity }) => {
      await saveRoom.mutateAsync({ name, capacity: Number(capacity) });
      onClose();
      showToast(t('common.saved'));
    });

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
      <FormStatus draftForm={draftForm} />
      <Button
        label={t('common.save')}
        disabled={!isOnline}
        isLoading={saveRoom.isPending}
        onPress={submitRoom}
      />
    </>
  );
}

function DeleteRoomPrompt({ room, onClose }: Required<RoomSheetProps>) {
  const { t } = useTranslation();
  const deleteRoom = useDeleteRoom(room.id);
  return (
    <ConfirmPrompt
      text={t('rooms.deleteText', { name: room.name })}
      button={{ label: t('rooms.delete'), variant: 'danger' }}
      onConfirm={() => deleteRoom.mutateAsync()}
      onDone={onClose}
      doneText={t('rooms.deleted')}
    />
  );
}

export function RoomSheet({ room, onClose }: RoomSheetProps) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  if (room && isDeleting)
    return (
      <Sheet title={t('rooms.delete')} onClose={onClose}>
        <DeleteRoomPrompt room={room} onClose={onClose} />
      </Sheet>
    );
  return (
    <Sheet title={room ? t('rooms.edit') : t('rooms.add')} onClose={onClose}>
      <RoomForm room={room} onClose={onClose} />
      {room && (
        <Button
          variant="dangerOutline"
          icon="delete-outline"
          label={t('rooms.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </Sheet>
  );
}
