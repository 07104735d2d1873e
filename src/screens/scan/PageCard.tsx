import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { A4_ASPECT_RATIO } from '../../components/files/PageImage';
import { Icon, type IconName } from '../../components/Icon';
import { ConfirmPrompt } from '../../components/Prompts';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocalFileUri } from '../../hooks/useOcr';
import type { ScanPage } from '../../services/ocr/scanPages';
import { colors, MINIMUM_TARGET_SIZE, spacing, tones } from '../../theme';
import type { Scan } from './useScan';

const PHOTO_HEIGHT_FRACTION = 0.3;

interface ToolProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress(): void;
}

function Tool({ icon, label, disabled, onPress }: ToolProps) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.tool}>
      <Icon name={icon} color={disabled ? tones.neutral.accent : colors.primary} />
      <Caption align="center" color={disabled ? colors.textSecondary : colors.primary}>
        {label}
      </Caption>
    </Touchable>
  );
}

/** The selected photo, which grows to the full width when pressed, and the tools for it. */
export function PageCard({ scan, page }: { scan: Scan; page: ScanPage }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const uri = useLocalFileUri(page.file.key);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { pages, selectedIndex, isChangingPhoto } = scan;
  const closeSheet = (): void => setIsConfirmingDeletion(false);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={isEnlarged ? t('files.zoomOut') : t('files.zoomIn')}
        onPress={() => setIsEnlarged(!isEnlarged)}
        style={[
          styles.backdrop,
          { height: isEnlarged ? width / A4_ASPECT_RATIO : height * PHOTO_HEIGHT_FRACTION },
        ]}
      >
        {uri && <Image source={{ uri }} resizeMode="contain" style={styles.photo} />}
        <View style={styles.zoomIcon}>
          <Icon name={isEnlarged ? 'arrow-collapse' : 'arrow-expand'} size={18} />
        </View>
      </Touchable>
      <Row gap="xs" align="flex-start" style={styles.tools}>
        <Tool
          icon="camera-retake-outline"
          label={t('scan.retake')}
          disabled={isChangingPhoto}
          onPress={() => scan.retakePage(page)}
        />
        <Tool
          icon="rotate-right"
          label={t('scan.rotate')}
          disabled={isChangingPhoto}
          onPress={() => scan.rotatePage(page)}
        />
        <Tool
          icon="arrow-left"
          label={t('scan.moveEarlier')}
          disabled={selectedIndex === 0}
          onPress={() => scan.moveSelectedPage(selectedIndex - 1)}
        />
        <Tool
          icon="arrow-right"
          label={t('scan.moveLater')}
          disabled={selectedIndex === pages.length - 1}
          onPress={() => scan.moveSelectedPage(selectedIndex + 1)}
        />
        <Tool
          icon="delete-outline"
          label={t('scan.delete')}
          disabled={isChangingPhoto}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Row>
      {isConfirmingDeletion && (
        <Sheet
          title={t('scan.deleteTitle', { pageNumber: selectedIndex + 1 })}
          onClose={closeSheet}
        >
          <ConfirmPrompt
            worksOffline
            text={t('scan.deleteText')}
            button={{ label: t('scan.delete'), icon: 'delete-outline', variant: 'danger' }}
            onConfirm={() => scan.deletePage(page)}
            onDone={closeSheet}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  backdrop: { padding: spacing.sm, backgroundColor: colors.border },
  photo: { flex: 1 },
  zoomIcon: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  tools: { padding: spacing.xs },
  tool: { flex: 1, minHeight: MINIMUM_TARGET_SIZE, alignItems: 'center', paddingTop: spacing.xs },
});
