const CHECK_BOX_SIZE = 3.55;

function getDeclarationAnswer(answers, declaration) {
  if (answers.getValue('hasVisaDeclaration') === 'no') {
    return 'no';
  }
  const declarations = answers.getValue('visaDeclarations');
  return declarations && (declarations.split(',').includes(declaration) ? 'yes' : 'no');
}

function createDeclarationItem({ declaration, captions, boxTop }) {
  const { y } = captions.at(-1);
  const createBox = (left) => ({ left, top: boxTop, right: left + CHECK_BOX_SIZE, bottom: boxTop + CHECK_BOX_SIZE });
  return {
    type: 'checkBoxes',
    fieldKey: 'hasVisaDeclaration',
    getValue: (answers) => getDeclarationAnswer(answers, declaration),
    captions: [{ text: '●', x: 25.3, y: captions[0].y - 0.3, right: 27.7 }, ...captions],
    choices: [
      { value: 'yes', en: { text: 'Yes', x: 172.2, y, right: 176.3, size: 8 }, box: createBox(177.2) },
      { value: 'no', en: { text: 'No', x: 186.4, y, right: 189.8, size: 8 }, box: createBox(190.4) },
    ],
  };
}

export const DECLARATION_ITEMS = [
  { type: 'static', en: { text: 'Have you ever:', x: 25.3, y: 135.9, right: 49 } },
  createDeclarationItem({
    declaration: 'conviction',
    boxTop: 138.6,
    captions: [
      { text: 'been convicted of a crime or offence in any country?', x: 29, y: 140.9, right: 105.7, size: 10 },
    ],
  }),
  createDeclarationItem({
    declaration: 'imprisonment',
    boxTop: 143.9,
    captions: [
      {
        text: 'been sentenced to imprisonment for 1 year or more in any country?(Note 2)',
        x: 29,
        y: 146.2,
        right: 139.8,
        size: 10,
      },
    ],
  }),
  createDeclarationItem({
    declaration: 'deportation',
    boxTop: 153.5,
    captions: [
      {
        text: 'been deported or removed from Japan or any country for overstaying your visa or violating',
        x: 29,
        y: 151.4,
        right: 162.3,
        size: 10,
      },
      { text: 'any law or regulation?', x: 29.3, y: 155.7, right: 61.7, size: 10 },
    ],
  }),
  createDeclarationItem({
    declaration: 'drugOffense',
    boxTop: 163,
    captions: [
      {
        text: 'been convicted and sentenced for a drug offence in any country in violation of law',
        x: 29,
        y: 161,
        right: 149.7,
        size: 10,
      },
      {
        text: 'concerning narcotics, marijuana, opium, stimulants or psychotropic substances?(Note 2)',
        x: 29.3,
        y: 165.2,
        right: 158.2,
        size: 10,
      },
    ],
  }),
  createDeclarationItem({
    declaration: 'prostitution',
    boxTop: 176,
    captions: [
      {
        text: 'engaged in prostitution, or in the intermediation or solicitation of a prostitute for other',
        x: 29,
        y: 170.5,
        right: 156.1,
        size: 10,
      },
      {
        text: 'persons, or in the provision of a place for prostitution, or any other activity directly',
        x: 29.3,
        y: 174.8,
        right: 149.5,
        size: 10,
      },
      { text: 'connected to prostitution?', x: 29.3, y: 179, right: 68.5, size: 10 },
    ],
  }),
  createDeclarationItem({
    declaration: 'trafficking',
    boxTop: 181.2,
    captions: [
      {
        text: 'committed trafficking in persons or incited or aided another to commit such an offence?',
        x: 29,
        y: 183.5,
        right: 158,
        size: 10,
      },
    ],
  }),
  {
    type: 'textBox',
    fieldKey: 'visaDeclarationDetails',
    captions: [
      {
        text: '(Note 2) Please tick “Yes” if you have received any sentence, even if the sentence was suspended.',
        x: 24.9,
        y: 188.9,
        right: 166.4,
        size: 10,
      },
      {
        text: 'If you answered “Yes” to any of the above questions, please provide relevant details.',
        x: 25.3,
        y: 194.7,
        right: 160.4,
      },
    ],
    box: { left: 25.5, top: 197.1, right: 191.3, bottom: 213.9 },
    hasBorder: true,
    verticalAlign: 'top',
  },
];

