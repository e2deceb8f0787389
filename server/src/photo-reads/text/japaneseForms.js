// Pairs of a Chinese form and the Japanese form of a kanji that is common in place names.
const FORM_PAIRS = (
  '东東 长長 岛島 桥橋 见見 场場 门門 贺賀 间間 马馬 鸟鳥 叶葉 绿緑 关関 關関 饭飯 汤湯 爱愛 胜勝 馆館 锦錦 阳陽 开開 轮輪 ' +
  '鸭鴨 细細 云雲 头頭 贝貝 鹤鶴 鹰鷹 兴興 龙龍 风風 飞飛 莲蓮 鱼魚 银銀 远遠 栋棟 库庫 铃鈴 纪紀 极極 车車 达達 热熱 ' +
  '宫宮 冈岡 户戸 戶戸 濑瀬 瀨瀬 县県 縣県 乡郷 鄉郷 荣栄 榮栄 广広 廣広 樱桜 櫻桜 别別 须須 泽沢 稻稲 边辺 龟亀 驹駒 ' +
  '冲沖 涩渋 惠恵 满満 团団 鸣鳴 观観 卷巻 增増 绳縄 姬姫 吴呉 莊荘 黑黒 德徳 滨浜 丰豊 园園 荆荊 妇婦'
).split(' ');
const JAPANESE_FORMS = new Map(FORM_PAIRS.map((pair) => [...pair]));

/**
 * Replaces the Chinese forms in which PaddleOCR returns many kanji.
 *
 * @param {string} text
 * @returns {string}
 */
export function restoreJapaneseForms(text) {
  return text.replace(/./g, (character) => JAPANESE_FORMS.get(character) ?? character);
}
