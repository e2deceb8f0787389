import { createKnowledgeBase } from './createKnowledgeBase.js';
import { describeSource } from './describeSource.js';
import { buildCasePassage } from './passages/buildCasePassage.js';
import { findCaseTopic } from './passages/caseTopics.js';
import { REPLY_TEXTS } from './replyTexts.js';
import { requestModelAnswer } from './requestModelAnswer.js';
import { suggestQuestions } from './suggestQuestions.js';

const MODEL_TIMEOUT_MILLISECONDS = 8000;
// A longer message holds several subjects, which no single passage answers.
const MAX_QUESTION_LENGTH = 1000;

/**
 * @typedef {object} AssistantRequest
 * @property {import('./types.js').Language} language The language of the answer.
 * @property {string} question In any of the five languages.
 * @property {string} today ISO date in Asia/Tokyo.
 * @property {import('./types.js').OpenCase[]} [cases] The user's open cases, oldest first.
 */

function isOnlyGreeting({ concepts, words }) {
  return concepts.has('greeting') && concepts.size === 1 && words.length === 0;
}

function buildUnansweredReply({ language, isGreeting }) {
  return {
    isAnswered: false,
    answer: (isGreeting ? REPLY_TEXTS.greeting : REPLY_TEXTS.declined)[language],
    sourceUrl: null,
    screenLink: isGreeting ? null : { route: 'Messages' },
    followUpQuestions: suggestQuestions(null, language),
  };
}

/**
 * Creates the assistant. It keeps no state between questions.
 *
 * @param {object} [options]
 * @param {string} [options.modelUrl] An OpenAI-compatible server that words the retrieved passages.
 * @param {string} [options.modelName]
 * @param {number} [options.timeoutMilliseconds] For one request to `modelUrl`.
 * @param {import('pino').Logger} [options.logger]
 * @returns {{ answerQuestion: (request: AssistantRequest) => Promise<import('./types.js').AssistantReply> }}
 */
export function createAssistant({
  modelUrl,
  modelName,
  timeoutMilliseconds = MODEL_TIMEOUT_MILLISECONDS,
  logger,
} = {}) {
  const { analyzeText, findPassage } = createKnowledgeBase();

  async function rewordPassage({ answer, source }, question, language) {
    const passageText = answer[language];
    // Passages without a source include the refusal to predict a result, whose wording is fixed.
    if (!modelUrl || !source) return passageText;
    try {
      const modelAnswer = await requestModelAnswer(
        { modelUrl, modelName, timeoutMilliseconds },
        { question, passageText, language },
      );
      return analyzeText(modelAnswer, language).concepts.has('approval') ? passageText : modelAnswer;
    } catch (error) {
      logger?.warn(
        { errorName: error.name, errorMessage: error.message },
        'Model request failed; using the retrieved passage',
      );
      return passageText;
    }
  }

  async function answerQuestion({ language, question, today, cases = [] }) {
    if (question.length > MAX_QUESTION_LENGTH) return buildUnansweredReply({ language, isGreeting: false });
    const analysis = analyzeText(question, language);
    const passage = findPassage(analysis);
    if (!passage) return buildUnansweredReply({ language, isGreeting: isOnlyGreeting(analysis) });

    const caseTopic = findCaseTopic(passage, analysis.concepts);
    const casePassage =
      caseTopic && buildCasePassage({ caseTopic, concepts: analysis.concepts, cases, language, today });
    // A case passage holds form contents, so it never reaches the model.
    const text = casePassage ? casePassage.answer[language] : await rewordPassage(passage, question, language);
    const { source, screenLink = { route: 'Home' } } = casePassage ?? passage;
    return {
      isAnswered: true,
      answer: source ? `${text}\n\n${describeSource(source, language)}` : text,
      sourceUrl: source?.url ?? null,
      screenLink,
      followUpQuestions: suggestQuestions(passage, language),
    };
  }

  return { answerQuestion };
}
