import { getDisplayValue, getPrintedValue } from '../fields/formatValue.js';
import { UNLISTED_JOB_TYPE } from '../fields/options/jobTypes.js';
import { KINSHIP_OPTIONS } from '../fields/options/kinships.js';
import { getRows } from '../fields/rows.js';
import { inferKinship } from '../members/kinship.js';
import { getPrintedName } from '../members/memberNames.js';
import { createLocalizedText, formatText, joinList, usesWordSpaces } from '../text/localizedText.js';

/** @typedef {import('../text/localizedText.js').LocalizedText} LocalizedText */

const PERSON_WITH_KINSHIP = {
  ja: '{kinship}の{name}',
  en: '{name} ({kinship})',
  vi: '{name} ({kinship})',
  zh: '{kinship}{name}',
  ne: '{name} ({kinship})',
};

/** Returns an answer as it prints in Japanese and reads in the other languages, or undefined when it has no value. */
function getAnswerText(resolvedCase, fieldKey) {
  const field = resolvedCase.fields.get(fieldKey);
  if (field?.value === undefined) return undefined;
  return createLocalizedText((language) =>
    language === 'ja' ? getPrintedValue(resolvedCase, fieldKey) : getDisplayValue(field, language),
  );
}

function describeHousehold(resolvedCase) {
  const people = getRows(resolvedCase, 'relatives')
    .filter(({ values }) => values.livesWithApplicant === 'yes' && values.kinshipToApplicant)
    .map(({ keyPrefix, values }) => ({
      name: getPrintedName(values),
      kinship: getAnswerText(resolvedCase, `${keyPrefix}kinshipToApplicant`),
    }));
  if (people.length === 0) return undefined;
  return createLocalizedText((language) =>
    joinList(
      people.map((person) => formatText(PERSON_WITH_KINSHIP, language, person)),
      language,
    ),
  );
}

function describeSponsorKinship(resolvedCase) {
  const inferredKinship = inferKinship(resolvedCase.applicant, resolvedCase.sponsor) ?? 'otherRelative';
  return (
    getAnswerText(resolvedCase, 'sponsor.kinshipToApplicant') ??
    KINSHIP_OPTIONS.find(({ value }) => value === inferredKinship).label
  );
}

function selectAnswer(fieldKey, condition = () => true) {
  return (resolvedCase) => (condition(resolvedCase) ? getAnswerText(resolvedCase, fieldKey) : undefined);
}

const isChangingToWorkStatus = ({ procedure }) => procedure.group === 'change' && !procedure.hasSponsor;

/** The sentence parameters that are not plain fieldKeys. */
const DERIVED_FACTS = {
  pastGraduationDate: selectAnswer('graduationDate', ({ values, today }) => values.graduationDate <= today),
  futureGraduationDate: selectAnswer('graduationDate', ({ values, today }) => values.graduationDate > today),
  major: (resolvedCase) =>
    ['majorOther', 'universityMajor', 'vocationalMajor'].map((key) => getAnswerText(resolvedCase, key)).find(Boolean),
  presentEmployerName: selectAnswer('employerName', (resolvedCase) => !isChangingToWorkStatus(resolvedCase)),
  futureEmployerName: selectAnswer('employerName', isChangingToWorkStatus),
  listedJobType: selectAnswer('jobType', ({ values }) => values.jobType !== UNLISTED_JOB_TYPE),
  monthlySalary: selectAnswer('salary', ({ values }) => values.salaryPeriod === 'monthly'),
  annualSalary: selectAnswer('salary', ({ values }) => values.salaryPeriod === 'annual'),
  sponsorName: ({ sponsor }) => getPrintedName(sponsor),
  sponsorKinship: describeSponsorKinship,
  sponsorEmployerName: selectAnswer('sponsor.employerName'),
  sponsorAnnualIncome: selectAnswer('sponsor.annualIncome'),
  household: describeHousehold,
};

function readParameters(sentence, resolvedCase) {
  const names = [...sentence.ja.matchAll(/\{(\w+)\}/g)].map((match) => match[1]);
  return Object.fromEntries(names.map((name) => [name, (DERIVED_FACTS[name] ?? selectAnswer(name))(resolvedCase)]));
}

/**
 * Fills `sentences` from a case and joins those whose parameters are all answered.
 *
 * @param {LocalizedText[]} sentences
 * @param {import('../cases/types.js').ResolvedCase} resolvedCase
 * @returns {LocalizedText}
 */
export function composeSentences(sentences, resolvedCase) {
  const completeSentences = sentences
    .map((sentence) => ({ sentence, parameters: readParameters(sentence, resolvedCase) }))
    .filter(({ parameters }) => Object.values(parameters).every(Boolean));
  return createLocalizedText((language) =>
    completeSentences
      .map(({ sentence, parameters }) => formatText(sentence, language, parameters))
      .join(usesWordSpaces(language) ? ' ' : ''),
  );
}
