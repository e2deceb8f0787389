import { RENEWAL_PAGE_URL } from '../../check/sources.js';
import { GENERAL_GUARANTEE_LETTER } from './answerSheets.js';
import { CHILD_LIST_NOTE, createSheetTRenewal } from './createSheetTRenewal.js';
import { LIVING_COST_DOCUMENTS } from './incomeDocuments.js';
import { PERMANENT_RESIDENT_LIST_NOTE } from './sheetTTerms.js';
import { CONTINUING_MARRIAGE_PROOF, SPOUSE_RESIDENT_RECORD } from './spouseDocuments.js';

export const RENEWAL_SPOUSE_OF_PERMANENT_RESIDENT = createSheetTRenewal({
  code: 'renewal-spouse-of-permanent-resident',
  status: 'spouseOfPermanentResident',
  title: {
    ja: '永住者の配偶者等の更新',
    en: 'Spouse of a permanent resident: renewal',
    vi: 'Gia hạn diện vợ/chồng người vĩnh trú',
    zh: '永住者配偶等的更新',
    ne: 'स्थायी बासिन्दाको जीवनसाथी: नवीकरण',
  },
  officialName: '永住者の配偶者等',
  summary: {
    ja: '永住者・特別永住者の夫・妻・子',
    en: 'For the husband, wife or child of a permanent resident',
    vi: 'Dành cho vợ, chồng hoặc con của người vĩnh trú',
    zh: '永住者的丈夫、妻子或子女',
    ne: 'स्थायी बासिन्दाका श्रीमान्, श्रीमती वा सन्तानका लागि',
  },
  sourceUrl: RENEWAL_PAGE_URL,
  sourceCheckedAt: '2026-11-08',
  hasSponsor: true,
  notes: [PERMANENT_RESIDENT_LIST_NOTE, CHILD_LIST_NOTE],
  documents: [
    { ...CONTINUING_MARRIAGE_PROOF, isUnconfirmed: true },
    ...LIVING_COST_DOCUMENTS,
    GENERAL_GUARANTEE_LETTER,
    SPOUSE_RESIDENT_RECORD,
  ],
});
