/** @typedef {[pattern: RegExp, replacement: string]} TermRule */

/**
 * Builds the rule for a term that comes before a name and follows it in Japanese.
 *
 * @param {string} termPattern
 * @param {string} japaneseTerm
 * @returns {TermRule}
 */
function createPrefixRule(termPattern, japaneseTerm) {
  return [new RegExp(`^(?:${termPattern})(?:\\. ?| |$)(.*)$`, 'i'), `$1${japaneseTerm}`];
}

/** @type {typeof createPrefixRule} For a term that follows a name. */
function createSuffixRule(termPattern, japaneseTerm) {
  return [new RegExp(`^(?:(.+?) )??(?:${termPattern})$`, 'i'), `$1${japaneseTerm}`];
}

// Without accents, a one-word term may be the start of a name such as Quan Hoa, unless a whole name or a number follows.
const BEFORE_WHOLE_NAME = '(?= (?:\\d|\\S+ ))';

/** @type {TermRule[]} */
const VIETNAMESE_RULES = [
  [/^(?:nước )?(?:việt nam|viet ?nam)$/i, 'ベトナム'],
  [/^(?:(?:thành phố|thanh pho|tp)\.? ?)?(?:hà nội|ha ?noi)$/i, 'ハノイ市'],
  [/^(?:(?:thành phố|thanh pho|tp)\.? ?)?(?:hồ chí minh|ho chi minh|hcm)$/i, 'ホーチミン市'],
  [/^(?:(?:thành phố|thanh pho|tp)\.? ?)?(?:đà nẵng|da ?nang)$/i, 'ダナン市'],
  [/^(?:(?:thành phố|thanh pho|tp)\.? ?)?(?:hải phòng|hai ?phong)$/i, 'ハイフォン市'],
  [/^(?:(?:thành phố|thanh pho|tp)\.? ?)?(?:cần thơ|can tho)$/i, 'カントー市'],
  [/^(?:đại sứ quán|dai su quan|đsq) .*nam t[ạa]i (?:nh[ậa]t|tokyo).*$/i, '在日ベトナム大使館'],
  [/^(?:t[ổo]ng )?(?:lãnh sự quán|lanh su quan) .*nam t[ạa]i osaka$/i, '在大阪ベトナム総領事館'],
  [/^(?:t[ổo]ng )?(?:lãnh sự quán|lanh su quan) .*nam t[ạa]i fukuoka$/i, '在福岡ベトナム総領事館'],
  createPrefixRule('(?:ủy|uỷ) ban nhân dân|uy ban nhan dan|ubnd', '人民委員会'),
  createPrefixRule('(?:tòa|toà) án nhân dân|toa an nhan dan', '人民裁判所'),
  createPrefixRule('sở tư pháp|so tu phap', '司法局'),
  createPrefixRule('phòng tư pháp|phong tu phap', '司法課'),
  createPrefixRule('công an|cong an', '公安'),
  createPrefixRule('bệnh viện đa khoa|benh vien da khoa', '総合病院'),
  createPrefixRule('bệnh viện phụ sản|benh vien phu san', '産婦人科病院'),
  createPrefixRule('bệnh viện|benh vien', '病院'),
  createPrefixRule('trạm y tế|tram y te', '診療所'),
  createPrefixRule(`tỉnh|tinh${BEFORE_WHOLE_NAME}`, '省'),
  createPrefixRule('thành phố|thanh pho|tp', '市'),
  createPrefixRule('thị xã|thi xa|tx|thị trấn|thi tran|tt', '町'),
  createPrefixRule(`quận|q|quan${BEFORE_WHOLE_NAME}`, '区'),
  createPrefixRule(`huyện|h|huyen${BEFORE_WHOLE_NAME}`, '郡'),
  createPrefixRule(`phường|p|phuong${BEFORE_WHOLE_NAME}`, '坊'),
  createPrefixRule(`xã|xa${BEFORE_WHOLE_NAME}`, '村'),
  createPrefixRule('thôn|thon|xóm|xom|ấp|ap', '集落'),
];

// A division starts a new segment even without a comma. After a number, xã is part of a street such as 25 Xã Đàn.
const VIETNAMESE_SEPARATOR =
  / ?, ?| - | (?=(?:tỉnh|thành phố|thị xã|thị trấn|quận|huyện|phường) |tp[. ])|(?<!thị|\d|phố|đường|hòa|hoà) (?=xã )|(?<=^ubnd|nhan dan) (?=(?:tinh|thanh pho|thi|quan|huyen|phuong|xa) |(?:tx|tt|[qhp])\.)/i;

