import { DEPENDENT_PAGE_URL } from '../../check/sources.js';

export const DEPENDENT_PERIOD_MONTH_COUNTS = [60, 51, 48, 39, 36, 27, 24, 15, 12, 6, 3];

export const SPONSORING_STATUSES_URL = 'https://gyosyokazu.com/familystay';

/** The statuses whose holder's spouse or child can hold Dependent, as SPONSORING_STATUSES_URL lists them. */
export const SPONSORING_STATUSES = [
  'professor',
  'artist',
  'religiousActivities',
  'journalist',
  'highlySkilled1a',
  'highlySkilled1b',
  'highlySkilled1c',
  'highlySkilled2',
  'businessManager',
  'legalAccounting',
  'medicalServices',
  'researcher',
  'instructor',
  'engineer',
  'intraCompanyTransferee',
  'nursingCare',
  'entertainer',
  'skilledLabor',
  'specifiedSkilled2',
  'culturalActivities',
  'student',
];

/** What every procedure for a dependent shares. */
export const DEPENDENT_TERMS = {
  officialName: '家族滞在',
  sourceUrl: DEPENDENT_PAGE_URL,
  sourceCheckedAt: '2026-09',
  hasSponsor: true,
};

export const ELIGIBLE_RELATIVES_NOTE = {
  ja: '家族滞在の対象は、扶養を受ける配偶者と子だけです。親は対象になりません。',
  en: 'Only a supported spouse or child qualifies, never a parent.',
  vi: 'Chỉ vợ/chồng và con được chu cấp mới thuộc diện này, không gồm cha mẹ.',
  zh: '仅限受扶养的配偶和子女，父母不在此列。',
  ne: 'आश्रित जीवनसाथी र छोराछोरी मात्र योग्य हुन्छन्, आमाबुबा हुँदैनन्।',
};
