import type { Server, Socket } from 'socket.io';
import type { z } from 'zod';
import type { AppContext, UserContext } from '../../context.ts';
import { AppError } from '../../errors.ts';
import { convertValidationIssue } from '../../plugins/errorHandler.ts';
import type { ConsumeRequest } from '../../plugins/rateLimit.ts';
import { publishTyping } from './publishTyping.ts';
import { clientEventsSchema, type Acknowledgements, type EventError } from './schemas.ts';
import { sendMessage } from './sendMessage.ts';

type ClientEvents = z.infer<typeof clientEventsSchema>;
type EventName = keyof ClientEvents;

const handlers: {
  [Name in EventName]: {
    schema: z.ZodType<ClientEvents[Name]>;
    handle(context: UserContext, payload: ClientEvents[Name]): Promise<Acknowledgements[Name]>;
  };
} = {
  'message:send': { schema: clientEventsSchema.shape['message:send'], handle: sendMessage },
  typing: { schema: clientEventsSchema.shape.typing, handle: publishTyping },
};

function parsePayload<Payload>(schema: z.ZodType<Payload>, payload: unknown): Payload {
  const result = schema.safeParse(payload);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  if (!issue) throw new AppError('VALIDATION_FAILED');
  throw convertValidationIssue({
    instancePath: `/${issue.path.join('/')}`,
    keyword: issue.code,
    params: { ...issue },
  });
}

/** Gives socket events the validation, rate limit and error shape of REST requests. */
export function registerChatEvents(
  io: Server,
  context: AppContext,
  consumeRequest: ConsumeRequest,
): void {
  /** Never rejects: Socket.IO does not catch a listener's rejection, which would end the process. */
  async function handleEvent<Name extends EventName>(
    socket: Socket,
    name: Name,
    payload: unknown,
  ): Promise<Acknowledgements[Name] | EventError> {
    const { userId } = socket.data;
    const { schema, handle } = handlers[name];
    try {
      await consumeRequest(userId);
      return await handle({ ...context, userId }, parsePayload(schema, payload));
    } catch (error) {
      const appError = error instanceof AppError ? error : new AppError('INTERNAL_ERROR');
      if (appError.statusCode >= 500)
        context.log.error({ err: error, event: name }, 'socket event failed');
      return { ...appError.toDetail(), status: appError.statusCode };
    }
  }

  io.on('connection', socket => {
    for (const name of clientEventsSchema.keyof().options) {
      socket.on(name, async (...values: unknown[]) => {
        const result = await handleEvent(socket, name, values[0]);
        const acknowledge = values.at(-1);
        if (typeof acknowledge === 'function') acknowledge(result);
      });
    }
  });
}
