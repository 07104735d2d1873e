import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryBody } from '../../components/QueryView';
import { RestoredDraftNotice } from '../../components/RestoredDraftNotice';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { SubmitButton } from '../../components/SubmitButton';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useNumberings, useUpdateNumbering } from '../../hooks/useAdministration';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useMembership } from '../../hooks/useMembership';
import { joinCaption } from '../../i18n/formats';
import type { Schema } from '../../types/api';

type Numbering = Schema<'RegisterNumbering'>;

/** 1 to 999999, with the leading zeros of a paper register if the user types them. */
const NEXT_NUMBER_PATTERN = /^0*[1-9]\d{0,5}$/;

const directionIcons: Record<Schema<'Direction'>, IconName> = {
  internal: 'swap-horizontal',
  incoming: 'tray-arrow-down',
  outgoing: 'tray-arrow-up',
};

function NumberingSheet({ numbering, onClose }: { numbering: Numbering; onClose(): void }) {
  const { t } = useTranslation();
  const { orgId } = useMembership();
  const { direction, year } = numbering;
  const updateNumbering = useUpdateNumbering(direction);
  const initialValues = { nextNumber: String(numbering.nextNumber), suffix: numbering.suffix };
  const draftForm = useDraftForm(`numbering:${orgId}:${direction}:${year}`, initialValues);
  const { control } = draftForm.form;

  async function submitNumbering({ nextNumber, suffix }: typeof initialValues): Promise<void> {
    const { nextRefNo } = await updateNumbering.mutateAsync({
      nextNumber: Number(nextNumber),
      suffix,
    });
    onClose();
    showToast(t('registers.nextRefNo', { refNo: nextRefNo }));
  }

  return (
    <Sheet
      title={joinCaption(t(`documents.directions.${direction}`), String(year))}
      onClose={onClose}
    >
      <RestoredDraftNotice {...draftForm} />
      <FormTextField
        control={control}
        name="nextNumber"
        label={t('registers.nextNumber')}
        hint={t('registers.nextNumberHint')}
        keyboardType="number-pad"
        getError={text =>
          NEXT_NUMBER_PATTERN.test(text.trim()) ? undefined : t('registers.nextNumberInvalid')
        }
      />
      <FormTextField
        control={control}
        name="suffix"
        label={t('registers.suffix')}
        hint={t('registers.suffixHint')}
        autoCorrect={false}
      />
      <SubmitButton draftForm={draftForm} label={t('common.save')} onSubmit={submitNumbering} />
    </Sheet>
  );
}

export function NumberingScreen() {
  const { t } = useTranslation();
  const query = useNumberings();
  const [openNumbering, setOpenNumbering] = useState<Numbering | null>(null);
  return (
    <Screen title={t('registers.numberingTitle')} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryBody query={query} skeletonCardCount={3}>
        {numberings => (
          <>
            <ListCard>
              {numberings.map(numbering => (
                <ListRow
                  key={numbering.direction}
                  icon={directionIcons[numbering.direction]}
                  tone="info"
                  title={t(`documents.directions.${numbering.direction}`)}
                  caption={t('registers.nextRefNo', { refNo: numbering.nextRefNo })}
                  onPress={() => setOpenNumbering(numbering)}
                />
              ))}
            </ListCard>
            <Notice text={t('registers.numberingIntro')} />
          </>
        )}
      </QueryBody>
      {openNumbering && (
        <NumberingSheet numbering={openNumbering} onClose={() => setOpenNumbering(null)} />
      )}
    </Screen>
  );
}
