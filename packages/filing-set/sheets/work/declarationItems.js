const DEPOSIT_ITEMS = [
  {
    type: 'circledChoice',
    fieldKey: 'hasDepositContract',
    ja: {
      text: '22 特定技能雇用契約に係る保証金の徴収その他財産管理又は違約金等の支払契約の有無',
      x: 7.2,
      y: 27.2,
      right: 128.6,
    },
    en: {
      text: 'Is there a contract on the collection of a deposit pertaining to the employment contract for a specified skilled worker, or management of other property or the payment of penalties, etc.',
      x: 12.8,
      y: 30.3,
      right: 158.9,
      size: 6.3,
    },
    captions: [
      { text: '）・無', x: 181.1, y: 34.6, right: 190.3 },
      { text: 'Yes', x: 12.8, y: 37.9 },
      { text: ')', x: 180, y: 37.7, size: 6.3 },
      { text: '/ No', x: 183.4, y: 37.9, right: 189.3 },
    ],
    choices: [
      { value: 'yes', x: 18.2, y: 33.5 },
      { value: 'no', x: 188.8, y: 33.5 },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'depositHolderName',
    ja: { text: '有（徴収又は管理機関名：', x: 16.6, y: 34.6, right: 53.4 },
    en: {
      text: '(Name of the organization collecting the deposit or managing property:',
      x: 18.4,
      y: 37.7,
      right: 75.1,
      size: 6.3,
    },
    size: 9,
    box: { left: 53.4, top: 31, right: 101.5, bottom: 36 },
  },
  {
    type: 'textBox',
    fieldKey: 'depositDescription',
    ja: { text: '徴収金額又は管理財産：', x: 102.2, y: 34.6, right: 136 },
    en: { text: 'Deposit amount or type of property managed:', x: 102.6, y: 37.7, right: 139.7, size: 6.3 },
    size: 9,
    box: { left: 136, top: 31, right: 180.8, bottom: 36 },
  },
];

const FOREIGN_FEE_ITEMS = [
  {
    type: 'circledChoice',
    fieldKey: 'hasAgreedToForeignFee',
    ja: {
      text: '23 特定技能雇用契約に係る申込みの取次ぎ又は外国における活動準備に関する外国の機関への費用の',
      x: 7.2,
      y: 42,
      right: 149.1,
    },
    en: {
      text: 'Do you fully understand and agree on the amount and breakdown of expenses to be paid to the organization in a foreign country concerning mediation for the application pertaining to the',
      x: 35.3,
      y: 51.3,
      right: 183.7,
      size: 6.3,
    },
    captions: [
      {
        text: '支払について，その額及び内訳を十分に理解して合意していることの有無（当該費用の支払がある場合',
        x: 12.8,
        y: 45.7,
        right: 153.9,
      },
      { text: 'に記入）', x: 12.8, y: 49.4, right: 25.1 },
      {
        text: 'employment contract for specified skilled workers or preparations for activities in the foreign country? (Fill in this section if there are expenses to be paid.)',
        x: 35.3,
        y: 53.9,
        right: 157.9,
        size: 6.3,
      },
      { text: '）・無', x: 170.6, y: 60.6, right: 179.8 },
      { text: 'Yes', x: 12.8, y: 63.9 },
      { text: '/ No', x: 177.8, y: 63.9, right: 183.7 },
    ],
    choices: [
      { value: 'yes', x: 17.1, y: 59.5 },
      { value: 'no', x: 178.3, y: 59.5 },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'foreignAgencyName',
    ja: { text: '有（外国の機関名：', x: 15.6, y: 60.6, right: 43.2 },
    en: { text: '(Name of the organization in a foreign country:', x: 18.4, y: 63.7, right: 55.8, size: 6.3 },
    size: 9,
    box: { left: 43.2, top: 56.4, right: 100.2, bottom: 62 },
  },
  {
    type: 'textBox',
    fieldKey: 'foreignFeeAmount',
    ja: { text: '支払額（日本円に換算）：', x: 100.8, y: 60.6, right: 137.6 },
    en: { text: 'Payment (converted into Japanese yen) : Approximately', x: 97.5, y: 63.9, right: 142.5, size: 6.3 },
    captions: [
      { text: '約', x: 141.9, y: 60.6 },
      { text: '円', x: 164.3, y: 60.6 },
      { text: 'Yen )', x: 145.4, y: 63.9, right: 149.7, size: 6.3 },
    ],
    align: 'right',
    size: 9,
    box: { left: 145.2, top: 57, right: 164, bottom: 62 },
  },
];

/** Items 22 to 27 of sheet V. */
export const DECLARATION_ITEMS = [
  ...DEPOSIT_ITEMS,
  ...FOREIGN_FEE_ITEMS,
  {
    type: 'circledChoice',
    fieldKey: 'hasFollowedHomeProcedures',
    ja: {
      text: '24 国籍又は住居を有する国又は地域において定められる，本邦で行う活動に関連して遵守すべき手続を',
      x: 7.2,
      y: 68,
      right: 152.2,
    },
    en: {
      text: 'Have you followed the procedures to be complied with in relation to the activities to be conducted in Japan prescribed by the country or region of nationality or residence? (Fill in this section if such',
      x: 12.8,
      y: 74.6,
      right: 169.1,
      size: 6.3,
    },
    captions: [
      { text: '経ていることの有無（当該手続が定められている場合に記入）', x: 12.8, y: 71.7, right: 98.7 },
      { text: 'procedures are prescribed.)', x: 12.8, y: 77.2, right: 35.1, size: 6.3 },
      { text: '有・無', x: 179, y: 71.7, right: 188.3 },
      { text: 'Yes / No', x: 180.2, y: 74.9, right: 187.1, size: 6.3 },
    ],
    choices: [
      { value: 'yes', x: 180.6, y: 70.6 },
      { value: 'no', x: 186.7, y: 70.6 },
    ],
  },
  {
    type: 'circledChoice',
    fieldKey: 'hasAgreedToRegularCosts',
    ja: {
      text: '25 本邦において定期的に負担する費用について，対価の内容を十分に理解して合意していることの有無',
      x: 7.2,
      y: 82.8,
      right: 150.1,
    },
    en: {
      text: 'Do you fully understand and have you agreed to the expenses to be paid on a regular basis in Japan? (Fill in this section if there are expenses to be paid.)',
      x: 12.8,
      y: 89.4,
      right: 136.7,
      size: 6.3,
    },
    captions: [
      { text: '（当該費用の負担がある場合に記入）', x: 12.8, y: 86.6, right: 65 },
      { text: '有・無', x: 179, y: 86.6, right: 188.3 },
      { text: 'Yes / No', x: 180.2, y: 89.7, right: 187.1, size: 6.3 },
    ],
    choices: [
      { value: 'yes', x: 180.6, y: 85.5 },
      { value: 'no', x: 186.7, y: 85.5 },
    ],
  },
  {
    type: 'circledChoice',
    fieldKey: 'willTransferSkills',
    ja: {
      text: '26 技能実習によって本邦において修得，習熟又は熟達した技能等の本国への移転に努めることの有無',
      x: 7.2,
      y: 94.7,
      right: 149.1,
    },
    en: {
      text: 'Will you endeavor to transfer the skills, etc. you acquire, the skills, etc. for which you increase proficiency or attain proficiency in Japan through the technical intern training? (Fill in this section if you have',
      x: 12.8,
      y: 107,
      right: 174.4,
      size: 6.3,
    },
    captions: [
      {
        text: '（技能実習の在留資格をもって在留していたことがある場合であって，「特定技能2号」での在留を希望す',
        x: 12.8,
        y: 97.7,
        right: 158.9,
      },
      { text: 'る場合に記入）', x: 12.8, y: 101.4, right: 34.3 },
      {
        text: 'a previous history of residing in Japan with the status of residence of "Technical Intern Training", and wish to reside in Japan with the status of residence of "Specified Skilled Worker (ii)".)',
        x: 12.8,
        y: 109.6,
        right: 161.9,
        size: 6.3,
      },
      { text: '有・無', x: 179, y: 101.4, right: 188.3 },
      { text: 'Yes / No', x: 180.2, y: 104.6, right: 187.1, size: 6.3 },
    ],
    choices: [
      { value: 'yes', x: 180.6, y: 100.3 },
      { value: 'no', x: 186.7, y: 100.3 },
    ],
  },
  {
    type: 'circledChoice',
    fieldKey: 'meetsIndustryCriteria',
    ja: {
      text: '27 申請人につき特定産業分野に特有の事情に鑑みて告示で定められる基準に適合していることの有無',
      x: 7.2,
      y: 116.9,
      right: 147,
    },
    en: {
      text: 'Do you meet the criteria prescribed in the public notice in consideration of circumstances specific to the specified industrial field pertaining to you? (Fill in this section if such criteria are prescribed.)',
      x: 12.8,
      y: 122.8,
      right: 169.4,
      size: 6.3,
    },
    captions: [
      { text: '（当該基準が定められている場合に記入）', x: 12.8, y: 120, right: 71.1 },
      { text: '有・無', x: 179, y: 120, right: 188.3 },
      { text: 'Yes / No', x: 180.2, y: 123.2, right: 187.1, size: 6.3 },
    ],
    choices: [
      { value: 'yes', x: 180.6, y: 118.9 },
      { value: 'no', x: 186.7, y: 118.9 },
    ],
  },
];
