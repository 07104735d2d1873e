import { Screen, type ScreenProps } from './Screen';

/** The frame of a bottom tab's screen, whose header opens the side menu. */
export function TabScreen(props: Omit<ScreenProps, 'leading' | 'trailing'>) {
  return <Screen leading="menu" {...props} />;
}
