import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ConfirmPrompt } from '../../components/Prompts';
import { Sheet } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import { useRemoveLaw, useSetSuperseded } from '../../hooks/useLaws';
import type { Schema } from '../../types/api';

const actionIcons = {
  supersede: 'history',
  restore: 'restore',
  remove: 'trash-can-outline',
} as const;
type LawAction = keyof typeof actionIcons;

export function ManageLawSheet({ law, onClose }: { law: Schema<'Law'>; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [action, setAction] = useState<LawAction>();
  const setSuperseded = useSetSuperseded(law.id);
  const removeLaw = useRemoveLaw(law.id);
  const availableActions: LawAction[] = [law.isSuperseded ? 'restore' : 'supersede', 'remove'];
  const isRemoving = action === 'remove';

  return (
    <Sheet title={action ? t(`laws.actions.${action}`) : t('common.moreActions')} onClose={onClose}>
      {action ? (
        <ConfirmPrompt
          text={t(`laws.confirm.${action}`, { lawTitle: law.lawTitle })}
          button={{
            label: t(`laws.actions.${action}`),
            icon: actionIcons[action],
            variant: isRemoving ? 'danger' : 'primary',
          }}
          onConfirm={() =>
            isRemoving ? removeLaw.mutateAsync() : setSuperseded.mutateAsync(action === 'supersede')
          }
          onDone={isRemoving ? navigation.goBack : onClose}
          doneText={isRemoving ? t('laws.removed') : t('common.saved')}
        />
      ) : (
        <Column>
          {availableActions.map(name => (
            <ListRow
              key={name}
              icon={actionIcons[name]}
              tone={name === 'remove' ? 'danger' : 'primary'}
              title={t(`laws.actions.${name}`)}
              onPress={() => setAction(name)}
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
