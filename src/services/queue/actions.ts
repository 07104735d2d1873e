import type { QueryClient } from '@tanstack/react-query';
import type { Socket } from 'socket.io-client';
import type { ApiClient } from '../api/apiClient';
import type { FileStore } from '../files/fileStore';
import { sendCheckIn, sendCheckOut, type CheckInPayload } from './sendAttendance';
import { sendDecision, type DecisionPayload } from './sendDecision';
import {
  sendDecline,
  sendSignature,
  type DeclinePayload,
  type SignaturePayload,
} from './sendSignature';
import { sendMessage, type MessagePayload } from './sendMessage';

/** The payload of each type of queued action. These shapes are stored data: keep old ones readable. */
export interface ActionPayloads {
  approve: DecisionPayload;
  reject: DecisionPayload;
  check_in: CheckInPayload;
  check_out: null;
  sign: SignaturePayload;
  decline_signature: DeclinePayload;
  message: MessagePayload;
}
export type ActionType = keyof ActionPayloads;

export interface NewAction<Type extends ActionType = ActionType> {
  type: Type;
  orgId: string;
  /** Actions with one subject, such as a document or a conversation, are sent strictly in order. */
  subjectId: string;
  /** Names the subject in the list of waiting actions. */
  label: string;
  payload: ActionPayloads[Type];
  /** Local files that the action needs. They survive sign-out and eviction. */
  fileKeys?: string[];
}

export interface StoredAction<Type extends ActionType = ActionType> extends NewAction<Type> {
  /** Also the idempotency key. */
  id: string;
  /** Milliseconds since the epoch, by the phone's clock. */
  createdAt: number;
}

export interface SendContext {
  /** Sends the action's idempotency key with each request. */
  api: ApiClient;
  queryClient: QueryClient;
  files: FileStore;
  socket: Socket;
}

/** A sender also updates the cache, so that the result is on screen before the action leaves the queue. */
const senders: {
  [Type in ActionType]: (context: SendContext, action: StoredAction<Type>) => Promise<void>;
} = {
  approve: sendDecision,
  reject: sendDecision,
  check_in: sendCheckIn,
  check_out: sendCheckOut,
  sign: sendSignature,
  decline_signature: sendDecline,
  message: sendMessage,
};

export function sendAction<Type extends ActionType>(
  context: SendContext,
  action: StoredAction<Type>,
): Promise<void> {
  return senders[action.type](context, action);
}
