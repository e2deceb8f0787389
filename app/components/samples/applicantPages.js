import { SAMPLE_COLORS as COLORS } from './sampleColors.js';

/**
 * Documents that the applicant or sponsor writes.
 *
 * @type {Record<string, import('./PageDrawing.js').SamplePage>}
 */
export const APPLICANT_PAGES = {
  'signed-declaration': {
    title: '保証書・誓約書',
    blocks: [
      { type: 'paragraph', heading: '法務大臣　殿', lineCount: 2 },
      { type: 'fields', rows: [{ label: '国籍・地域' }, { label: '氏名', value: 'NGUYEN VAN AN' }] },
      { type: 'paragraph', heading: '記', lineCount: 6 },
      { type: 'signature', label: '署名' },
    ],
  },
  'application-form': {
    title: '申請書',
    subtitle: 'APPLICATION FORM',
    hasPortrait: true,
    blocks: [
      {
        type: 'fields',
        rows: [
          { label: '1 国籍・地域', value: 'ベトナム' },
          { label: '2 生年月日' },
          { label: '3 氏名', value: 'NGUYEN VAN AN' },
          { label: '4 性別' },
          { label: '5 配偶者の有無' },
          { label: '6 職業' },
          { label: '7 本国の居住地' },
          { label: '8 住居地' },
          { label: '9 電話番号' },
        ],
      },
      { type: 'signature', label: '署名' },
    ],
  },
  letter: {
    title: '理由書',
    color: COLORS.cream,
    blocks: [
      { type: 'paragraph', heading: '出入国在留管理局長　殿', lineCount: 3 },
      { type: 'paragraph', lineCount: 5 },
      { type: 'paragraph', lineCount: 4 },
      { type: 'signature', label: '署名' },
    ],
  },
};
