import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet } from 'react-native';
import { useOptionalMembership } from '../hooks/useMembership';
import { JoinRequestsScreen } from '../screens/admin/JoinRequestsScreen';
import { DocumentScreen } from '../screens/documents/detail/DocumentScreen';
import { DocumentTasksScreen } from '../screens/documents/DocumentTasksScreen';
import { EditDocumentScreen } from '../screens/documents/form/EditDocumentScreen';
import { NewDocumentScreen } from '../screens/documents/form/NewDocumentScreen';
import { FileViewerScreen } from '../screens/files/FileViewerScreen';
import { OrganisationsScreen } from '../screens/organisations/OrganisationsScreen';
import { DocumentTextScreen } from '../screens/scan/DocumentTextScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { ChangePinScreen } from '../screens/settings/ChangePinScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { colors, radii } from '../theme';
import type { DrawerParams, RootStackParams } from './routes';
import { SideMenu } from './SideMenu';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();
const Drawer = createDrawerNavigator<DrawerParams>();

function MainNavigator() {
  const membership = useOptionalMembership();
  return (
    <Drawer.Navigator
      drawerContent={props => <SideMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: colors.backdrop,
      }}
    >
      <Drawer.Screen name="Start" component={membership ? TabNavigator : OrganisationsScreen} />
    </Drawer.Navigator>
  );
}

export function RootNavigator() {
  const membership = useOptionalMembership();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={MainNavigator} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />

      {membership && (
        <Stack.Group>
          <Stack.Screen name="Organisations" component={OrganisationsScreen} />
          <Stack.Screen name="Document" component={DocumentScreen} />
          <Stack.Screen name="NewDocument" component={NewDocumentScreen} />
          <Stack.Screen name="EditDocument" component={EditDocumentScreen} />
          <Stack.Screen name="DocumentTasks" component={DocumentTasksScreen} />
          <Stack.Screen name="FileViewer" component={FileViewerScreen} />
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="DocumentText" component={DocumentTextScreen} />
        </Stack.Group>
      )}

      {membership?.role === 'admin' && (
        <Stack.Group>
          <Stack.Screen name="JoinRequests" component={JoinRequestsScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: {
    width: 310,
    borderTopRightRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.drawer,
    overflow: 'hidden',
  },
});
