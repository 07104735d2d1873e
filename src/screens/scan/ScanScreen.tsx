import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { PickerErrorNotice } from '../../components/files/FilesField';
import { Hint, Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/QueryView';
import { RestoredDraftNotice } from '../../components/RestoredDraftNotice';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { EmptyState } from '../../components/States';
import { Caption } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useIsRegistrar } from '../../hooks/useMembership';
import { useIsOnline } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { isUnreadablePage, joinTexts, type ScanPage } from '../../services/ocr/scanPages';
import { PageCard } from './PageCard';
import { PageStrip } from './PageStrip';
import { ReadingProgress } from './ReadingProgress';
import { useScan, type Scan } from './useScan';

function PageText({ scan, page }: { scan: Scan; page: ScanPage }) {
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

export function ScanScreen({ navigation, route }: RootScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isRegistrar = useIsRegistrar();
  const scan = useScan();
  const { draftForm, pages, selectedIndex, readingIndex, excessPageCount } = scan;
  const page = pages[selectedIndex];
  const isReading = readingIndex >= 0 && isOnline;

  const openCameraIfEmpty = useEffectEvent(() => pages.length === 0 && scan.addPages('camera'));
  useEffect(() => void openCameraIfEmpty(), []);

  const finishScan = () =>
    draftForm.submit(async () => {
      const result = {
        text: joinTexts(pages.map(({ text }) => text)),
        files: pages.map(({ file }, index) => ({
          ...file,
          name: `${t('files.page', { pageNumber: index + 1 })}.${file.mime === 'image/png' ? 'png' : 'jpg'}`,
        })),
      };
      const { formRouteKey } = route.params;
      if (formRouteKey) {
        navigation.dispatch({ ...CommonActions.setParams({ scan: result }), source: formRouteKey });
        navigation.goBack();
      } else {
        navigation.replace('NewDocument', {
          scan: result,
          direction: isRegistrar ? 'incoming' : 'internal',
        });
      }
    });

  if (!page)
    return (
      <Screen
        title={t('scan.title')}
        leading="close"
        footer={
          <Row align="stretch">
            <Button
              fill
              variant="outline"
              icon="image-outline"
              label={t('files.sources.photos')}
              onPress={() => scan.addPages('photos')}
            />
            <Button
              fill
              icon="camera-outline"
              label={t('scan.takePhoto')}
              onPress={() => scan.addPages('camera')}
            />
          </Row>
        }
      >
        <ScrollBody>
          <PickerErrorNotice error={scan.photoError} />
          <EmptyState icon="line-scan" title={t('scan.emptyTitle')} text={t('scan.emptyText')} />
        </ScrollBody>
      </Screen>
    );

  return (
    <Screen
      title={t('scan.title')}
      subtitle={t('files.pageOf', { pageNumber: selectedIndex + 1, pageCount: pages.length })}
      leading="close"
      trailing={
        <IconButton
          icon="image-plus-outline"
          label={t('scan.addFromPhotos')}
          onPress={() => scan.addPages('photos')}
        />
      }
      footer={
        <Column gap="sm">
          {isReading && <Hint text={t('scan.waitForReading')} />}
          {excessPageCount > 0 && (
            <Hint text={t('scan.tooManyPages', { total: excessPageCount })} />
          )}
          <Row align="stretch">
            <Button
              fill
              variant="outline"
              icon="camera-plus-outline"
              label={t('scan.addPage')}
              onPress={() => scan.addPages('camera')}
            />
            <Button
              fill
              label={t('common.continue')}
              disabled={isReading || excessPageCount > 0}
              onPress={finishScan}
            />
          </Row>
        </Column>
      }
    >
      <ScrollBody>
        <RestoredDraftNotice {...draftForm} />
        <PickerErrorNotice error={scan.photoError} />
        {pages.length > 1 && <PageStrip scan={scan} />}
        <PageCard scan={scan} page={page} />
        {readingIndex >= 0 && (
          <ReadingProgress
            pageIndex={readingIndex}
            pageCount={pages.length}
            pageFraction={scan.progress}
          />
        )}
        <PageText scan={scan} page={page} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 220, maxHeight: 220 },
});