export const SIGNATURE_ITEMS = [
  {
    type: 'static',
    captions: [
      {
        text: '“I hereby declare that the statement given above is true and correct. I understand that immigration status and period of stay to',
        x: 25.3,
        y: 217.5,
        right: 192.1,
        size: 9,
      },
      {
        text: 'be granted are decided by the Japanese immigration authorities upon my arrival. I understand that possession of a visa does not',
        x: 25.3,
        y: 221.3,
        right: 194.9,
        size: 9,
      },
      {
        text: 'entitle the bearer to enter Japan upon arrival at port of entry if he or she is found inadmissible.”',
        x: 25.3,
        y: 225.1,
        right: 151,
        size: 9,
      },
      {
        text: '“I hereby consent to the provision of my personal information (by an accredited travel agent, within its capacity of representing',
        x: 25.3,
        y: 228.9,
        right: 192.8,
        size: 9,
      },
      {
        text: 'my visa application) to the Japanese embassy/consulate-general and (entrust the agent with) the payment of my visa fee to the',
        x: 25.3,
        y: 232.7,
        right: 192.9,
        size: 9,
      },
      {
        text: 'Japanese embassy/consulate-general, when such payment is necessary.”',
        x: 25.3,
        y: 236.5,
        right: 121,
        size: 9,
      },
    ],
  },
  {
    type: 'textLine',
    en: { text: 'Date of application', x: 25.3, y: 247.3, right: 56 },
    captions: [{ text: '(Day)/(Month)/(Year)', x: 61.2, y: 250.7, right: 85.6, size: 8 }],
    line: { left: 56, right: 93.8, y: 248.2 },
  },
  {
    type: 'textLine',
    en: { text: 'Signature of applicant', x: 98.7, y: 247.1, right: 134.4 },
    line: { left: 134.6, right: 195.8, y: 248.4 },
  },
  // The official text has question marks in place of three quotation marks.
  {
    type: 'static',
    captions: [
      { text: '(Note)It is not mandatory to complete these items.', x: 25.3, y: 254.8, right: 84.4, size: 8 },
      {
        text: 'Any personal information filled in this application form as well as additional personal information submitted for the visa',
        x: 25.3,
        y: 262.1,
        right: 182.6,
        size: 9,
      },
      {
        text: 'application (hereinafter referred to as "Retained Personal Information?) will be handled appropriately by the Ministry of Foreign',
        x: 25.3,
        y: 265.9,
        right: 192.8,
        size: 9,
      },
      {
        text: 'Affairs of Japan (including Japanese overseas establishments) in accordance with the Act on the Protection of Personal',
        x: 25.3,
        y: 269.7,
        right: 181.2,
        size: 9,
      },
      {
        text: 'Information (Act No. 57 of 2003, hereinafter, ?the Act?). Retained Personal Information will only be used to the extent necessary',
        x: 25.3,
        y: 273.6,
        right: 192.5,
        size: 9,
      },
      {
        text: 'for the purpose of processing the visa application (including providing personal information to the transportation company',
        x: 25.3,
        y: 277.4,
        right: 188.1,
        size: 9,
      },
      {
        text: 'which you are going to travel with, or the alternative transportation company which you are going to travel with due to',
        x: 25.3,
        y: 281.2,
        right: 183.1,
        size: 9,
      },
      {
        text: 'unforeseen circumstances), immigration control, international cooperation and for other purposes in compliance with Article 69',
        x: 25.3,
        y: 285,
        right: 193.8,
        size: 9,
      },
      { text: 'of the Act.', x: 25.3, y: 288.8, right: 38.8, size: 9 },
    ],
  },
];
