import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Recipient } from '../hooks/useSignIn';
import type { Schema } from '../types/api';

export type SignInStackParams = {
  SignIn: undefined;
  Code: { requestId: string; recipient: Recipient };
};

export type TabParams = {
  Home: undefined;
  Documents: undefined;
  Approvals: undefined;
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
  ChangePin: undefined;

  Document: { documentId: string };
  NewDocument: { direction?: Schema<'Direction'> };
  EditDocument: { documentId: string };
  DocumentTasks: { kind: Schema<'DocumentTaskKind'> };
  FileViewer: { file: Schema<'LinkedFile'> };
  JoinRequests: undefined;

  NoContacts: undefined;
  NewChat: undefined;
  NewGroup: undefined;
  Conversation: { conversationId: string };
  ConversationDetails: { conversationId: string };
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
