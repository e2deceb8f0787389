/** The previous and new organizations, measured from form 1-5. The lines start late to clear the ★ of form 1-7. */
export const ORGANIZATION_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'previousEmployerName',
    label: '従前の機関の名称',
    ja: { text: '機 関 の 名 称', x: 24.9, y: 125.6, right: 46.6 },
    en: { text: 'Name of the organization', x: 24.8, y: 129.6, right: 53.8 },
    captions: [
      { text: '従前の機関', x: 57.2, y: 125.3, right: 74.6 },
      { text: 'Previous Org.', x: 57.1, y: 129.6, right: 73 },
    ],
    line: { left: 77.6, right: 126.5, y: 130.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerName',
    label: '新たな機関の名称',
    ja: { text: '新たな機関', x: 127.1, y: 125.6, right: 144 },
    en: { text: 'New Org.', x: 128.0, y: 129.6, right: 139.0 },
    line: { left: 142.6, right: 196.4, y: 130.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'previousEmployerCorporateNumber',
    ja: { text: '機関の法人番号(13桁)', x: 24.9, y: 135.9, right: 55.6, size: 9.1 },
    en: { text: 'Corporate number', x: 24.8, y: 139.9, right: 45.8 },
    captions: [
      { text: '従前の機関', x: 57.2, y: 135.6, right: 74.6 },
      { text: 'Previous Org.', x: 57.1, y: 139.9, right: 73 },
    ],
    line: { left: 77.6, right: 126.5, y: 140.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerCorporateNumber',
    ja: { text: '新たな機関', x: 127.1, y: 135.9, right: 144 },
    en: { text: 'New Org.', x: 128.0, y: 139.9, right: 139.0 },
    line: { left: 142.6, right: 196.4, y: 140.7 },
  },
  {
    type: 'textBox',
    fieldKey: 'previousEmployerPostalCode',
    captions: [{ text: '〒', x: 78.7, y: 145.1, size: 9 }],
    box: { left: 82, top: 142.5, right: 105, bottom: 146.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'previousEmployerAddress',
    label: '従前の機関の所在地',
    ja: { text: '機 関 の 所 在 地', x: 24.9, y: 146.2, right: 51.1 },
    en: { text: 'Address of the organization', x: 24.8, y: 150.1, right: 55.6 },
    captions: [
      { text: '従前の機関', x: 57.2, y: 145.7, right: 74.6 },
      { text: 'Previous Org.', x: 57.1, y: 150.2, right: 73 },
    ],
    line: { left: 77.6, right: 196.4, y: 151 },
    height: 4.4,
  },
  {
    type: 'textBox',
    fieldKey: 'employerPostalCode',
    captions: [{ text: '〒', x: 78.7, y: 155.4, size: 9 }],
    box: { left: 82, top: 152.2, right: 105, bottom: 156.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerAddress',
    label: '新たな機関の所在地',
    ja: { text: '新たな機関', x: 57.2, y: 156.5, right: 74.1 },
    en: { text: 'New Org.', x: 58.1, y: 160.5, right: 69.0 },
    line: { left: 77.6, right: 196.4, y: 161.3 },
    height: 4.4,
  },
];

export const ORGANIZATION_PHONE_ITEMS = [
  {
    type: 'textBox',
    fieldKey: 'previousEmployerPhone',
    captions: [
      { text: '(電話 tel.', x: 154.7, y: 145.4, right: 165.2, size: 8 },
      { text: ')', x: 195.2, y: 145.4, size: 8 },
      { text: '※', x: 196, y: 145.4, size: 6 },
    ],
    box: { left: 165.5, top: 142.5, right: 195, bottom: 146.5 },
  },
  {
    type: 'textBox',
    fieldKey: 'employerPhone',
    captions: [
      { text: '(電話 tel.', x: 154.4, y: 155.3, right: 164.9, size: 8 },
      { text: ')', x: 194.9, y: 155.3, size: 8 },
      { text: '※', x: 195.7, y: 155.3, size: 6 },
    ],
    box: { left: 165.5, top: 152.2, right: 195, bottom: 156.2 },
  },
];
