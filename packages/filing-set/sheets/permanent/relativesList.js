import { getAge } from '@sorotta/domain/dates/calendarDates.js';
import { COUNTRY_NAMES } from '@sorotta/domain/fields/options/nationalities.js';
import { getRows } from '@sorotta/domain/fields/rows.js';
import { getPrintedName } from '@sorotta/domain/members/memberNames.js';
import { livesInJapan } from '@sorotta/domain/members/memberTraits.js';

function describeMember(answers, { member, keyPrefix }) {
  const { filingDate } = answers.resolvedCase;
  const { getText } = answers.createScopedReader(keyPrefix);
  return {
    isInJapan: livesInJapan(member),
    kinship: getText('relativeKinship'),
    name: getPrintedName({ ...member, nameKanji: getText('nameKanji') || member.nameKanji }),
    age: member.birthDate && String(getAge(member.birthDate, filingDate)),
    nationality: COUNTRY_NAMES[member.nationality]?.ja,
    phone: getText('phone') || getText('overseasPhone'),
    address: getText('address') || getText('homeCountryAddress'),
  };
}

function describeTypedRelative(answers, { keyPrefix }) {
  const { getText, getValue } = answers.createScopedReader(keyPrefix);
  return {
    isInJapan: getValue('isRelativeInJapan') === 'yes',
    kinship: getText('relativeKinship'),
    name: getText('relativeName'),
    age: getText('relativeAge'),
    nationality: getText('relativeNationality'),
    phone: getText('relativePhone'),
    address: getText('relativeAddress'),
  };
}

function listRelatives(answers) {
  return [
    ...getRows(answers.resolvedCase, 'closeRelatives').map((row) => describeMember(answers, row)),
    ...getRows(answers.resolvedCase, 'otherRelatives').map((row) => describeTypedRelative(answers, row)),
  ];
}

const COLUMNS = [
  { property: 'kinship', label: '続柄', left: 23.9, right: 44.7 },
  { property: 'name', label: '氏名', left: 44.7, right: 98 },
  { property: 'age', label: '年齢', left: 98, right: 120.1 },
  { property: 'nationality', label: '国籍・地域', left: 120.1, right: 142.2 },
  { property: 'phone', label: '電話番号', left: 142.2, right: 179.6 },
  { property: 'address', label: '住所', left: 179.6, right: 288.4 },
].map(({ property, ...column }) => ({ ...column, fieldKey: 'otherRelatives', getText: ({ row }) => row[property] }));

const TABLE = { type: 'table', fieldKey: 'otherRelatives', rowHeight: 7.57, rowCount: 7, columns: COLUMNS };

/**
 * The first row of each table is an example that the official form prints.
 *
 * @type {import('../types.js').Sheet}
 */
