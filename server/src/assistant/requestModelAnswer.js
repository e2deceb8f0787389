import { z } from 'zod';

const MAX_COMPLETION_LENGTH = 2000;
const MAX_COMPLETION_TOKEN_COUNT = 800;
const LANGUAGE_NAMES = { ja: 'Japanese', en: 'English', vi: 'Vietnamese', zh: 'Simplified Chinese', ne: 'Nepali' };

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.literal('stop').nullish(),
        message: z.object({ content: z.string().trim().min(1).max(MAX_COMPLETION_LENGTH) }),
      }),
    )
    .min(1),
});

function buildInstructions(passageText, language) {
  return [
    `Answer the user's question about Japanese residence procedures in plain ${LANGUAGE_NAMES[language]}.`,
    'Use only the passage below. Keep its numbers exactly as written. Write short plain text without Markdown.',
    'Never predict whether an application will be approved.',
    `Passage:\n${passageText}`,
  ].join('\n');
}

function listNumbers(text) {
  return text.replace(/(?<=\d)[.,](?=\d{3})/g, '').match(/\p{Nd}+/gu) ?? [];
}

/**
 * Has an OpenAI-compatible server word `passageText` as an answer to `question`.
 *
 * @param {{ modelUrl: string, modelName?: string, timeoutMilliseconds: number }} model `modelUrl` is the API's base
 *   URL or its chat completions endpoint.
 * @param {{ question: string, passageText: string, language: import('./types.js').Language }} request
 * @returns {Promise<string>} Rejects on a timeout, an error status, a malformed or truncated completion, or a number
 *   that `passageText` lacks.
 */
export async function requestModelAnswer(
  { modelUrl, modelName, timeoutMilliseconds },
  { question, passageText, language },
) {
  const endpointUrl = new URL(modelUrl);
  const basePath = endpointUrl.pathname.replace(/(\/chat\/completions)?\/?$/, '');
  endpointUrl.pathname = `${basePath || '/v1'}/chat/completions`;
  const response = await fetch(endpointUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMilliseconds),
    body: JSON.stringify({
      model: modelName,
      temperature: 0,
      max_tokens: MAX_COMPLETION_TOKEN_COUNT,
      messages: [
        { role: 'system', content: buildInstructions(passageText, language) },
        { role: 'user', content: question },
      ],
    }),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`modelUrl responded with status ${response.status}`);
  }

  const { content } = completionSchema.parse(await response.json()).choices[0].message;
  const passageNumbers = listNumbers(passageText);
  if (listNumbers(content).some((number) => !passageNumbers.includes(number))) {
    throw new Error('The completion contains a number that passageText lacks');
  }
  return content;
}
