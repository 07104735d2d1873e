import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmPrompt } from '../../components/Prompts';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';

import { Caption, Heading, Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useAdministrationOverview, useRotateJoinCode } from '../../hooks/useAdministration';
import { useMembership } from '../../hooks/useMembership';
import { colors, radii, spacing, tones } from '../../theme';

function JoinCodeControls({ joinCode }: { joinCode: string }) {
  const { t } = useTranslation();
  const { orgName } = useMembership();
  const rotateJoinCode = useRotateJoinCode();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  async function shareJoinCode(): Promise<void> {
    try {
      await Share.share({ message: t('admin.joinCode.invitation', { orgName, joinCode }) });
    } catch {
      showToast(t('admin.joinCode.shareFailed'), 'error');
    }
  }

  return (
    <>
      <Caption>{t('admin.joinCode.hint')}</Caption>
      <Text variant="display" color={colors.primary} align="center" selectable style={styles.code}>
        {joinCode}
      </Text>
      <ButtonRow>
        <Button
          fill
          variant="outline"
          icon="refresh"
          label={t('admin.joinCode.rotate')}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          fill
          icon="share-variant-outline"
          label={t('files.share')}
          onPress={shareJoinCode}
        />
      </ButtonRow>
      {isConfirming && (
        <Sheet title={t('admin.joinCode.rotate')} onClose={closeSheet}>
          <ConfirmPrompt
            text={t('admin.joinCode.rotateText')}
            button={{ label: t('admin.joinCode.rotate'), icon: 'refresh', variant: 'danger' }}
            doneText={t('admin.joinCode.rotated')}
            onConfirm={rotateJoinCode.mutateAsync}
            onDone={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}

export function JoinCodeCard({ joinCode }: { joinCode: string }) {
  const { t } = useTranslation();
  return (
    <Card label={t('organisations.joinCode')}>
      <Heading>{t('organisations.joinCode')}</Heading>
      <JoinCodeControls joinCode={joinCode} />
    </Card>
  );
}

export function JoinCodeSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const query = useAdministrationOverview();
  return (
    <Sheet title={t('organisations.joinCode')} onClose={onClose}>
      <QueryView query={query} skeletonCardCount={1}>
        {({ joinCode }) => <JoinCodeControls joinCode={joinCode} />}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    letterSpacing: 4,
    backgroundColor: tones.primary.tint,
  },
});
