import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, IconButton } from '../../components/Button';
import { PickerErrorNotice } from '../../components/files/FilesField';
import { Hint } from '../../components/Notice';
import { ScrollBody } from '../../components/QueryView';
import { RestoredDraftNotice } from '../../components/RestoredDraftNotice';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useIsRegistrar } from '../../hooks/useMembership';
import { useIsOnline } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { joinTexts } from '../../services/ocr/scanPages';
import { PageCard } from './PageCard';
import { PageStrip } from './PageStrip';
import { PageText } from './PageText';
import { ReadingProgress } from './ReadingProgress';
import { useScan, type Scan } from './useScan';

function EmptyScan({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('scan.title')}
      leading="close"
      footer={
        <ButtonRow>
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
        </ButtonRow>
      }
    >
      <ScrollBody>
        <PickerErrorNotice error={scan.photoError} />
        <EmptyState icon="line-scan" title={t('scan.emptyTitle')} text={t('scan.emptyText')} />
      </ScrollBody>
    </Screen>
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
        files: pages.map(({ file }) => file),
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

  if (!page) return <EmptyScan scan={scan} />;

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
        <>
          {isReading && <Hint text={t('scan.waitForReading')} />}
          {excessPageCount > 0 && (
            <Hint text={t('scan.tooManyPages', { total: excessPageCount })} />
          )}
          <ButtonRow>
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
          </ButtonRow>
        </>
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