/** @type {TermRule[]} The terms of both Nepal and the Philippines, whose certificates are issued in English. */
const ENGLISH_RULES = [
  [/^(?:government of )?nepal$/i, 'ネパール'],
  [/^(?:republic of the )?philippines$/i, 'フィリピン'],
  [/^(?:philippine statistics authority|psa)$/i, 'フィリピン統計局'],
  [/^office of (?:the )?(?:(?:local|city|municipal|civil) )+registrar$/i, '身分登録事務所'],
  [
    /^(?:office of (?:the )?ward(?: no)?[ .-]*(\d+)|ward(?: no)?[ .-]*(\d+) office|(\d+) no\.? ward office)$/i,
    '第$1$2$3区役所',
  ],
  [/^(?:(.+) )?ward(?: no)?[ .-]*(\d+)$/i, '$1第$2区'],
  createSuffixRule('ward office', '区役所'),
  createSuffixRule('district administration office', '郡行政事務所'),
  createSuffixRule('hospital', '病院'),
  createSuffixRule('province|pradesh', '州'),
  createSuffixRule('district', '郡'),
  createSuffixRule('rural municipality|gaunpalika', '村'),
  createSuffixRule('(?:(?:sub[- ]?)?metropolitan )?city|municipality|(?:upa-?)?(?:maha)?nagarpalika', '市'),
  createPrefixRule('province of', '州'),
  createPrefixRule('city of', '市'),
  createPrefixRule('municipality of', '町'),
  createPrefixRule('barangay|brgy', 'バランガイ'),
];

const ENGLISH_SEPARATOR = / ?, ?|(?<=city|municipality|palika) (?=ward)/i;

const JAPANESE_BY_CHINESE_TERM = {
  中华人民共和国: '中華人民共和国',
  婚姻登记处: '婚姻登記処',
  公证处: '公証処',
  民政厅: '民政庁',
  总领事馆: '総領事館',
  大使馆: '大使館',
  妇幼保健院: '婦幼保健院',
  医院: '病院',
  县: '県',
  镇: '鎮',
  乡: '郷',
};
const CHINESE_TERM = new RegExp(Object.keys(JAPANESE_BY_CHINESE_TERM).join('|'), 'g');

/** @type {TermRule[]} */
const TITLE_RULES = [
  [/phó chủ tịch|pho chu tich/i, '副委員長'],
  [/chủ tịch|chu tich/i, '委員長'],
  [/婚姻登记员/, '婚姻登記員'],
  [/公证员/, '公証員'],
  [/ward chair(person|man)?/i, '区長'],
  [/((local|city|municipal|civil) )+registrar(?! general)/i, '登録官'],
];

const JAPANESE_ENDING = /[ァ-ー一-鿿]$/;

/** The first match wins, so a term is listed before any shorter one that it contains. */
function applyFirstRule(text, rules) {
  const rule = rules.find(([pattern]) => pattern.test(text));
  return rule ? text.replace(...rule) : text;
}

function translateSegments(segments, rules) {
  return segments.filter(Boolean).map((segment) => applyFirstRule(segment, rules));
}

/** Vietnamese goes from the office to the province, and Japanese the other way. */
function translateVietnamese(text) {
  const segments = translateSegments(text.split(VIETNAMESE_SEPARATOR), VIETNAMESE_RULES);
  if (!segments.some((segment) => JAPANESE_ENDING.test(segment))) return text;
  return segments.reduceRight(
    (joinedText, segment) => joinedText + (JAPANESE_ENDING.test(joinedText) ? '' : '、') + segment,
  );
}

function translateEnglish(text) {
  return translateSegments(text.split(ENGLISH_SEPARATOR), ENGLISH_RULES).join('、');
}

/**
 * Puts the standard words for offices and administrative divisions into Japanese. Proper names stay as typed.
 *
 * @param {string} text The name of an office or a place, normalised.
 * @param {string} countryCode The country that issued the certificate.
 * @returns {string} `text` itself for a country that has no certificate layout.
 */
export function translateTerms(text, countryCode) {
  if (countryCode === 'CHN') return text.replace(CHINESE_TERM, (term) => JAPANESE_BY_CHINESE_TERM[term]);
  if (JAPANESE_ENDING.test(text)) return text;
  if (countryCode === 'VNM') return translateVietnamese(text);
  return countryCode === 'NPL' || countryCode === 'PHL' ? translateEnglish(text) : text;
}

/**
 * Puts the standard title of a certificate's signer into Japanese. The name stays as typed.
 *
 * @param {string} text The signer's title and name, normalised.
 * @returns {string}
 */
export function translateTitle(text) {
  return applyFirstRule(text, TITLE_RULES);
}
