import { samplePhrases } from '../../dev/sample/chatPhrases.ts';
import type { Translator } from '../../src/adapters/translator.ts';

/** Translates the sample conversations and rejects any other text. */
export const fakeTranslator: Translator = {
  async translate(text, sourceLanguage, targetLanguage) {
    const phrase = Object.values(samplePhrases).find(versions => versions[sourceLanguage] === text);
    if (!phrase) throw new Error('The fake translator knows only the sample conversations');
    return phrase[targetLanguage];
  },
};
