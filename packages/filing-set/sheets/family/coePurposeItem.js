/** Item 11. A choice with no `value` is one that no procedure asks for. */
export const COE_PURPOSE_ITEM = {
  type: 'checkBoxes',
  fieldKey: 'desiredStatus',
  ja: { text: '11 入国目的 （次のいずれか該当するものを選んでください。）', x: 16, y: 102.6, right: 85.5 },
  en: { text: 'Purpose of entry: check one of the followings', x: 103.9, y: 102.4, right: 140 },
  choices: [
    { ja: { text: '□ Ｉ 「教授」', x: 20.2, y: 105.6, right: 35 }, en: { text: '"Professor"', x: 24.3, y: 108.3 } },
    {
      ja: { text: '□ Ｉ 「教育」', x: 45.3, y: 105.6, right: 60.1 },
      en: { text: '"Instructor"', x: 49.4, y: 108.3, right: 58.3 },
    },
    { ja: { text: '□ Ｊ 「芸術」', x: 70.5, y: 105.6, right: 85.3 }, en: { text: '"Artist"', x: 74.6, y: 108.3 } },
    {
      ja: { text: '□ Ｊ 「文化活動」', x: 95.6, y: 105.6, right: 115.8 },
      en: { text: '"Cultural Activities"', x: 99.7, y: 108.3, right: 114.8 },
    },
    {
      ja: { text: '□ Ｋ 「宗教」', x: 137.5, y: 105.6, right: 152.7 },
      en: { text: '"Religious Activities"', x: 141.6, y: 108.3, right: 157.9 },
    },
    {
      ja: { text: '□ Ｌ「報道」', x: 166.5, y: 105.6, right: 180.4 },
      en: { text: '"Journalist"', x: 170.5, y: 108.3, right: 179.5 },
    },
    {
      ja: { text: '□ Ｌ 「企業内転勤」', x: 20.2, y: 111.4, right: 43.8 },
      en: { text: '"Intra-company Transferee"', x: 24.3, y: 114.2, right: 46.4 },
    },
    {
      ja: { text: '□ Ｌ 「研究（転勤）」', x: 53.7, y: 111.4, right: 77.4 },
      en: { text: '"Researcher (Transferee)"', x: 57.8, y: 114.2, right: 78.9 },
    },
    {
      ja: { text: '□ M 「経営・管理」', x: 87.2, y: 111.4, right: 109.9 },
      en: { text: '"Business Manager”', x: 91.4, y: 114.2, right: 107.6 },
    },
    {
      ja: { text: '□ Ｎ 「研究」', x: 116.6, y: 111.4, right: 132.7 },
      en: { text: '"Researcher"', x: 120.7, y: 114.2, right: 131.3 },
    },
    {
      ja: { text: '□ Ｎ 「技術・人文知識・国際業務」', x: 137.5, y: 111.4, right: 176.8 },
      en: {
        text: '"Engineer / Specialist in Humanities / International Services"',
        x: 141.6,
        y: 114,
        right: 183.7,
        size: 5.5,
      },
    },
    {
      ja: { text: '□ Ｎ 「介護」', x: 20.2, y: 117.3, right: 35.5 },
      en: { text: '"Nursing Care"', x: 24.3, y: 120, right: 36.2 },
    },
    {
      ja: { text: '□ Ｎ 「技能」', x: 45.3, y: 117.3, right: 60.6 },
      en: { text: '"Skilled Labor"', x: 49.4, y: 120, right: 61.1 },
    },
    {
      ja: { text: '□ Ｎ「特定活動（研究活動等）」', x: 66.3, y: 117.3, right: 102.1 },
      en: {
        text: '"Designated Activities ( Researcher or IT engineer of a designated org)"',
        x: 70.4,
        y: 119.9,
        right: 120.8,
        size: 5.5,
      },
    },
    {
      ja: { text: '□ Ｎ「特定活動（本邦大学卒業者）」', x: 137.5, y: 117.3, right: 178.7 },
      en: {
        text: '"Designated Activities (Graduate from a university in Japan)"',
        x: 141.6,
        y: 119.9,
        right: 184.1,
        size: 5.5,
      },
    },
    {
      ja: { text: '□ Ｖ「特定技能（1号）」', x: 20.2, y: 123, right: 46.5 },
      en: { text: '"Specified Skilled Worker ( i ) "', x: 28.5, y: 125.7, right: 52.8 },
    },
    {
      ja: { text: '□ Ｖ「特定技能（2号）」', x: 62.1, y: 123, right: 88.4 },
      en: { text: '"Specified Skilled Worker ( ⅱ ) "', x: 70.4, y: 125.8, right: 96.6 },
    },
    {
      ja: { text: '□ Ｏ 「興行」', x: 99.8, y: 123, right: 115.8 },
      en: { text: '"Entertainer"', x: 103.9, y: 125.7, right: 114.1 },
    },
    {
      ja: { text: '□ Ｐ 「留学」', x: 133.4, y: 123, right: 149 },
      en: { text: '"Student"', x: 137.5, y: 125.9, size: 7 },
    },
    { ja: { text: '□ Ｑ 「研修」', x: 162.5, y: 123, right: 177.6 }, en: { text: '"Trainee"', x: 167, y: 125.7 } },
    {
      ja: { text: '□ Y 「技能実習（1号）」', x: 20.2, y: 128.7, right: 46.9 },
      en: { text: '"Technical Intern Training ( i )"', x: 24.8, y: 131.2, right: 49.7 },
    },
    {
      ja: { text: '□ Y 「技能実習（2号）」', x: 66.3, y: 128.7, right: 93 },
      en: { text: '"Technical Intern Training ( ⅱ )"', x: 70.9, y: 131.4, right: 97.5 },
    },
    {
      ja: { text: '□ Y 「技能実習（3号）」', x: 125, y: 128.7, right: 151.7 },
      en: { text: '"Technical Intern Training ( ⅲ )"', x: 129.6, y: 131.4, right: 156.2 },
    },
    {
      value: 'dependent',
      ja: { text: '□ Ｒ 「家族滞在」', x: 166.5, y: 128.7, right: 187.5 },
      en: { text: '"Dependent"', x: 170.5, y: 131.3 },
    },
    {
      ja: { text: '□ Ｒ 「特定活動（研究活動等家族）」', x: 20.2, y: 134.3, right: 61.9 },
      en: {
        text: '"Designated Activities (Dependent of Researcher or IT engineer of a designated org)"',
        x: 24.2,
        y: 136.6,
        right: 70.1,
        size: 4.2,
      },
    },
    {
      ja: { text: '□ Ｒ「特定活動（EPA家族）」', x: 83.1, y: 134.3, right: 115.5 },
      en: { text: '"Designated Activities(Dependent of EPA)"', x: 87.2, y: 136.8, right: 117.2, size: 5.5 },
    },
    {
      ja: { text: '□ Ｒ「特定活動（本邦大卒者家族）」', x: 129.2, y: 134.3, right: 170 },
      en: {
        text: '"Designated Activities(Dependent of Gradutate from a university in Japan)"',
        x: 133.3,
        y: 136.7,
        right: 185.7,
        size: 5.5,
      },
    },
    {
      value: 'spouseOfJapanese',
      ja: { text: '□ Ｔ 「日本人の配偶者等」', x: 20.2, y: 139.9, right: 51.8 },
      en: { text: '"Spouse or Child of Japanese National"', x: 24.3, y: 142.5, right: 56 },
    },
    {
      value: 'spouseOfPermanentResident',
      ja: { text: '□ Ｔ「永住者の配偶者等」', x: 70.5, y: 139.9, right: 101.3 },
      en: { text: '"Spouse or Child of Permanent Resident"', x: 74.6, y: 142.5, right: 107.8 },
    },
    {
      value: 'longTermResident',
      ja: { text: '□ Ｔ「定住者」', x: 125, y: 139.9, right: 141.8 },
      en: { text: '"Long Term Resident"', x: 129.1, y: 142.5, right: 146.8 },
    },
    {
      ja: { text: '□ 「高度専門職（1号イ）」', x: 20.2, y: 145.5, right: 50 },
      en: { text: '"Highly Skilled Professional(i)(a)"', x: 24.3, y: 148.1, right: 50.5 },
    },
    {
      ja: { text: '□ 「高度専門職（1号ロ）」', x: 66.3, y: 145.5, right: 96.1 },
      en: { text: '"Highly Skilled Professional(i)(b)"', x: 70.4, y: 148.1, right: 96.6 },
    },
    {
      ja: { text: '□ 「高度専門職（1号ハ）」', x: 116.6, y: 145.5, right: 147 },
      en: { text: '"Highly Skilled Professional(i)(c)"', x: 120.7, y: 148.1, right: 146.8 },
    },
    { ja: { text: '□ Ｕ 「その他」', x: 166.5, y: 145.5, right: 184 }, en: { text: 'Others', x: 170.5, y: 148.1 } },
  ],
};
