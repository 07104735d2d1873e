import pLimit from 'p-limit';
import { z } from 'zod';

export interface Prompt {
  instruction: string;
  /** Users' text. It is sent as a message of its own, never inside the instruction. */
  text: string;
  maximumTokenCount: number;
}

/** The operator's self-hosted model. */
export interface LanguageModel {
  /** Rejects on any failure, including truncated or empty output. */
  complete(prompt: Prompt): Promise<string>;
}

export interface LanguageModelOptions {
  /** The base address of a server with an OpenAI-compatible API, such as llama.cpp or Ollama. */
  url: string;
  model: string;
  apiKey?: string;
  concurrency?: number;
  /** Includes the time that a request waits for a free slot. */
  timeoutMs?: number;
}

const choiceSchema = z.object({
  message: z.object({ content: z.string() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

export function createLanguageModel({
  url,
  model,
  apiKey,
  concurrency = 2,
  timeoutMs = 60_000,
}: LanguageModelOptions): LanguageModel {
  const limit = pLimit(concurrency);

  // No error quotes the response body, which can repeat the user's text.
  async function requestCompletion(
    { instruction, text, maximumTokenCount }: Prompt,
    signal: AbortSignal,
  ): Promise<string> {
    const response = await fetch(`${url.replace(/(\/v1)?\/?$/, '')}/v1/chat/completions`, {
      method: 'POST',
      signal,
      redirect: 'error',
      headers: {
        'content-type': 'application/json',
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({
        model,
        messages: [
          { role: 'system', content: instruction },
          { role: 'user', content: text },
        ],
        stream: false,
        temperature: 0,
        max_tokens: maximumTokenCount,
      }),
    });
    const body = await response.json().catch(() => null);
    if (!response.ok) throw new Error(`The language model answered with status ${response.status}`);

    const choice = completionSchema.safeParse(body).data?.choices[0];
    if (choice?.finish_reason === 'length')
      throw new Error(
        `The language model's output was truncated at max_tokens ${maximumTokenCount}`,
      );
    const content = choice?.message.content.trim();
    if (!content) throw new Error("The language model's response holds no text");
    return content;
  }

  return { complete: prompt => limit(requestCompletion, prompt, AbortSignal.timeout(timeoutMs)) };
}
