import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { MAX_MESSAGE_LENGTH } from '@sorotta/domain/limits.js';
import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { z } from 'zod';
import { createAssistant } from '../src/assistant/createAssistant.js';

const USAGE = 'Usage: npm run ask-assistant --prefix server -- <questions.jsonl>';
const requestSchema = z.object({ language: z.enum(LANGUAGES), question: z.string().max(MAX_MESSAGE_LENGTH) });

function parseRequest(line, lineNumber) {
  try {
    return requestSchema.parse(JSON.parse(line));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new Error(`Invalid request on line ${lineNumber}: ${reason}`, { cause: error });
  }
}

async function printAnswers(commandArguments) {
  if (commandArguments.length !== 1) throw new Error(USAGE);
  // npm runs the script in server/ and records the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', commandArguments[0]);
  const lines = new TextDecoder().decode(await readFile(filePath)).split('\n');
  const requests = lines.flatMap((line, index) => (line.trim() ? [parseRequest(line, index + 1)] : []));

  const assistant = createAssistant({
    modelUrl: process.env.ASSISTANT_MODEL_URL,
    modelName: process.env.ASSISTANT_MODEL_NAME,
    logger: console,
  });
  const today = getTokyoDate(new Date());
  for (const request of requests) {
    const { answer, sourceUrl } = await assistant.answerQuestion({ ...request, today });
    console.log(JSON.stringify({ answer, sourceUrl }));
  }
}

try {
  await printAnswers(process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
