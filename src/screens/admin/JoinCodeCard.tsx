import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmPrompt } from '../../components/Prompts';
import { Sheet } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import { Caption, Heading, Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useRotateJoinCode } from '../../hooks/useAdministration';
import { useMembership } from '../../hooks/useMembership';
import { colors, radii, spacing, tones } from '../../theme';

export function JoinCodeCard({ joinCode }: { joinCode: string }) {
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
    <Card label={t('organisations.joinCode')}>
      <Column>
        <Heading>{t('organisations.joinCode')}</Heading>
        <Caption>{t('admin.joinCode.hint')}</Caption>
      </Column>
      <Text variant="display" color={colors.primary} align="center" selectable style={styles.code}>
        {joinCode}
      </Text>
      <Row align="stretch">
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
      </Row>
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
    </Card>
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
