import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, IconButton } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Hint } from '../../../components/Notice';
import { useIsOnline } from '../../../hooks/useServices';
import { translateError } from '../../../i18n';
import {
  actionAppearances,
  selectFooterActions,
  type ActionName,
  type OfferedAction,
} from './documentActions';

/** A longer label takes the width of its icon, so that the footer stays on one row. */
const MAXIMUM_ICON_LABEL_LENGTH = 12;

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
  const { primary, secondary } = selectFooterActions(actions);
  const commentAction = actions.find(({ name }) => name === 'comment');
  const buttonActions = [secondary, primary ?? commentAction].filter(
    action => action !== undefined,
  );
  // The last button is the primary one, so its reason takes precedence.
  const hint = buttonActions.map(getBlockedText).filter(Boolean).at(-1);

  function renderButton(action: OfferedAction) {
    const { icon, variant } = actionAppearances[action.name];
    const outlineVariant = variant === 'danger' ? 'dangerOutline' : 'outline';
    const isProminent = action === primary && variant !== 'danger';
    const label = t(`documents.actions.${action.name}`);
    return (
      <Button
        key={action.name}
        fill
        icon={label.length > MAXIMUM_ICON_LABEL_LENGTH ? undefined : icon}
        variant={isProminent ? variant : outlineVariant}
        label={label}
        disabled={getBlockedText(action) !== undefined}
        onPress={() => onSelect(action.name)}
      />
    );
  }

  return (
    <>
      {hint && <Hint text={hint} />}
      <ButtonRow>
        {primary && commentAction && (
          <IconButton
            variant="outline"
            icon="comment-outline"
            label={t('documents.actions.comment')}
            onPress={() => onSelect('comment')}
          />
        )}
        {buttonActions.map(renderButton)}
      </ButtonRow>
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
