import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { AppError, requireFound } from '../../errors.ts';
import type { Language } from '../../schemas.ts';
import { cleanText } from '../../text/cleanText.ts';
import { getReadableMessage } from './access.ts';
import type { MessageParams } from './schemas.ts';
import { messageTranslations } from './tables.ts';

interface TranslationRequest {
  messageId: string;
  text: string;
  sourceLanguage: Language;
  language: Language;
}

/** The members of a group request a new message at the same moment, and share one translation. */
const pendingTranslations = new Map<string, Promise<string>>();

async function loadTranslation(
  { database, translator, log }: MemberContext,
  request: TranslationRequest,
): Promise<string> {
  const { messageId, sourceLanguage, language } = request;
  const [cached] = await database
    .select()
    .from(messageTranslations)
    .where(
      and(eq(messageTranslations.messageId, messageId), eq(messageTranslations.language, language)),
    );
  if (cached) return cached.text;
  if (!translator) throw new AppError('TRANSLATION_NOT_CONFIGURED');

  const text = await translator
    .translate(request.text, sourceLanguage, language)
    .then(cleanText, (error: unknown) => {
      log.warn({ err: error }, 'translation failed');
      throw new AppError('TRANSLATION_FAILED');
    });
  await database
    .insert(messageTranslations)
    .values({ messageId, language, text })
    .onConflictDoNothing();
  return text;
}

/** Returns the message's text in `language`. Only successes are cached, so a retry asks again. */
export async function translateMessage(
  context: MemberContext,
  params: MessageParams,
  language: Language,
): Promise<{ text: string }> {
  const message = await getReadableMessage(context, params);
  const text = requireFound(message.text);
  if (message.lang === null || message.lang === language) return { text };

  const key = `${message.id}:${language}`;
  const translation =
    pendingTranslations.get(key) ??
    loadTranslation(context, {
      messageId: message.id,
      text,
      sourceLanguage: message.lang,
      language,
    }).finally(() => pendingTranslations.delete(key));
  pendingTranslations.set(key, translation);
  return { text: await translation };
}
