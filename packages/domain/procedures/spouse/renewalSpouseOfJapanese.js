import { GENERAL_GUARANTEE_LETTER } from './answerSheets.js';
import { CHILD_LIST_NOTE, createSheetTRenewal } from './createSheetTRenewal.js';
import { LIVING_COST_DOCUMENTS } from './incomeDocuments.js';
import { SPOUSE_SOURCE } from './sheetTTerms.js';
import { SPOUSE_FAMILY_REGISTER, SPOUSE_RESIDENT_RECORD } from './spouseDocuments.js';

export const RENEWAL_SPOUSE_OF_JAPANESE = createSheetTRenewal({
  ...SPOUSE_SOURCE,
  code: 'renewal-spouse-of-japanese',
  status: 'spouseOfJapanese',
  title: {
    ja: '日本人の配偶者等の更新',
    en: 'Spouse of a Japanese national: renewal',
    vi: 'Gia hạn diện vợ/chồng người Nhật',
    zh: '日本人配偶等的更新',
    ne: 'जापानी नागरिकको जीवनसाथी: नवीकरण',
  },
  officialName: '日本人の配偶者等',
  summary: {
    ja: '日本人の夫・妻・子',
    en: 'For the husband, wife or child of a Japanese national',
    vi: 'Dành cho vợ, chồng hoặc con của người Nhật',
    zh: '日本人的丈夫、妻子或子女',
    ne: 'जापानी नागरिकका श्रीमान्, श्रीमती वा सन्तानका लागि',
  },
  hasSponsor: true,
  notes: [CHILD_LIST_NOTE],
  documents: [SPOUSE_FAMILY_REGISTER, ...LIVING_COST_DOCUMENTS, GENERAL_GUARANTEE_LETTER, SPOUSE_RESIDENT_RECORD],
});
