import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHome } from '../hooks/useHome';
import { IconButton } from './Button';
import { Screen, type ScreenProps } from './Screen';

/** The frame of a bottom tab's screen, whose header opens the side menu and the notifications. */
export function TabScreen(props: Omit<ScreenProps, 'leading' | 'trailing'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useHome().data?.unreadNotificationCount;
  const bell = (
    <IconButton
      icon="bell-outline"
      label={t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
  return <Screen leading="menu" trailing={bell} {...props} />;
}
