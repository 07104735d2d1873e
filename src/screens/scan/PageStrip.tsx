import { useTranslation } from 'react-i18next';
import { FlatList, Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocalFileUri } from '../../hooks/useOcr';
import { joinCaption } from '../../i18n/formats';
import { isUnreadablePage, type ScanPage } from '../../services/ocr/scanPages';
import { colors, radii, spacing, tones } from '../../theme';
import type { Scan } from './useScan';

const statusAppearances = {
  waiting: { name: 'clock-outline', color: colors.textSecondary },
  unreadable: { name: 'alert-circle', color: tones.danger.text },
  read: { name: 'check-circle', color: tones.success.text },
} as const;

function getStatus(page: ScanPage): keyof typeof statusAppearances {
  if (page.text === null) return 'waiting';
  return isUnreadablePage(page) ? 'unreadable' : 'read';
}

interface ThumbnailProps {
  page: ScanPage;
  pageNumber: number;
  isSelected: boolean;
  onPress(): void;
}

function Thumbnail({ page, pageNumber, isSelected, onPress }: ThumbnailProps) {
  const { t } = useTranslation();
  const uri = useLocalFileUri(page.file.key);
  const status = getStatus(page);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={joinCaption(t('files.page', { pageNumber }), t(`scan.statuses.${status}`))}
      onPress={onPress}
      style={[styles.thumbnail, isSelected && styles.selected]}
    >
      <View style={styles.photo}>
        {uri && <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
      </View>
      <Row gap="xs" justify="center">
        <Icon {...statusAppearances[status]} size={14} />
        <Caption weight="medium">{pageNumber}</Caption>
      </Row>
    </Touchable>
  );
}

export function PageStrip({ scan: { pages, selectedIndex, selectPage } }: { scan: Scan }) {
  return (
    <FlatList
      horizontal
      role="tablist"
      data={pages}
      extraData={selectedIndex}
      keyExtractor={page => page.file.key}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <Thumbnail
          page={item}
          pageNumber={index + 1}
          isSelected={index === selectedIndex}
          onPress={() => selectPage(index)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm },
  thumbnail: {
    width: 56,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.primary },
  photo: { height: 52, backgroundColor: colors.surfaceMuted },
});
