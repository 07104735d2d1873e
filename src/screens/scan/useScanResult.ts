import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { joinTexts } from '../../services/ocr/scanPages';
import type { DocumentFormValues } from '../documents/form/formValues';

type FormScreenProps = RootScreenProps<'NewDocument' | 'EditDocument'>;

/** Returns a function that opens the scan screen, whose result comes back to the current form. */
export function useOpenScan(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return () => navigation.navigate('Scan', { formRouteKey: key });
}

/** Adds the route's finished scan to `form`. Call it after `useDraftForm`, which stores the change. */
export function useScanResult(form: UseFormReturn<DocumentFormValues>): void {
  const { t } = useTranslation();
  const navigation = useNavigation<FormScreenProps['navigation']>();
  const { scan } = useRoute<FormScreenProps['route']>().params;

  useEffect(() => {
    if (!scan) return;
    const files = form.getValues('fileIds');
    const earlierPageCount = files.filter(file => file.mime.startsWith('image/')).length;
    const newFiles = scan.files.map((file, index) => {
      const stem = t('files.page', { pageNumber: earlierPageCount + index + 1 });
      const name = `${stem}.${file.mime === 'image/png' ? 'png' : 'jpg'}`;
      return { ...file, name, fileId: null };
    });
    form.setValue('fileIds', [...files, ...newFiles]);
    form.setValue('ocrText', joinTexts([form.getValues('ocrText'), scan.text]));
    navigation.setParams({ scan: undefined });
  }, [scan, form, navigation, t]);
}
