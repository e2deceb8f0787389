import { hasValue, matchAll } from '../../cases/conditions.js';
import {
  COMPANY_BROCHURE,
  EMPLOYMENT_CONTRACT,
  FINANCIAL_STATEMENTS,
  isCategory3Or4,
  WITHHOLDING_RECORDS,
} from '../../documents/templates/employerDocuments.js';
import { isDispatchedWorker } from '../../fields/sections/employerSections.js';

/** The properties of a document needed at the first renewal after a move to a category 3 or 4 employer. */
export const AFTER_JOB_CHANGE = {
  isVisible: matchAll(isCategory3Or4, hasValue('hasChangedOrganization', 'yes')),
  conditionText: {
    ja: 'カテゴリー3・4の会社へ転職後の初回の更新',
    en: 'At the first renewal after moving to a category 3 or 4 employer',
    vi: 'Gia hạn lần đầu sau khi chuyển sang công ty nhóm 3, 4',
    zh: '转入第3、4类单位后首次更新时',
    ne: 'वर्ग 3 वा 4 को कम्पनीमा सरेपछिको पहिलो नवीकरणमा',
  },
};

/** @type {import('../../documents/types.js').DocumentTemplate} */
export const RENEWAL_CONTRACT = {
  ...EMPLOYMENT_CONTRACT,
  isVisible: (context) => isDispatchedWorker(context) || AFTER_JOB_CHANGE.isVisible(context),
  conditionText: {
    ja: '派遣の場合、またはカテゴリー3・4の会社へ転職後の初回の更新',
    en: 'If dispatched, or at the first renewal after moving to a category 3 or 4 employer',
    vi: 'Nếu làm phái cử, hoặc gia hạn lần đầu sau khi chuyển sang công ty nhóm 3, 4',
    zh: '派遣时，或转入第3、4类单位后首次更新时',
    ne: 'डिस्प्याच भए, वा वर्ग 3 वा 4 को कम्पनीमा सरेपछिको पहिलो नवीकरणमा',
  },
};

/** @type {import('../../documents/types.js').DocumentTemplate[]} */
export const NEW_EMPLOYER_DOCUMENTS = [
  { ...COMPANY_BROCHURE, ...AFTER_JOB_CHANGE },
  { ...FINANCIAL_STATEMENTS, ...AFTER_JOB_CHANGE },
  {
    ...WITHHOLDING_RECORDS,
    isVisible: matchAll(AFTER_JOB_CHANGE.isVisible, hasValue('employerCategory', '4')),
    conditionText: {
      ja: 'カテゴリー4の会社へ転職後の初回の更新',
      en: 'At the first renewal after moving to a category 4 employer',
      vi: 'Gia hạn lần đầu sau khi chuyển sang công ty nhóm 4',
      zh: '转入第4类单位后首次更新时',
      ne: 'वर्ग 4 को कम्पनीमा सरेपछिको पहिलो नवीकरणमा',
    },
  },
];
