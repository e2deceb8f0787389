import { SAMPLE_COLORS as COLORS } from './sampleColors.js';

/**
 * Documents that employers, schools and other organisations issue.
 *
 * @type {Record<string, import('./PageDrawing.js').SamplePage>}
 */
export const ORGANIZATION_PAGES = {
  'withholding-slip': {
    title: '給与所得の源泉徴収票',
    subtitle: '令和○年分',
    isLandscape: true,
    blocks: [
      {
        type: 'fields',
        rows: [
          { label: '氏名', value: 'NGUYEN VAN AN' },
          { label: '支払金額', value: '3,600,000 円', isHighlighted: true },
        ],
      },
      { type: 'table', headers: ['所得控除の額', '源泉徴収税額', '社会保険料等'], rowCount: 1 },
      { type: 'issuer', name: '株式会社○○', date: '支払者' },
    ],
  },
  'withholding-summary': {
    title: '法定調書合計表',
    subtitle: '令和○年分　給与所得の源泉徴収票等の',
    color: COLORS.cream,
    blocks: [
      { type: 'fields', rows: [{ label: '提出者', value: '株式会社○○' }, { label: '所在地' }] },
      { type: 'table', headers: ['人員', '支払金額', '源泉徴収税額'], rowCount: 2, isHighlighted: true },
      { type: 'table', headers: ['区分', '人員', '支払金額', '摘要'], rowCount: 5 },
    ],
  },
  'employment-certificate': {
    title: '在職証明書',
    blocks: [
      {
        type: 'fields',
        rows: [
          { label: '氏名', value: 'NGUYEN VAN AN' },
          { label: '生年月日' },
          { label: '入社年月日', value: '令和○年○月○日', isHighlighted: true },
          { label: '所属' },
          { label: '職務内容', isHighlighted: true },
        ],
      },
      { type: 'paragraph', heading: '上記の者は当社に在職していることを証明します', lineCount: 2 },
      { type: 'issuer', name: '株式会社○○' },
    ],
  },
  contract: {
    title: '雇用契約書',
    subtitle: '労働条件通知書',
    blocks: [
      { type: 'paragraph', lineCount: 2 },
      {
        type: 'fields',
        rows: [
          { label: '契約期間', isHighlighted: true },
          { label: '就業の場所' },
          { label: '業務の内容', isHighlighted: true },
          { label: '就業時間' },
          { label: '休日' },
          { label: '賃金', value: '月給 300,000 円', isHighlighted: true },
        ],
      },
      { type: 'issuer', name: '株式会社○○', hasRoundSeal: true },
    ],
  },
  'financial-statement': {
    title: '決算報告書',
    subtitle: '貸借対照表・損益計算書',
    blocks: [
      {
        type: 'fields',
        rows: [
          { label: '会社名', value: '株式会社○○' },
          { label: '事業年度', value: '第○期', isHighlighted: true },
        ],
      },
      { type: 'table', headers: ['資産の部', '負債の部', '純資産の部'], rowCount: 4 },
      { type: 'table', headers: ['売上高', '営業利益', '当期純利益'], rowCount: 2 },
    ],
  },
  ledger: {
    title: '賃金台帳',
    isLandscape: true,
    blocks: [
      { type: 'fields', rows: [{ label: '氏名', value: 'NGUYEN VAN AN' }] },
      {
        type: 'table',
        headers: ['月', '労働日数', '労働時間', '基本給', '控除', '支給額'],
        rowCount: 4,
        isHighlighted: true,
      },
    ],
  },
  'school-certificate': {
    title: '在学証明書',
    color: COLORS.paleBlue,
    blocks: [
      {
        type: 'fields',
        rows: [
          { label: '氏名', value: 'NGUYEN VAN AN' },
          { label: '生年月日' },
          { label: '学部・学科' },
          { label: '入学年月日', isHighlighted: true },
          { label: '学年', value: '第2学年', isHighlighted: true },
        ],
      },
      { type: 'paragraph', heading: '上記の者は本学に在学していることを証明する', lineCount: 2 },
      { type: 'issuer', name: '○○大学長' },
    ],
  },
  diploma: {
    title: '卒業証書',
    subtitle: 'DIPLOMA',
    color: COLORS.cream,
    borderColor: COLORS.gold,
    isLandscape: true,
    blocks: [
      { type: 'paragraph', heading: 'NGUYEN VAN AN　学士（工学）', lineCount: 3, isHighlighted: true },
      { type: 'paragraph', lineCount: 2 },
      { type: 'issuer', name: '○○大学長' },
    ],
  },
  'test-certificate': {
    title: '合格証明書',
    subtitle: 'CERTIFICATE',
    borderColor: COLORS.blue,
    hasPortrait: true,
    blocks: [
      {
        type: 'fields',
        rows: [
          { label: '氏名', value: 'NGUYEN VAN AN' },
          { label: '生年月日' },
          { label: '試験名', isHighlighted: true },
          { label: '結果', value: '合格', isHighlighted: true },
          { label: '受験地' },
        ],
      },
      { type: 'paragraph', lineCount: 3 },
      { type: 'issuer', name: '試験実施機関' },
    ],
  },
  'bank-statement': {
    title: '残高証明書',
    subtitle: 'BALANCE CERTIFICATE',
    color: COLORS.paleGreen,
    blocks: [
      { type: 'paragraph', heading: 'NGUYEN VAN AN 様', lineCount: 2 },
      { type: 'table', headers: ['科目', '口座番号', '金額'], rowCount: 3 },
      { type: 'fields', rows: [{ label: '合計', value: '¥1,500,000', isHighlighted: true }] },
      { type: 'issuer', name: '○○銀行', hasRoundSeal: true },
    ],
  },
  'medical-certificate': {
    title: '健康診断個人票',
    blocks: [
      {
        type: 'fields',
        rows: [
          { label: '氏名', value: 'NGUYEN VAN AN' },
          { label: '健診年月日', isHighlighted: true },
        ],
      },
      { type: 'table', headers: ['身長', '体重', '視力', '血圧'], rowCount: 2 },
      {
        type: 'fields',
        rows: [{ label: '胸部X線' }, { label: '血液検査' }, { label: '医師の診断', isHighlighted: true }],
      },
      { type: 'issuer', name: '○○医院 医師', hasRoundSeal: true },
    ],
  },
  'flight-reservation': {
    title: 'eチケット控え',
    subtitle: 'FLIGHT ITINERARY',
    color: COLORS.paleBlue,
    blocks: [
      { type: 'fields', rows: [{ label: 'Passenger', value: 'NGUYEN THI LAN' }, { label: 'Booking no.' }] },
      {
        type: 'fields',
        rows: [{ label: 'Arrival', value: 'HAN → NRT', isHighlighted: true }, { label: 'Date' }, { label: 'Flight' }],
      },
      {
        type: 'fields',
        rows: [{ label: 'Departure', value: 'NRT → HAN', isHighlighted: true }, { label: 'Date' }, { label: 'Flight' }],
      },
      { type: 'paragraph', lineCount: 3 },
    ],
  },
  receipt: {
    title: '受理票・領収書',
    color: COLORS.cream,
    isLandscape: true,
    blocks: [
      {
        type: 'fields',
        rows: [
          { label: '氏名', value: 'NGUYEN VAN AN' },
          { label: '番号', value: 'No. 0000', isHighlighted: true },
          { label: '年月日', value: '令和○年○月○日', isHighlighted: true },
        ],
      },
      { type: 'paragraph', lineCount: 1 },
      { type: 'issuer', name: '発行者', hasRoundSeal: true },
    ],
  },
};
