import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Hint } from '../../../components/Notice';
import { Row } from '../../../components/Stack';
import { useIsOnline } from '../../../hooks/useServices';
import { translateError } from '../../../i18n';
import { actionAppearances, type ActionName, type OfferedAction } from './documentActions';

interface ActionControlsProps {
  actions: OfferedAction[];
  onSelect(name: ActionName): void;
}

/** Returns a function that says why an action is disabled, or gives undefined if it is not. */
function useBlockedText(): (action: OfferedAction) => string | undefined {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return ({ name, blockedBy }) => {
    if (blockedBy) return translateError(t, blockedBy);
    return isOnline || actionAppearances[name].worksOffline
      ? undefined
      : t('common.needsConnection');
  };
}

export function ActionBar({ actions, onSelect }: ActionControlsProps) {
  const { t } = useTranslation();
  const getBlockedText = useBlockedText();
  const [primaryAction, secondaryAction] = actions.filter(
    ({ name }) => !actionAppearances[name].isMenuOnly,
  );
  const commentAction = actions.find(({ name }) => name === 'comment');
  const leadAction = primaryAction ?? commentAction;
  const hint =
    leadAction &&
    (getBlockedText(leadAction) ?? (secondaryAction && getBlockedText(secondaryAction)));

  function renderButton(action: OfferedAction) {
    const { icon, variant } = actionAppearances[action.name];
    const quietVariant = variant === 'danger' ? 'dangerOutline' : 'outline';
    const isProminent = action === primaryAction && variant !== 'danger';
    return (
      <Button
        fill
        icon={icon}
        variant={isProminent ? variant : quietVariant}
        label={t(`documents.actions.${action.name}`)}
        disabled={getBlockedText(action) !== undefined}
        onPress={() => onSelect(action.name)}
      />
    );
  }

  return (
    <>
      {hint && <Hint text={hint} />}
      <Row align="stretch">
        {primaryAction && commentAction && (
          <IconButton
            variant="outline"
            icon="comment-outline"
            label={t('documents.actions.comment')}
            onPress={() => onSelect('comment')}
          />
        )}
        {secondaryAction && renderButton(secondaryAction)}
        {leadAction && renderButton(leadAction)}
      </Row>
    </>
  );
}

export function ActionMenu({ actions, onSelect }: ActionControlsProps) {
  const { t } = useTranslation();
  const getBlockedText = useBlockedText();
  return (
    <View>
      {actions.map(action => {
        const { icon, variant } = actionAppearances[action.name];
        const blockedText = getBlockedText(action);
        return (
          <ListRow
            key={action.name}
            icon={icon}
            tone={variant === 'danger' ? 'danger' : 'primary'}
            title={t(`documents.actions.${action.name}`)}
            caption={blockedText}
            disabled={blockedText !== undefined}
            onPress={() => onSelect(action.name)}
          />
        );
      })}
    </View>
  );
}
