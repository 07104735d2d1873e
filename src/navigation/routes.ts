import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Recipient } from '../hooks/useSignIn';
import type { ScanResult } from '../services/ocr/scanPages';
import type { Schema } from '../types/api';

export type SignInStackParams = {
  SignIn: undefined;
  Code: { requestId: string; recipient: Recipient };
};

export type TabParams = {
  Home: undefined;
  Documents: undefined;
  Approvals: undefined;
  Calendar: undefined;
  Chat: undefined;
};

export type DrawerParams = {
  Start: NavigatorScreenParams<TabParams> | undefined;
};

export type RootStackParams = {
  Main: NavigatorScreenParams<DrawerParams> | undefined;
  Organisations: undefined;
  Settings: undefined;
  Devices: undefined;
  Outbox: undefined;
  Notifications: undefined;
  ChangePin: undefined;

  Document: { documentId: string };
  NewDocument: { direction?: Schema<'Direction'>; scan?: ScanResult };
  EditDocument: { documentId: string; scan?: ScanResult };
  DocumentTasks: { kind: Schema<'DocumentTaskKind'> };
  FileViewer: { file: Schema<'LinkedFile'> };

  Meeting: { meetingId: string };
  NewMeeting: { date?: string };
  EditMeeting: { meetingId: string };
  Deadlines: { date: string };
  Rooms: undefined;

  Attendance: undefined;
  Reports: undefined;
  StaffAttendance: undefined;
  WorkSchedule: undefined;
  Holidays: undefined;

  LawAssistant: undefined;
  LawLibrary: undefined;
  Law: { lawId: string };
  LawArticle: { lawId: string; articleId: string };
  ImportLaw: undefined;

  Administration: undefined;
  JoinRequests: undefined;
  Members: undefined;
  Units: undefined;
  RoutingRules: undefined;
  RoutingRule: { rule: Schema<'RoutingRule'> };
  Numbering: undefined;
  RegisterBook: undefined;
  Appointments: undefined;
  NewAppointment: undefined;

  RequestSignatures: { documentId: string };
  Sign: { documentId: string; signRequestId: string };
  SavedSignature: undefined;

  NoContacts: undefined;
  NewChat: undefined;
  NewGroup: undefined;
  Conversation: { conversationId: string };
  ConversationDetails: { conversationId: string };

  /** The result goes to the form at `formRouteKey` or, without one, to a new document. */
  Scan: { formRouteKey?: string };
  DocumentText: { documentId: string; file?: Schema<'LinkedFile'> };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
export type SignInScreenProps<Name extends keyof SignInStackParams> = NativeStackScreenProps<
  SignInStackParams,
  Name
>;

declare global {
  // React Navigation reads the type of `useNavigation()` from this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
