import { useNavigation } from '@react-navigation/native';
import type { TabParams } from './routes';

/** Returns a function that shows a bottom tab from any screen. */
export function useOpenTab(): (name: keyof TabParams) => void {
  const navigation = useNavigation();
  return name =>
    navigation.navigate('Main', { screen: 'Start', params: { screen: name } }, { pop: true });
}
