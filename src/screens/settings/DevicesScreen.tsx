import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { ConfirmPrompt } from '../../components/Prompts';
import { QueryList } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useDevices, useRevokeDevice } from '../../hooks/useAccount';
import { useFormats } from '../../hooks/useFormats';
import type { Schema } from '../../types/api';

export function DevicesScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormats();
  const query = useDevices();
  const revokeDevice = useRevokeDevice();
  const [selectedDevice, setSelectedDevice] = useState<Schema<'DeviceSession'> | null>(null);
  const closeSheet = (): void => setSelectedDevice(null);

  return (
    <Screen title={t('settings.devices')} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        emptyState={null}
        renderItem={device => (
          <Card>
            <ListRow
              icon="cellphone"
              title={device.deviceName}
              caption={t('settings.lastUsed', { day: formatDay(device.lastSeenAt) })}
              chip={device.isCurrent && <Chip tone="success" label={t('settings.thisDevice')} />}
            />
            {!device.isCurrent && (
              <Button
                icon="logout"
                label={t('menu.signOut')}
                variant="dangerOutline"
                onPress={() => setSelectedDevice(device)}
              />
            )}
          </Card>
        )}
      />
      {selectedDevice && (
        <Sheet title={selectedDevice.deviceName} onClose={closeSheet}>
          <ConfirmPrompt
            text={t('settings.revokeText')}
            button={{ label: t('menu.signOut'), variant: 'danger' }}
            doneText={t('settings.revoked')}
            onConfirm={() => revokeDevice.mutateAsync(selectedDevice.id)}
            onDone={closeSheet}
          />
        </Sheet>
      )}
    </Screen>
  );
}
