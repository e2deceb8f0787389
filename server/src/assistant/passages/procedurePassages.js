import { SOURCES } from '../entries/sources.js';
import { REPLY_TEXTS, VENUE_TEXTS } from '../replyTexts.js';
import { TOPIC_PATTERNS } from './caseTopics.js';
import { PROCEDURE_PATTERNS } from './procedurePatterns.js';
import { formatDocumentList, formatFee, formatList, formatProcessingTime, joinTexts } from './textBlocks.js';

/** @typedef {import('@sorotta/domain/procedures/types.js').Procedure} Procedure */

const MAX_LISTED_DOCUMENT_COUNT = 10;

/** Sources by group and topic, for the facts that a status's own page does not state. */
const GROUP_SOURCES = {
  renewal: { fee: SOURCES.fees, when: SOURCES.renewal, duration: SOURCES.renewal },
  change: { fee: SOURCES.fees, when: SOURCES.change, duration: SOURCES.change },
  sponsor: { duration: SOURCES.eligibility },
  permanent: { fee: SOURCES.permanentOverview, duration: SOURCES.permanentWorkRoute },
  visit: { fee: SOURCES.visaFees },
};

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

const TOPIC_DESCRIBERS = {
  documents: describeDocuments,
  where: ({ venue }) => VENUE_TEXTS[venue],
  when: ({ filingWindow }) => filingWindow,
  fee: ({ feeSchedule }) => formatFee(feeSchedule[0]),
  duration: formatProcessingTime,
  how: ({ filingWindow, filingSteps }) => joinTexts([filingWindow, formatList(filingSteps)]),
};

/**
 * @param {Procedure} procedure
 * @param {import('../types.js').CaseTopic} caseTopic
 * @returns {import('../types.js').Source}
 */
export function getProcedureSource({ group, isCardProcedure, sourceUrl, sourceCheckedAt }, caseTopic) {
  const groupSource = isCardProcedure ? undefined : GROUP_SOURCES[group][caseTopic];
  return groupSource ?? { url: sourceUrl, checkedAt: sourceCheckedAt };
}

/**
 * Derives one passage per topic from a procedure definition.
 *
 * @param {Procedure} procedure
 * @returns {import('../types.js').Passage[]} Empty when PROCEDURE_PATTERNS does not list `procedure`.
 */
export function buildProcedurePassages(procedure) {
  const procedurePatterns = PROCEDURE_PATTERNS[procedure.code];
  if (!procedurePatterns) return [];
  return Object.entries(TOPIC_DESCRIBERS)
    .filter(([, describeTopic]) => describeTopic(procedure))
    .map(([caseTopic, describeTopic]) => ({
      id: `${procedure.code}:${caseTopic}`,
      patterns: procedurePatterns.flatMap((procedurePattern) =>
        TOPIC_PATTERNS[caseTopic].map((topicPattern) => `${procedurePattern} ${topicPattern}`),
      ),
      // The summary says who the procedure is for, so that a reader notices when it is not theirs.
      answer: joinTexts([procedure.title, procedure.summary, describeTopic(procedure)]),
      source: getProcedureSource(procedure, caseTopic),
      screenLink: { route: 'Guide', params: { procedureCode: procedure.code } },
      procedureGroup: procedure.group,
      caseTopics: [caseTopic],
    }));
}