export const PERMANENT_RELATIVES = {
  id: 'permanent-relatives',
  title: '親族一覧表',
  blank: { id: 'isa-pr-list-of-relatives', pageNumber: 1 },
  isLandscape: true,
  captionStyles: { ja: { typeface: 'gothic', size: 10 }, en: { typeface: 'gothic', size: 10 } },
  items: [
    {
      type: 'static',
      captions: [
        { text: '【親族一覧表】', x: 130, y: 25.7, right: 164.8, size: 16.4 },
        {
          text: '※申請人のすべての配偶者、子、親、兄弟姉妹（本邦外含む）を記入してください。',
          x: 6.9,
          y: 33.7,
          right: 153.2,
          size: 10.9,
        },
        { text: '続柄', x: 22.1, y: 40.3, right: 29.1 },
        { text: '氏名', x: 68, y: 40.4, right: 75 },
        { text: '年齢', x: 105.7, y: 40.4, right: 112.7 },
        { text: '国籍・地域', x: 122.5, y: 40.4, right: 140.1 },
        { text: '電話番号', x: 154, y: 40.4, right: 168.1 },
        { text: '住所', x: 230.6, y: 40.4, right: 237.6 },
        { text: '年', x: 229.4, y: 177.5 },
        { text: '月', x: 250.5, y: 177.5 },
        { text: '日', x: 271.6, y: 177.5 },
        { text: '申請者署名', x: 187.2, y: 192.6, right: 204.8 },
      ],
      frames: [{ left: 6.2, top: 19.2, right: 288.4, bottom: 171, thickness: 0.6 }],
      rules: [
        { left: 6.5, right: 288, y: 28.6 },
        { left: 6.5, right: 288, y: 36.5 },
        { left: 6.5, right: 288.7, y: 41.9, thickness: 0.6 },
        { left: 24.2, right: 288, y: 53.1 },
        { left: 24.2, right: 288, y: 60.6 },
        { left: 24.2, right: 288, y: 68.2 },
        { left: 24.2, right: 288, y: 75.8 },
        { left: 24.2, right: 288, y: 83.4 },
        { left: 24.2, right: 288, y: 91 },
        { left: 24.2, right: 288, y: 98.5 },
        { left: 6.5, right: 288.7, y: 106.1, thickness: 0.6 },
        { left: 24.2, right: 288, y: 118 },
        { left: 24.2, right: 288, y: 125.5 },
        { left: 24.2, right: 288, y: 133.1 },
        { left: 24.2, right: 288, y: 140.7 },
        { left: 24.2, right: 288, y: 148.3 },
        { left: 24.2, right: 288, y: 155.9 },
        { left: 24.2, right: 288, y: 163.4 },
        { left: 179.5, right: 288.4, y: 195.2 },
        { x: 44.7, top: 36.7, bottom: 170.7 },
        { x: 98, top: 36.7, bottom: 170.7 },
        { x: 120.1, top: 36.7, bottom: 170.7 },
        { x: 142.2, top: 36.7, bottom: 170.7 },
        { x: 179.6, top: 36.7, bottom: 170.7 },
        { x: 23.9, top: 42.2, bottom: 171.3, thickness: 0.6 },
      ],
    },
    {
      ...TABLE,
      label: '在日親族',
      getRows: (answers) => listRelatives(answers).filter(({ isInJapan }) => isInJapan),
      top: 53.1,
      pointer: { right: 287, y: 34.5 },
      captions: [
        { text: '【記載例】', x: 24.5, y: 45.8, right: 42.1 },
        { text: '入管 太郎', x: 62.7, y: 48.7, right: 80.3 },
        { text: '62', x: 107.3, y: 48.7, right: 111.2 },
        { text: '日本', x: 127.8, y: 48.7, right: 134.8 },
        { text: '03－▽△－×××', x: 146.8, y: 48.7, right: 175.3 },
        { text: '東京都千代田区××１－２－３０１', x: 206, y: 48.7, right: 262.2 },
        { text: '父', x: 31.5, y: 51.7 },
        { text: '在', x: 12.4, y: 62.8, size: 14.5 },
        { text: '日', x: 12.4, y: 71.3, size: 14.5 },
        { text: '親', x: 12.4, y: 79.8, size: 14.5 },
        { text: '族', x: 12.4, y: 88.3, size: 14.5 },
      ],
    },
    {
      ...TABLE,
      label: '在外親族',
      getRows: (answers) => listRelatives(answers).filter(({ isInJapan }) => !isInJapan),
      top: 118,
      pointer: { right: 54, y: 176 },
      captions: [
        { text: '【記載例】', x: 24.5, y: 110.3, right: 42.1 },
        { text: 'Nyukan James V.', x: 57.7, y: 113.2, right: 85.3 },
        { text: '62', x: 107.3, y: 113.2, right: 111.2 },
        { text: 'ＵＳＡ', x: 126, y: 113.2, right: 136.6 },
        { text: '●●●－▽△－×××', x: 144.9, y: 113.1, right: 177.1, size: 9.1 },
        { text: 'New York, U.S.A（都市名まで）', x: 208.7, y: 113.2, right: 259.5 },
        { text: 'Father', x: 28, y: 116.2, right: 38.4 },
        { text: '在', x: 12.4, y: 127.4, size: 14.5 },
        { text: '外', x: 12.4, y: 135.9, size: 14.5 },
        { text: '親', x: 12.4, y: 144.4, size: 14.5 },
        { text: '族', x: 12.4, y: 152.9, size: 14.5 },
      ],
    },
  ],
};
