import { readChoice, readDate, readFullWidthText, readText, readValue, repeatColumns } from './columns.js';
import { FUNDING_SOURCE_LABELS, readPhoneDigits, TRANSFER_LABELS } from './sheetPFundingColumns.js';

const BLOCK_COUNT = 10;

// The workbook writes the digit 1 of the first and last block numbers in full width.
const SOURCE_BLOCK_NUMBERS = ['１', '2', '3', '4', '5', '6', '7', '8', '9', '１0'];

const SOURCE_LABELS = { ...FUNDING_SOURCE_LABELS, guarantor: '身元保証人負担 Guarantor' };
const KNOWN_DATE_LABEL = '携行時期月日に不明な点は無い No unclear points regarding the date and time of carrying';

const TRANSFER_TITLE = '滞在費支弁方法\u3000(2)送金・携行等の別';
const CARRIED_DATE_HEADER = `${TRANSFER_TITLE}\u3000外国からの携行(携行時期)`;
const PAYER_TITLE = '滞在費支弁方法\u3000(3)経費支弁者\u3000';

/** Ends every header of a block but its first with the block's two-digit number. */
function numberColumns(columns, columnsPerBlock) {
  return columns.map((column, index) => {
    const blockNumber = String(Math.floor(index / columnsPerBlock) + 1).padStart(2, '0');
    return index % columnsPerBlock === 0 ? column : { ...column, header: column.header + blockNumber };
  });
}

function readAmount(choiceKey, index, keySuffix) {
  return (answers) => {
    const choice = answers.getValue(choiceKey)?.split(',')[index];
    return choice && answers.getValue(choice + keySuffix);
  };
}

/** The paper form ties no transfer to a source, so each list fills the blocks in its own order. */
function listSourceColumns(blockNumber, index) {
  const restrictToCarriedCash = (getValue) => (answers) =>
    answers.getValue('transferMethods')?.split(',')[index] === 'carried' ? getValue(answers) : undefined;
  return [
    {
      header: `滞在費支弁方法${blockNumber} 滞在費支弁方法\u3000(1)支弁方法`,
      getValue: readChoice('fundingSources', SOURCE_LABELS, index),
    },
    { header: '滞在費支弁方法\u3000(1)支弁方法\u3000その他' },
    { header: '滞在費支弁方法\u3000(1)月平均支弁額', getValue: readAmount('fundingSources', index, 'MonthlyAmount') },
    { header: TRANSFER_TITLE, getValue: readChoice('transferMethods', TRANSFER_LABELS, index) },
    { header: `${TRANSFER_TITLE}\u3000金額`, getValue: readAmount('transferMethods', index, 'TransferAmount') },
    {
      header: `${TRANSFER_TITLE}\u3000外国からの携行(携行者)`,
      getValue: restrictToCarriedCash(readFullWidthText('cashCarrierName')),
    },
    { header: `${CARRIED_DATE_HEADER}不詳`, getValue: restrictToCarriedCash(() => KNOWN_DATE_LABEL) },
    { header: CARRIED_DATE_HEADER, getValue: restrictToCarriedCash(readDate('cashCarriedDate')) },
    { header: CARRIED_DATE_HEADER },
    { header: CARRIED_DATE_HEADER },
    { header: `${TRANSFER_TITLE}\u3000その他` },
  ];
}

const SOURCE_COLUMNS = SOURCE_BLOCK_NUMBERS.flatMap(listSourceColumns);

const PAYER_COLUMNS = repeatColumns({
  groupKey: 'payers',
  title: '経費支弁者',
  rowCount: BLOCK_COUNT,
  columns: [
    { header: `${PAYER_TITLE}１氏名`, getValue: readFullWidthText('payerName') },
    { header: `${PAYER_TITLE}２住所(国・地域)` },
    { header: `${PAYER_TITLE}２住所`, getValue: readFullWidthText('payerAddress') },
    { header: `${PAYER_TITLE}２電話番号`, getValue: readPhoneDigits('payerPhone') },
    { header: `${PAYER_TITLE}３職業(勤務先の名称)`, getValue: readText('payerOccupation') },
    { header: `${PAYER_TITLE}３電話番号(勤務場所)`, getValue: readPhoneDigits('payerWorkPhone') },
    { header: `${PAYER_TITLE}４年収`, getValue: readValue('payerIncome') },
  ],
});

export const LIVING_COST_COLUMNS = [SOURCE_COLUMNS, PAYER_COLUMNS].flatMap((columns) =>
  numberColumns(columns, columns.length / BLOCK_COUNT),
);
