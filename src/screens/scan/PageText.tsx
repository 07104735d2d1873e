import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Caption } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { isUnreadablePage, type ScanPage } from '../../services/ocr/scanPages';
import type { Scan } from './useScan';

/** The recognised text of the selected page, which the user can correct or type. */
export function PageText({ scan, page }: { scan: Scan; page: ScanPage }) {
  const { t } = useTranslation();
  if (page.text === null) return null;
  return (
    <>
      {isUnreadablePage(page) && (
        <Card>
          <Notice tone="danger" icon="alert-circle-outline" text={t('scan.unreadable')} />
          <Caption>{t('scan.unreadablePhotoHint')}</Caption>
          <Button
            variant="plain"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={() => scan.readAgain(page)}
          />
        </Card>
      )}
      <TextField
        multiline
        autoCorrect={false}
        label={t('scan.pageText', { pageNumber: scan.selectedIndex + 1 })}
        hint={t('scan.reviewHint')}
        value={page.text}
        onChangeText={text => scan.correctText(page, text)}
        style={page.text !== '' && styles.text}
      />
    </>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 220, maxHeight: 220 } });
