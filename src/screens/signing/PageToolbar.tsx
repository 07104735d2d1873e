import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Sheet, SheetFooter } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { scaleMark } from '../../services/signing/placement';
import { colors, spacing } from '../../theme';
import type { MarkPlacement } from './useMarkPlacement';

const SIZE_STEP = 1.15;

interface PageSheetProps {
  pageCount: number;
  onSelect(pageNumber: number): void;
  onClose(): void;
}

function PageSheet({ pageCount, onSelect, onClose }: PageSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function selectPage(): void {
    const pageNumber = Number(text);
    if (!Number.isInteger(pageNumber) || pageNumber < 1 || pageNumber > pageCount)
      return setError(t('signing.pageOutOfRange', { pageCount }));
    onSelect(pageNumber);
    onClose();
  }

  return (
    <Sheet title={t('signing.goToPage')} onClose={onClose}>
      <TextField
        label={t('signing.pageNumber', { pageCount })}
        value={text}
        onChangeText={setText}
        onSubmitEditing={selectPage}
        error={error}
        keyboardType="number-pad"
        autoFocus
      />
      <SheetFooter>
        <Button label={t('common.done')} onPress={selectPage} />
      </SheetFooter>
    </Sheet>
  );
}

/** Turns pages, and resizes the mark for those who cannot pinch or drag. */
export function PageToolbar({
  pageCount,
  page,
  placement,
  showPage,
  moveMark,
}: MarkPlacement & { pageCount: number }) {
  const { t } = useTranslation();
  const [isChoosingPage, setIsChoosingPage] = useState(false);
  const { pageNumber } = page;
  const resizeMark = (factor: number): void =>
    moveMark(current => scaleMark(current, factor, page));
  return (
    <Row gap="xs" style={styles.toolbar}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('signing.previousPage')}
        disabled={pageNumber === 1}
        onPress={() => showPage(pageNumber - 1)}
      />
      <Button
        fill
        variant="plain"
        label={t('files.pageOf', { pageNumber, pageCount })}
        disabled={pageCount === 1}
        onPress={() => setIsChoosingPage(true)}
      />
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t('signing.nextPage')}
        disabled={pageNumber === pageCount}
        onPress={() => showPage(pageNumber + 1)}
      />
      <IconButton
        icon="minus"
        label={t('signing.smaller')}
        disabled={!placement}
        onPress={() => resizeMark(1 / SIZE_STEP)}
      />
      <IconButton
        icon="plus"
        label={t('signing.larger')}
        disabled={!placement}
        onPress={() => resizeMark(SIZE_STEP)}
      />
      {isChoosingPage && (
        <PageSheet
          pageCount={pageCount}
          onSelect={showPage}
          onClose={() => setIsChoosingPage(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: 2,
    backgroundColor: colors.surface,
  },
});
