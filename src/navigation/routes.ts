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
  NewDocument: { direction?: Schema<'Direction'>; scan?: ScanResult };
  EditDocument: { documentId: string; scan?: ScanResult };
  DocumentTasks: { kind: Schema<'DocumentTaskKind'> };
  FileViewer: { file: Schema<'LinkedFile'> };
  JoinRequests: undefined;

  // OCR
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
