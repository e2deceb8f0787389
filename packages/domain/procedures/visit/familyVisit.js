import { BASIC_RULES } from '../../check/ruleSets.js';
import { PLAN_KEY_PREFIX } from '../../itinerary/planAnswers.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { COSTS_SECTION } from './costsSection.js';
import { GUARANTOR_DOCUMENTS } from './guarantorDocuments.js';
import { FILING_STEPS, GUIDE_NOTES, VISA_FEES } from './guideText.js';
import { INVITATION_SECTION } from './invitationSection.js';
import { INVITER_DOCUMENTS } from './inviterDocuments.js';
import { INVITER_SECTIONS } from './inviterSections.js';
import { isInviter } from './participants.js';
import { PLAN_AGREEMENT_RULE, PLAN_DAYS_RULE, PLAN_STATE_RULE } from './planRules.js';
import { DOCUMENT_LIST_URL } from './sources.js';
import { VISITOR_DOCUMENTS } from './visitorDocuments.js';
import { VISIT_RULES } from './visitRules.js';
import { ITINERARY_SECTION, TRAVEL_SECTION, VISITORS_SECTION } from './visitSections.js';

/** @type {import('../types.js').Procedure} */
export const FAMILY_VISIT = {
  code: 'family-visit',
  group: 'visit',
  title: {
    ja: '親族訪問ビザ',
    en: 'Visitor visa for family',
    vi: 'Thị thực thăm thân',
    zh: '探亲签证',
    ne: 'परिवारका लागि भ्रमण भिसा',
  },
  officialName: '短期滞在（親族訪問）',
  summary: {
    ja: '海外の親や親族を90日まで日本に招きます。申請は海外で行います。',
    en: 'Invite parents or relatives to Japan for up to 90 days. They file it abroad.',
    vi: 'Mời cha mẹ hoặc người thân sang Nhật tối đa 90 ngày. Hồ sơ nộp ở nước ngoài.',
    zh: '邀请父母或亲属来日本，最长90天。在国外递交申请。',
    ne: 'आमाबुबा वा आफन्तलाई बढीमा 90 दिन जापान बोलाउनुहोस्। आवेदन विदेशमै दिइन्छ।',
  },
  sourceUrl: DOCUMENT_LIST_URL,
  sourceCheckedAt: '2026-12-01',
  venue: 'missionAbroad',
  filingWindow: {
    ja: '一次有効ビザは3か月間有効です。渡航前の3か月以内に、余裕をもって申請します。',
    en: 'A single-entry visa lasts 3 months. Apply within the 3 months before the trip, with time to spare.',
    vi: 'Thị thực một lần có hiệu lực 3 tháng. Hãy nộp trong vòng 3 tháng trước chuyến đi và chừa dư thời gian.',
    zh: '单次签证有效期为3个月。请在出行前3个月内申请，并留出充足时间。',
    ne: 'एक पटक प्रवेशको भिसा 3 महिना चल्छ। यात्राअघिका 3 महिनाभित्र, समय छँदै आवेदन दिनुहोस्।',
  },
  getFilingPeriod: () => ({}),
  processingTime: {
    ja: '問題がなければ約1週間',
    en: 'About a week, if nothing needs checking',
    vi: 'Khoảng 1 tuần nếu hồ sơ không có vấn đề',
    zh: '如无问题约1周',
    ne: 'समस्या नभए करिब एक हप्ता',
  },
  feeSchedule: VISA_FEES,
  filingSteps: FILING_STEPS,
  notes: GUIDE_NOTES,
  hasSponsor: (applicant) => !isInviter(applicant),
  unlistedAnswerPrefixes: [PLAN_KEY_PREFIX],
  sections: [
    ...INVITER_SECTIONS,
    COSTS_SECTION,
    VISITORS_SECTION,
    ITINERARY_SECTION,
    TRAVEL_SECTION,
    INVITATION_SECTION,
    FILING_SECTION,
  ],
  documents: [...VISITOR_DOCUMENTS, ...INVITER_DOCUMENTS, ...GUARANTOR_DOCUMENTS],
  rules: [...BASIC_RULES, ...VISIT_RULES, PLAN_STATE_RULE, PLAN_DAYS_RULE, PLAN_AGREEMENT_RULE],
};
