import { replaceDevanagariDigits } from '@sorotta/domain/text/cleanText.js';

// Each pair is a traditional or Japanese character and its simplified form. Only the lexicons' characters are listed.
const HAN_VARIANT_PAIRS = `簽签 證证 証证 請请 續续 続续 間间 時时 資资 費费 錢钱 麼么 麽么 嗎吗 裡里 裏里 兒儿 児儿 辦办 幾几 個个 長长 審审
  結结 過过 還还 沒没 這这 們们 會会 應应 該该 須须 問问 題题 準准 備备 帶带 條条 標标 規规 開开 領领 獲获 價价 漲涨 繳缴 現现 紙纸 減减 優优
  變变 変变 轉转 転转 換换 滿满 満满 滯滞 寬宽 職职 業业 單单 學学 師师 廚厨 畢毕 屬属 親亲 媽妈 爺爷 來来 認认 書书 嬰婴 寶宝 剛刚 離离 質质
  實实 実实 習习 級级 積积 辭辞 類类 別别 記记 項项 勞劳 務务 號号 碼码 編编 語语 試试 兩两 許许 彈弹 遊游 戲戏 廳厅 將将 駐驻 遲迟 稅税 養养
  醫医 險险 険险 違违 罰罚 國国 銷销 館馆 爾尔 丟丢 遺遗 見见 盜盗 補补 發发 発发 報报 訴诉 舊旧 課课 納纳 錄录 録录 戶户 戸户 謄誊 擔担 圖图
  顏颜 頭头 護护 譯译 訳译 寫写 雙双 複复 載载 導导 傳传 電电 話话 諮咨 詢询 聯联 繫系 幫帮 線线 網网 絡络 郵邮 錯错 誤误 機机 絕绝 軟软 帳帐
  賬账 員员 給给 數数 據据 隱隐 刪删 掃扫 攝摄 識识 齊齐 點点 轄辖 處处 週周 樣样 驟骤 區区 誰谁 遞递 從从 後后 經经 對对 與与 響响 謝谢 動动
  東东 馬马 葉叶 宮宫 島岛 岡冈 愛爱 賀贺 庫库 広广 廣广 鳥鸟 徳德 濱滨 繩绳 駕驾 駛驶 歸归 難难 營营 銀银 貸贷 買买 寵宠 氣气 匯汇 韓韩 徵征 徴征 収收
  內内 為为 於于 歲岁 歳岁 張张 讓让 夠够 關关 況况 覺觉 聽听 說说 約约 體体 賺赚 貴贵 嚴严 隨随 攜携 門门 熱热 腦脑 禮礼 邊边`;
const SIMPLIFIED_CHARACTERS = new Map(HAN_VARIANT_PAIRS.split(/\s+/).map((pair) => [...pair]));

const UNSPACED_SCRIPTS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー`;
const TOKEN_PATTERN = new RegExp(`[${UNSPACED_SCRIPTS}]|(?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{M}\\p{N}*])+`, 'gu');

export const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED_SCRIPTS}]`, 'u');

const ENGLISH_SUFFIX_RULES = [
  [/(?<=..)ie[sd]$/, 'y'],
  [/(?<=..[^su])s$/, ''],
  // "expired" keeps its tense: a stay that expires and one that has expired need different answers.
  [/(?<=...)((?<!expir)ed|ing)$/, ''],
  [/(?<=..)([pt])\1$/, '$1'],
  [/(?<=....|..v)e$/, ''],
];

// Writers of Nepali vary vowel length, sibilants and nasal marks, and attach postpositions to the noun.
const NEPALI_RULES = [
  [/ी/g, 'ि'],
  [/ू/g, 'ु'],
  [/ई/g, 'इ'],
  [/[शष]/g, 'स'],
  [/व/g, 'ब'],
  [/ण/g, 'न'],
  [/\u0901|\u0902|\u093c/g, ''],
  [/(?<=..)(हरु)?(को|का|मा|ले|लाइ|बाट|सग|देखि|भन्दा|पछि|अघि|बारे|बाटै|सगै|मै|कै)*$/, ''],
  [/chh|x(?=[aeiu])/g, 'ch'],
  [/sh/g, 's'],
  [/aa/g, 'a'],
  [/(?<=....)(haru|ko|lai|bata)$/, ''],
];

function applyRules(word, rules) {
  return rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), word);
}

/**
 * Splits `text` into lower-case words, and into single characters where its script has no spaces.
 *
 * @param {string} text
 * @returns {string[]}
 */
export function tokenizeText(text) {
  const normalizedText = replaceDevanagariDigits(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/[ヶヵカケ箇]月/g, 'か月')
    .replace(/\p{sc=Han}/gu, (character) => SIMPLIFIED_CHARACTERS.get(character) ?? character);
  return normalizedText.match(TOKEN_PATTERN) ?? [];
}

/**
 * @param {string} token In lower case.
 * @returns {string} `token` without Latin diacritics.
 */
export function removeAccents(token) {
  return token
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('đ', 'd')
    .normalize('NFC');
}

/**
 * Reduces the inflections and spellings of a token to one stem.
 *
 * @param {string} token
 * @param {import('../types.js').Language} language
 * @returns {string}
 */
export function stemToken(token, language) {
  const stem = applyRules(removeAccents(token), ENGLISH_SUFFIX_RULES);
  return language === 'ne' ? applyRules(stem, NEPALI_RULES) : stem;
}
