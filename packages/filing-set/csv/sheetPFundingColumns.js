import { readChoice, readDate, readFullWidthText, readText, readValue, repeatColumns } from './columns.js';
import { ADOPTIVE_PARENT_LABELS, OTHER_LABELS } from './sheetRColumns.js';

const BLOCK_COUNT = 10;

export const FUNDING_SOURCE_LABELS = {
  self: '本人負担 Self',
  overseasSupporter: '在外経費支弁者負担 Supporter living abroad',
  localSupporter: '在日経費支弁者負担 Supporter in Japan',
  scholarship: '奨学金 Scholarship',
  ...OTHER_LABELS,
};

export const TRANSFER_LABELS = {
  carried: '外国からの携行 Carrying from abroad',
  remitted: '外国からの送金 Remittances from abroad',
  ...OTHER_LABELS,
};

const PROVIDER_LABELS = {
  foundation:
    '公益社団法人又は公益財団法人 Public interest incorporated association / Public interest incorporated foundation',
  ...OTHER_LABELS,
};

const PAYER_KINSHIP_LABELS = {
  ...ADOPTIVE_PARENT_LABELS,
  sibling: '兄弟姉妹 Sibling',
  parentSibling: '叔父（伯父）・叔母（伯母） Uncle / Aunt',
  school: '受入教育機関 Educational institute',
  friend: '友人・知人 Friend / Acquaintance',
  friendRelative: '友人・知人の親族 Relative of friend / acquaintance',
  businessContact: '取引関係者・現地企業等職員 Business connection / Personnel of local enterprise',
  businessContactRelative:
    '取引関係者・現地企業等職員の親族 Relative of business connection / personnel of local enterprise',
  ...OTHER_LABELS,
};

/** The workbook has one block per source. The paper form ties no transfer to a source, so the supporter abroad gets it. */
function listSourceColumns(sourceIndex) {
  const getSource = (answers) => answers.getValue('fundingSources')?.split(',')[sourceIndex];
  const restrictToSource = (source, columns) =>
    columns.map(({ header, getValue }) => ({
      header,
      getValue: (answers) => (getSource(answers) === source ? getValue(answers) : undefined),
    }));
  return [
    {
      header: `滞在費支弁方法等${sourceIndex + 1} 滞在費支弁方法等\u3000(1)支弁方法`,
      getValue: readChoice('fundingSources', FUNDING_SOURCE_LABELS, sourceIndex),
    },
    { header: '滞在費支弁方法等　(1)支弁方法　その他' },
    {
      header: '滞在費支弁方法等　(1)月平均支弁額',
      getValue: (answers) => getSource(answers) && answers.getValue(`${getSource(answers)}MonthlyAmount`),
    },
    ...restrictToSource('overseasSupporter', [
      { header: '滞在費支弁方法等　(2)送金・携行等の別', getValue: readChoice('transferMethods', TRANSFER_LABELS) },
      { header: '滞在費支弁方法等　(2)金額', getValue: readFirstTransferAmount },
      { header: '滞在費支弁方法等　(2)携行者', getValue: readFullWidthText('cashCarrierName') },
      { header: '滞在費支弁方法等　(2)携行時期', getValue: readDate('cashCarriedDate') },
    ]),
    ...restrictToSource('scholarship', [
      { header: '奨学金支給機関　(5)', getValue: readChoice('scholarshipProviders', PROVIDER_LABELS) },
      { header: '奨学金支給機関　(5)', getValue: readText('scholarshipFoundationName') },
      { header: '奨学金支給機関　(5)その他', getValue: readText('scholarshipProviderOther') },
    ]),
  ];
}

function readFirstTransferAmount(answers) {
  const method = answers.getValue('transferMethods')?.split(',')[0];
  return method && answers.getValue(`${method}TransferAmount`);
}

export const readPhoneDigits = (key) => (answers) => answers.getValue(key)?.replace('+', '');

export const FUNDING_COLUMNS = [
  ...Array.from({ length: BLOCK_COUNT }, (_, sourceIndex) => listSourceColumns(sourceIndex)).flat(),
  ...repeatColumns({
    groupKey: 'payers',
    title: '経費支弁者',
    rowCount: BLOCK_COUNT,
    columns: [
      { header: '経費支弁者　(3)支弁者氏名', getValue: readFullWidthText('payerName') },
      { header: '経費支弁者　(3)住所(国・地域)' },
      { header: '経費支弁者住所　(3)住所', getValue: readFullWidthText('payerAddress') },
      { header: '経費支弁者　(3)電話番号', getValue: readPhoneDigits('payerPhone') },
      { header: '経費支弁者　(3)職業(勤務先の名称)', getValue: readText('payerOccupation') },
      { header: '経費支弁者　(3)電話番号(勤務先)', getValue: readPhoneDigits('payerWorkPhone') },
      { header: '経費支弁者　(3)年収', getValue: readValue('payerIncome') },
      { header: '経費支弁者　(4)申請人との関係', getValue: readChoice('payerKinship', PAYER_KINSHIP_LABELS) },
      { header: '経費支弁者　(4)申請人との関係　その他', getValue: readText('payerKinshipOther') },
    ],
  }),
];
