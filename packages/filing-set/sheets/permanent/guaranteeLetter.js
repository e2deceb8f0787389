import { getFullNameText, joinAnswers } from '../answerTexts.js';
import { selectChoiceOrOther } from '../family/familySources.js';

/** Selects one answer, followed by the answers to `detailKeys` in parentheses. */
function selectWithDetails(fieldKey, detailKeys) {
  function getText(answers) {
    const details = joinAnswers(detailKeys, '、')(answers);
    return answers.getText(fieldKey) + (details && `（${details}）`);
  }
  return { fieldKey, getText };
}

/**
 * The guarantor writes the date and their own name by hand.
 *
 * @type {import('../types.js').Sheet}
 */
export const PERMANENT_GUARANTEE = {
  id: 'permanent-guarantee',
  title: '身元保証書',
  blank: { id: 'isa-pr-letter-of-guarantee', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'mincho', size: 11 }, en: { typeface: 'mincho', size: 10 } },
  answerSize: 11,
  items: [
    {
      type: 'static',
      captions: [
        { text: '(永 住 許 可 申 請 用 )', x: 139.5, y: 34.6, right: 190, size: 15, typeface: 'gothic' },
        { text: '身 元 保 証 書', x: 75.9, y: 49.1, right: 134.2, size: 17 },
        { text: '年', x: 152.2, y: 55.8 },
        { text: '月', x: 166.2, y: 55.8 },
        { text: '日', x: 180.3, y: 55.8 },
        { text: '法 務 大 臣 殿', x: 26.8, y: 68.3, right: 65.5 },
        { text: '記', x: 103, y: 111.9 },
        {
          text: '私 は 上 記 の 者 の 永 住 許 可 申 請 に 当 た り 、 本 人 が 本 邦 に 在 留 中 、 本 邦 の 法 令',
          x: 31.6,
          y: 124.4,
          right: 187.9,
        },
        {
          text: 'を 遵 守 し 、 公 的 義 務 を 適 正 に 履 行 す る た め 、 必 要 な 支 援 を 行 う こ と を 保 証 い',
          x: 26.4,
          y: 130.8,
          right: 187.9,
        },
        { text: 'た し ま す 。', x: 26.4, y: 137.2, right: 49 },
        { text: '身 元 保 証 人', x: 26.8, y: 167.9, right: 49.4 },
        { text: '氏 名 （ 自 筆 ）', x: 31.5, y: 174.3, right: 58.8 },
      ],
      rules: [
        { left: 134.3, right: 184.2, y: 56.6, isDashed: true },
        { left: 60.4, right: 179.8, y: 175.1, isDashed: true },
      ],
      frames: [{ left: 21.1, top: 36.6, right: 189, bottom: 262.5, thickness: 0.5 }],
    },
    {
      type: 'textLine',
      fieldKey: 'nationality',
      ja: { text: '国 籍 ・ 地 域', x: 36.2, y: 86.9, right: 58.8 },
      line: { left: 60.4, right: 179.8, y: 87.7, isDashed: true },
    },
    {
      type: 'textLine',
      fieldKey: 'familyName',
      getText: getFullNameText,
      captions: [
        { text: '氏', x: 36.2, y: 99.4 },
        { text: '名', x: 54.9, y: 99.4 },
      ],
      line: { left: 60.4, right: 179.8, y: 100.1, isDashed: true },
    },
    {
      type: 'textLine',
      fieldKey: 'guarantorAddress',
      ja: { text: '住 所', x: 31.5, y: 186.8, right: 44.7 },
      line: { left: 46.4, right: 134, y: 187.6, isDashed: true },
    },
    {
      type: 'textLine',
      fieldKey: 'guarantorPhone',
      ja: { text: '℡', x: 134.5, y: 186.8 },
      line: { left: 139, right: 180.5, y: 187.6, isDashed: true },
    },
    {
      type: 'textLine',
      ...selectWithDetails('guarantorOccupation', ['guarantorEmployerName']),
      ja: { text: '職 業 （ 勤 務 先 ）', x: 31.5, y: 199.3, right: 63.5 },
      line: { left: 65.1, right: 134, y: 200, isDashed: true },
    },
    {
      type: 'textLine',
      fieldKey: 'guarantorEmployerPhone',
      ja: { text: '℡', x: 134.5, y: 199.3 },
      line: { left: 139, right: 180.5, y: 200, isDashed: true },
    },
    {
      type: 'textLine',
      ...selectWithDetails('guarantorNationality', ['guarantorStatus', 'guarantorPeriodOfStay']),
      ja: { text: '国 籍 ・ 地 域 （ 在 留 資 格 、 期 間 ）', x: 31.5, y: 211.8, right: 96.2 },
      line: { left: 97.9, right: 180, y: 212.5, isDashed: true },
    },
    {
      type: 'textLine',
      ...selectChoiceOrOther('guarantorKinship'),
      ja: { text: '被 保 証 人 と の 関 係', x: 31.5, y: 224.3, right: 68.2 },
      line: { left: 69.8, right: 180.5, y: 225, isDashed: true },
    },
  ],
};
