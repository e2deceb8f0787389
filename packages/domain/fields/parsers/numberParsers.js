const UNIT_MULTIPLIERS = { 兆: 1e12, 億: 1e8, 千万: 1e7, 百万: 1e6, 十万: 1e5, 万: 1e4, 千: 1e3 };
const UNIT_TERM = /(\d+(?:\.\d{1,2})?)(兆|億|千万|百万|十万|万|千)/g;
// Groups of three digits, or the South Asian 2,50,000, with a comma or a full stop between groups.
const GROUPED_DIGITS = /^\d{1,3}(?:[.,]\d{2,3})*[.,]\d{3}$/;
// 1.234億 has a decimal point in Japanese, and a group separator in Vietnamese.
const AMBIGUOUS_UNIT_TERM = /\.\d{3} ?[兆億万千百十]/;
const MAX_AMOUNT = 1e15;

function removeGroupSeparators(text) {
  return text.replace(/[\d.,]+/g, (number) =>
    GROUPED_DIGITS.test(number) ? number.replace(/[.,]/g, '') : number.replace(',', '.'),
  );
}

/** Returns the whole number that `text` spells with digits and Japanese units, or NaN. */
function parseAmount(text) {
  if (AMBIGUOUS_UNIT_TERM.test(text)) return NaN;
  let total = 0;
  const remainder = removeGroupSeparators(text.replace(/ /g, '').replace(/、/g, ',')).replace(
    UNIT_TERM,
    (_, number, unit) => {
      total += Math.round(Number(number) * UNIT_MULTIPLIERS[unit]);
      return '';
    },
  );
  // 25万5 means 255,000 in spoken Chinese and Vietnamese, and 250,005 in Japanese.
  const remainderPattern = total > 0 ? /^(\d{3,})?$/ : /^\d+$/;
  return remainderPattern.test(remainder) ? total + Number(remainder) : NaN;
}

function validateAmount(amount, { maxValue = MAX_AMOUNT }) {
  if (Number.isNaN(amount)) return { errorCode: 'number_invalid' };
  return amount > maxValue ? { errorCode: 'number_too_large' } : { value: String(amount) };
}

/**
 * Parses a count, which may end in a counter word.
 *
 * @type {import('../normalizeValue.js').Parser}
 */
export function parseInteger(text, field) {
  return validateAmount(
    parseAmount(
      text.replace(
        /(名|人|回|年|日間?|時間|点|次|天|小时|người|năm|ngày|giờ|lần|जना|वर्ष|दिन|घण्टा|पटक|people|years?|days?|hours?|h)$/i,
        '',
      ),
    ),
    field,
  );
}

/**
 * Parses an amount of yen, such as 250,000, 250.000, 25万円 or 25 man.
 *
 * @type {import('../normalizeValue.js').Parser}
 */
export function parseYen(text, field) {
  const amountText = text
    .replace(/¥|円|日元|jpy|y[eê]n|येन|-$/gi, '')
    .replace(/man|vạn|मान|萬/gi, '万')
    .replace(/lakh|लाख/gi, '十万')
    .replace(/triệu/gi, '百万')
    .replace(/nghìn|ngàn|हजार/gi, '千')
    .replace(/亿/g, '億');
  return validateAmount(parseAmount(amountText), field);
}
