import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet } from 'react-native';
import { useOptionalMembership } from '../hooks/useMembership';
import { AdministrationScreen } from '../screens/admin/AdministrationScreen';
import { JoinRequestsScreen } from '../screens/admin/JoinRequestsScreen';
import { MembersScreen } from '../screens/admin/members/MembersScreen';
import { RoutingRuleScreen } from '../screens/admin/routing/RoutingRuleScreen';
import { RoutingRulesScreen } from '../screens/admin/routing/RoutingRulesScreen';
import { UnitsScreen } from '../screens/admin/units/UnitsScreen';
import { AppointmentsScreen } from '../screens/appointments/AppointmentsScreen';
import { NewAppointmentScreen } from '../screens/appointments/NewAppointmentScreen';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen';
import { HolidaysScreen } from '../screens/attendance/holidays/HolidaysScreen';
import { WorkScheduleScreen } from '../screens/attendance/schedule/WorkScheduleScreen';
import { StaffAttendanceScreen } from '../screens/attendance/staff/StaffAttendanceScreen';
import { DeadlinesScreen } from '../screens/calendar/DeadlinesScreen';
import { ConversationScreen } from '../screens/chat/conversation/ConversationScreen';
import { ConversationDetailsScreen } from '../screens/chat/details/ConversationDetailsScreen';
import { NewChatScreen } from '../screens/chat/NewChatScreen';
import { NewGroupScreen } from '../screens/chat/NewGroupScreen';
import { NoContactsScreen } from '../screens/chat/NoContactsScreen';
import { DocumentScreen } from '../screens/documents/detail/DocumentScreen';
import { DocumentTasksScreen } from '../screens/documents/DocumentTasksScreen';
import { EditDocumentScreen } from '../screens/documents/form/EditDocumentScreen';
import { NewDocumentScreen } from '../screens/documents/form/NewDocumentScreen';
import { FileViewerScreen } from '../screens/files/FileViewerScreen';
import { ImportLawScreen } from '../screens/laws/import/ImportLawScreen';
import { LawArticleScreen } from '../screens/laws/LawArticleScreen';
import { LawAssistantScreen } from '../screens/laws/LawAssistantScreen';
import { LawLibraryScreen } from '../screens/laws/LawLibraryScreen';
import { LawScreen } from '../screens/laws/LawScreen';
import { MeetingScreen } from '../screens/meetings/detail/MeetingScreen';
import { EditMeetingScreen } from '../screens/meetings/form/EditMeetingScreen';
import { NewMeetingScreen } from '../screens/meetings/form/NewMeetingScreen';
import { RoomsScreen } from '../screens/meetings/rooms/RoomsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { OrganisationsScreen } from '../screens/organisations/OrganisationsScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { NumberingScreen } from '../screens/registers/NumberingScreen';
import { RegisterBookScreen } from '../screens/registers/RegisterBookScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { DocumentTextScreen } from '../screens/scan/DocumentTextScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { ChangePinScreen } from '../screens/settings/ChangePinScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { RequestSignaturesScreen } from '../screens/signing/request/RequestSignaturesScreen';
import { SavedSignatureScreen } from '../screens/signing/SavedSignatureScreen';
import { SignScreen } from '../screens/signing/SignScreen';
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
      <Stack.Screen name="Outbox" component={OutboxScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="LawAssistant" component={LawAssistantScreen} />
      <Stack.Screen name="LawLibrary" component={LawLibraryScreen} />
      <Stack.Screen name="Law" component={LawScreen} />
      <Stack.Screen name="LawArticle" component={LawArticleScreen} />
      {!membership && <Stack.Screen name="NoContacts" component={NoContactsScreen} />}

      {membership && (
        <Stack.Group>
          <Stack.Screen name="Organisations" component={OrganisationsScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Document" component={DocumentScreen} />
          <Stack.Screen name="NewDocument" component={NewDocumentScreen} />
          <Stack.Screen name="EditDocument" component={EditDocumentScreen} />
          <Stack.Screen name="DocumentTasks" component={DocumentTasksScreen} />
          <Stack.Screen name="FileViewer" component={FileViewerScreen} />
          <Stack.Screen name="Meeting" component={MeetingScreen} />
          <Stack.Screen name="NewMeeting" component={NewMeetingScreen} />
          <Stack.Screen name="EditMeeting" component={EditMeetingScreen} />
          <Stack.Screen name="Deadlines" component={DeadlinesScreen} />
          <Stack.Screen name="Attendance" component={AttendanceScreen} />
          <Stack.Screen name="Reports" component={ReportsScreen} />
          <Stack.Screen name="Appointments" component={AppointmentsScreen} />
          <Stack.Screen name="NewAppointment" component={NewAppointmentScreen} />
          <Stack.Screen name="RegisterBook" component={RegisterBookScreen} />
          <Stack.Screen name="RequestSignatures" component={RequestSignaturesScreen} />
          {/* The swipe to go back would interrupt a pen stroke. */}
          <Stack.Screen name="Sign" component={SignScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen
            name="SavedSignature"
            component={SavedSignatureScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="NewChat" component={NewChatScreen} />
          <Stack.Screen name="NewGroup" component={NewGroupScreen} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="ConversationDetails" component={ConversationDetailsScreen} />
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="DocumentText" component={DocumentTextScreen} />
        </Stack.Group>
      )}

      {membership?.role === 'admin' && (
        <Stack.Group>
          <Stack.Screen name="JoinRequests" component={JoinRequestsScreen} />
          <Stack.Screen name="Rooms" component={RoomsScreen} />
          <Stack.Screen name="StaffAttendance" component={StaffAttendanceScreen} />
          <Stack.Screen name="WorkSchedule" component={WorkScheduleScreen} />
          <Stack.Screen name="Holidays" component={HolidaysScreen} />
          <Stack.Screen name="ImportLaw" component={ImportLawScreen} />
          <Stack.Screen name="Administration" component={AdministrationScreen} />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="Units" component={UnitsScreen} />
          <Stack.Screen name="RoutingRules" component={RoutingRulesScreen} />
          <Stack.Screen name="RoutingRule" component={RoutingRuleScreen} />
          <Stack.Screen name="Numbering" component={NumberingScreen} />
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
