import { RENEWAL_AND_CHANGE_FEES } from '@sorotta/domain/procedures/fees.js';
import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { SOURCES } from '../entries/sources.js';
import { REPLY_TEXTS, VENUE_TEXTS } from '../replyTexts.js';
import { formatDocumentList, formatFee, formatList, formatProcessingTime, joinTexts } from './textBlocks.js';

/** @typedef {import('@sorotta/domain/procedures/types.js').Procedure} Procedure */

const MAX_LISTED_DOCUMENT_COUNT = 10;
const MIN_TITLE_LANGUAGE_COUNT = 3;
const GROUP_CONCEPTS = { renewal: 'renew', change: 'change', visit: 'visit', permanent: 'permanent' };
const GENERIC_TITLE_CONCEPTS = ['visa', 'apply', 'obtain', 'how', 'permission'];

function describeDocuments({ documents }) {
  const requiredDocuments = documents.filter(({ isRequired }) => isRequired !== false);
  const orderedDocuments = [
    ...requiredDocuments.filter(({ isVisible }) => !isVisible),
    ...requiredDocuments.filter(({ isVisible, conditionText }) => isVisible && conditionText),
  ];
  const listedDocuments = orderedDocuments.slice(0, MAX_LISTED_DOCUMENT_COUNT);
  return joinTexts([
    formatDocumentList(listedDocuments),
    listedDocuments.length < documents.length && REPLY_TEXTS.conditionalDocuments,
  ]);
}

const TOPICS = [
  { caseTopic: 'documents', clause: 'documents', describe: describeDocuments },
  { caseTopic: 'where', clause: 'where', describe: ({ venue }) => VENUE_TEXTS[venue] },
  { caseTopic: 'when', clause: 'when|deadline', describe: ({ filingWindow }) => filingWindow },
  {
    caseTopic: 'fee',
    clause: 'fee !online !pay !ruleChange',
    describe: ({ feeSchedule }) => formatFee(feeSchedule[0]),
  },
  { caseTopic: 'duration', clause: 'duration !stay !live !validity', describe: formatProcessingTime },
  {
    caseTopic: 'how',
    clause: 'how',
    describe: ({ filingWindow, filingSteps }) => joinTexts([filingWindow, formatList(filingSteps)]),
  },
];

/**
 * Returns the concepts that name `procedure`: its group's, and those that most translations of its title contain.
 *
 * @param {Procedure} procedure
 * @param {Record<string, (text: string) => import('../types.js').TextAnalysis>} analyzers By language.
 * @returns {string[]}
 */
export function getProcedureConcepts({ title, group, isCardProcedure }, analyzers) {
  const occurrences = LANGUAGES.flatMap((language) => [...analyzers[language](title[language]).concepts]);
  const titleConcepts = occurrences
    .filter((concept) => !GENERIC_TITLE_CONCEPTS.includes(concept))
    .filter((concept) => occurrences.filter((other) => other === concept).length >= MIN_TITLE_LANGUAGE_COUNT);
  return [...new Set([!isCardProcedure && GROUP_CONCEPTS[group], ...titleConcepts].filter(Boolean))];
}

/**
 * @param {Procedure} procedure
 * @param {string} caseTopic
 * @returns {import('../types.js').Source}
 */
export function getProcedureSource({ feeSchedule, sourceUrl, sourceCheckedAt }, caseTopic) {
  if (caseTopic === 'fee' && feeSchedule === RENEWAL_AND_CHANGE_FEES) return SOURCES.fees;
  return { url: sourceUrl, checkedAt: sourceCheckedAt };
}

/**
 * Derives one passage per topic from a procedure definition.
 *
 * @param {Procedure} procedure
 * @param {string[]} concepts From getProcedureConcepts. Without any, no question can name the procedure.
 * @returns {import('../types.js').Passage[]}
 */
export function buildProcedurePassages(procedure, concepts) {
  if (concepts.length === 0) return [];
  return TOPICS.filter(({ describe }) => describe(procedure)).map(({ caseTopic, clause, describe }) => ({
    id: `${procedure.code}:${caseTopic}`,
    patterns: [[...concepts, clause].join(' ')],
    answer: joinTexts([procedure.title, describe(procedure)]),
    source: getProcedureSource(procedure, caseTopic),
    screenLink: { route: 'Guide', params: { procedureCode: procedure.code } },
    procedureGroup: procedure.group,
    caseTopic,
  }));
}
