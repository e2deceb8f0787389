import { findCaseBureau } from '@sorotta/domain/bureaus/findRegionalBureau.js';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { describeFinding } from '@sorotta/domain/check/describeFinding.js';
import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { getFee } from '@sorotta/domain/procedures/fees.js';
import { interpolateText } from '@sorotta/domain/text/localizedText.js';
import { REPLY_TEXTS, VENUE_TEXTS } from '../replyTexts.js';
import { listPatternConcepts, matchPatterns } from '../retrieval/patterns.js';
import { getProcedureSource } from './procedurePassages.js';
import { PROCEDURE_PATTERNS } from './procedurePatterns.js';
import { formatDocumentList, formatFee, formatList, formatProcessingTime, joinTexts } from './textBlocks.js';

const MAX_CASE_COUNT = 3;
const MAX_LISTED_ERROR_COUNT = 5;

/** A question that names one of these is about a case only if its procedure's patterns have that concept too. */
const SUBJECT_CONCEPTS = `renew change eligibility bring permanent visit newborn engineer cook student dependent
  japaneseSpouse permanentSpouse longTerm skilledWorker highlySkilled jobHunting partTime jobChange quit move report
  address lost reissue name intern travel reentry`.split(/\s+/);
const RELATIONS_BY_CONCEPT = { spouse: 'spouse', child: 'child', parent: 'other', relative: 'other' };

function isProcedureMatch(procedureCode, concepts) {
  const patterns = PROCEDURE_PATTERNS[procedureCode] ?? [];
  if (matchPatterns(patterns, concepts).length > 0) return true;
  const procedureConcepts = listPatternConcepts(patterns);
  return SUBJECT_CONCEPTS.every((subject) => !concepts.has(subject) || procedureConcepts.includes(subject));
}

function isApplicantMatch({ relation }, concepts) {
  const namedRelations = [...concepts].map((concept) => RELATIONS_BY_CONCEPT[concept]).filter(Boolean);
  return namedRelations.length === 0 || namedRelations.includes(relation);
}

function formatSlots(slots) {
  return formatDocumentList(slots.map(({ name, template }) => ({ name, isUnconfirmed: template.isUnconfirmed })));
}

function describeMissingItems(resolvedCase) {
  const { errors } = checkCase(resolvedCase);
  if (errors.length === 0) return REPLY_TEXTS.nothingMissing;
  const missingCodes = errors.filter(({ code }) => code === 'document_missing').map(({ docCode }) => docCode);
  const missingSlots = resolvedCase.documentSlots.filter(({ docCode }) => missingCodes.includes(docCode));
  const otherErrors = errors.filter(({ code }) => code !== 'document_missing');
  const errorTitles = otherErrors
    .slice(0, MAX_LISTED_ERROR_COUNT)
    .map((error) => describeFinding(error, resolvedCase).title);
  return joinTexts([
    missingSlots.length > 0 && joinTexts([REPLY_TEXTS.missingDocuments, formatSlots(missingSlots)]),
    otherErrors.length > 0 &&
      joinTexts([interpolateText(REPLY_TEXTS.otherErrors, { count: otherErrors.length }), formatList(errorTitles)]),
  ]);
}

function describeVenue(resolvedCase) {
  const bureau = findCaseBureau(resolvedCase);
  const office = bureau?.districtOffice ?? bureau;
  return joinTexts([VENUE_TEXTS[resolvedCase.procedure.venue], office?.name, office?.address]);
}

function describeFilingPeriod(resolvedCase) {
  const { procedure, language } = resolvedCase;
  const { opensOn, deadline } = procedure.getFilingPeriod(resolvedCase);
  return joinTexts([
    opensOn && interpolateText(REPLY_TEXTS.opensOn, { date: formatDate(opensOn, language) }),
    deadline && interpolateText(REPLY_TEXTS.deadline, { date: formatDate(deadline, language) }),
    procedure.filingWindow,
  ]);
}

const TOPIC_DESCRIBERS = {
  missing: describeMissingItems,
  documents: ({ documentSlots }) => formatSlots(documentSlots.filter(({ isRequired }) => isRequired)),
  where: describeVenue,
  when: describeFilingPeriod,
  fee: ({ procedure, filingDate }) => formatFee(getFee(procedure.feeSchedule, filingDate)),
  duration: ({ procedure }) =>
    formatProcessingTime(procedure) ?? joinTexts([REPLY_TEXTS.noProcessingTime, procedure.filingWindow]),
  how: ({ procedure }) => formatList(procedure.filingSteps),
};

/**
 * Answers `caseTopic` from the newest open cases that fit the question.
 *
 * @param {object} options
 * @param {import('../types.js').CaseTopic} options.caseTopic
 * @param {Set<string>} options.concepts The question's concepts.
 * @param {import('../types.js').OpenCase[]} options.cases Oldest first.
 * @param {import('../types.js').Language} options.language Dates and findings are worded in this language only.
 * @param {string} options.today
 * @returns {Pick<import('../types.js').Passage, 'answer' | 'source' | 'screenLink'> | null} Null when no case fits.
 */
export function buildCasePassage({ caseTopic, concepts, cases, language, today }) {
  const descriptions = cases
    .filter(({ caseInput }) => isProcedureMatch(caseInput.procedureCode, concepts))
    .filter(({ caseInput }) => isApplicantMatch(caseInput.applicant, concepts))
    .slice(-MAX_CASE_COUNT)
    .reverse()
    .map(({ caseId, caseInput }) => {
      const resolvedCase = resolveCase({ ...caseInput, language, today });
      const heading = joinTexts([resolvedCase.procedure.title, getFullName(caseInput.applicant)], ' · ');
      return { caseId, procedure: resolvedCase.procedure, heading, body: TOPIC_DESCRIBERS[caseTopic](resolvedCase) };
    });
  if (descriptions.length === 0) return null;

  const [{ caseId, procedure }] = descriptions;
  return {
    answer: joinTexts(
      descriptions.map(({ heading, body }) => joinTexts([heading, body])),
      '\n\n',
    ),
    source: getProcedureSource(procedure, caseTopic),
    screenLink: { route: caseTopic === 'documents' ? 'Documents' : 'Case', params: { caseId } },
  };
}
