import { SAMPLE_COLORS as COLORS } from './sampleColors.js';

/**
 * Certificates that public offices issue.
 *
 * @type {Record<string, import('./PageDrawing.js').SamplePage>}
 */
export const GOVERNMENT_PAGES = {
  'resident-record': {
    title: '住民票',
    color: COLORS.paleViolet,
    blocks: [
      { type: 'fields', rows: [{ label: '住所' }, { label: '世帯主' }] },
      {
        type: 'fields',
        rows: [
          { label: '氏名', value: 'NGUYEN VAN AN' },
          { label: '生年月日' },
          { label: '続柄', value: '世帯主', isHighlighted: true },
          { label: '国籍・地域' },
          { label: '在留資格' },
          { label: '個人番号', value: '省略', isHighlighted: true },
        ],
      },
      { type: 'paragraph', heading: '世帯全員の住民票の原本と相違ないことを証明', lineCount: 1 },
      { type: 'issuer', name: '○○市長', isHighlighted: true },
    ],
  },
  'tax-certificate': {
    title: '課税・納税証明書',
    subtitle: '市民税・県民税',
    color: COLORS.paleGreen,
    isLandscape: true,
    blocks: [
      {
        type: 'fields',
        rows: [
          { label: '氏名', value: 'NGUYEN VAN AN' },
          { label: '年度', value: '令和○年度', isHighlighted: true },
        ],
      },
      { type: 'table', headers: ['合計所得金額', '年税額', '納付済額', '未納額'], rowCount: 1, isHighlighted: true },
      { type: 'issuer', name: '○○市長' },
    ],
  },
  'national-tax-certificate': {
    title: '納税証明書',
    subtitle: '（その3　未納税額のない証明用）',
    color: COLORS.paleBlue,
    blocks: [
      { type: 'fields', rows: [{ label: '住所（納税地）' }, { label: '氏名', value: 'NGUYEN VAN AN' }] },
      { type: 'paragraph', heading: '次の税目について未納の税額はありません', lineCount: 5, isHighlighted: true },
      { type: 'paragraph', lineCount: 2 },
      { type: 'issuer', name: '○○税務署長' },
    ],
  },
  'family-register': {
    title: '戸籍全部事項証明',
    color: COLORS.paleGreen,
    blocks: [
      { type: 'fields', rows: [{ label: '本籍' }, { label: '氏名', value: '日本　花子' }] },
      { type: 'fields', rows: [{ label: '名', value: '花子' }, { label: '生年月日' }, { label: '父・母' }] },
      {
        type: 'fields',
        rows: [
          { label: '婚姻日', value: '令和○年○月○日', isHighlighted: true },
          { label: '配偶者氏名', value: 'NGUYEN VAN AN', isHighlighted: true },
          { label: '配偶者の国籍' },
        ],
      },
      { type: 'issuer', name: '○○市長' },
    ],
  },
  'marriage-certificate': {
    title: '結婚証明書',
    subtitle: 'MARRIAGE CERTIFICATE',
    color: COLORS.palePink,
    borderColor: COLORS.red,
    blocks: [
      {
        type: 'fields',
        rows: [{ label: 'Husband', value: 'NGUYEN VAN AN', isHighlighted: true }, { label: 'Date of birth' }],
      },
      {
        type: 'fields',
        rows: [{ label: 'Wife', value: 'TRAN THI MAI', isHighlighted: true }, { label: 'Date of birth' }],
      },
      {
        type: 'fields',
        rows: [{ label: 'Registered on', value: '20XX-XX-XX', isHighlighted: true }, { label: 'Place' }],
      },
      { type: 'paragraph', lineCount: 2 },
      { type: 'issuer', name: 'Registrar', date: 'No. 0000', hasRoundSeal: true },
    ],
  },
  'birth-certificate': {
    title: '出生証明書',
    subtitle: 'BIRTH CERTIFICATE',
    color: COLORS.cream,
    borderColor: COLORS.green,
    blocks: [
      {
        type: 'fields',
        rows: [{ label: 'Child', value: 'NGUYEN MINH' }, { label: 'Date of birth' }, { label: 'Place of birth' }],
      },
      {
        type: 'fields',
        rows: [
          { label: 'Father', value: 'NGUYEN VAN AN', isHighlighted: true },
          { label: 'Mother', value: 'TRAN THI MAI', isHighlighted: true },
        ],
      },
      { type: 'paragraph', lineCount: 3 },
      { type: 'issuer', name: 'Registrar', date: 'No. 0000', hasRoundSeal: true },
    ],
  },
  'company-registry': {
    title: '履歴事項全部証明書',
    color: COLORS.paleBlue,
    borderColor: COLORS.green,
    blocks: [
      {
        type: 'fields',
        rows: [
          { label: '会社法人等番号' },
          { label: '商号', value: '株式会社○○', isHighlighted: true },
          { label: '本店', isHighlighted: true },
          { label: '会社成立' },
          { label: '目的' },
          { label: '資本金の額' },
          { label: '役員' },
        ],
      },
      { type: 'paragraph', lineCount: 2 },
      { type: 'issuer', name: '○○法務局 登記官' },
    ],
  },
  'pension-record': {
    title: '被保険者記録照会回答票',
    subtitle: '年金記録',
    color: COLORS.paleBlue,
    blocks: [
      {
        type: 'fields',
        rows: [
          { label: '氏名', value: 'NGUYEN VAN AN' },
          { label: '基礎年金番号', value: '■■■■-■■■■■■' },
        ],
      },
      { type: 'table', headers: ['制度', '資格取得', '資格喪失', '加入月数'], rowCount: 5, isHighlighted: true },
      { type: 'issuer', name: '日本年金機構' },
    ],
  },
};
