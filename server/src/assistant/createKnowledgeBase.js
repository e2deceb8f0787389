import { PROCEDURES } from '@sorotta/domain/procedures/index.js';
import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { ENTRIES } from './entries/index.js';
import { BUREAU_PASSAGES } from './passages/bureauPassages.js';
import { buildProcedurePassages } from './passages/procedurePassages.js';
import { createAnalyzer } from './retrieval/createAnalyzer.js';
import { createRetriever } from './retrieval/createRetriever.js';

// Another language replaces the account's only when it explains this many more of the question's words.
const MIN_LANGUAGE_MARGIN = 2;

/**
 * Indexes the written entries, the procedure definitions and the bureaus.
 *
 * @returns {{
 *   analyzeText: (text: string, language: import('./types.js').Language) => import('./types.js').TextAnalysis,
 *   findPassage: ReturnType<typeof createRetriever>,
 * }}
 */
export function createKnowledgeBase() {
  const analyzers = Object.fromEntries(
    LANGUAGES.map((language) => {
      const corpusTexts = ENTRIES.flatMap(({ question, answer }) => [question[language], answer[language]]);
      return [language, createAnalyzer(language, corpusTexts)];
    }),
  );
  const procedurePassages = PROCEDURES.flatMap(buildProcedurePassages);

  function analyzeText(text, language) {
    const analysis = analyzers[language](text);
    if (analysis.words.length < MIN_LANGUAGE_MARGIN) return analysis;
    const [closestAnalysis] = LANGUAGES.filter((other) => other !== language)
      .map((other) => analyzers[other](text))
      .sort((first, second) => first.words.length - second.words.length);
    return analysis.words.length - closestAnalysis.words.length >= MIN_LANGUAGE_MARGIN ? closestAnalysis : analysis;
  }

  return {
    analyzeText,
    findPassage: createRetriever([...ENTRIES, ...procedurePassages, ...BUREAU_PASSAGES], analyzers),
  };
}
