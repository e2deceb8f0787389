/**
 * An overnight trip: one destination for each night, within easy reach of each other.
 *
 * @typedef {object} Tour
 * @property {string} id
 * @property {1 | 2 | 3} tier 1 is worth crossing the country for, and 3 draws visitors from its own region.
 * @property {string[]} destinationIds
 */

/** @type {Tour[]} */
export const TOURS = [
  { id: 'sapporo', tier: 1, destinationIds: ['大通公園', '小樽運河'] },
  { id: 'hakodate', tier: 2, destinationIds: ['函館山', '五稜郭'] },
  { id: 'asahikawa', tier: 2, destinationIds: ['旭山動物園', '層雲峡'] },
  { id: 'noboribetsu', tier: 2, destinationIds: ['登別温泉', '洞爺湖温泉'] },
  { id: 'akan', tier: 3, destinationIds: ['阿寒湖', '摩周湖'] },
  { id: 'abashiri', tier: 3, destinationIds: ['博物館網走監獄', '美幌峠'] },
  { id: 'wakkanai', tier: 3, destinationIds: ['稚内副港市場', '宗谷岬'] },
  { id: 'aomori', tier: 3, destinationIds: ['ねぶたの家ワ・ラッセ', '弘前城'] },
  { id: 'hiraizumi', tier: 3, destinationIds: ['中尊寺', '花巻温泉'] },
  { id: 'sendai', tier: 2, destinationIds: ['松島', '仙台城'] },
  { id: 'yamagata', tier: 3, destinationIds: ['銀山温泉', '立石寺'] },
  { id: 'aizu', tier: 3, destinationIds: ['鶴ヶ城', '猪苗代湖'] },
  { id: 'niigata', tier: 3, destinationIds: ['マリンピア日本海', '彌彦神社'] },
  { id: 'nikko', tier: 2, destinationIds: ['日光東照宮', '鬼怒川温泉'] },
  { id: 'kusatsu', tier: 3, destinationIds: ['草津温泉', '軽井沢'] },
  { id: 'tokyo', tier: 1, destinationIds: ['浅草寺', '明治神宮'] },
  { id: 'yokohama', tier: 3, destinationIds: ['横浜みなとみらい21', '鎌倉大仏'] },
  { id: 'hakone', tier: 2, destinationIds: ['箱根湯本温泉', '芦ノ湖'] },
  { id: 'fuji', tier: 2, destinationIds: ['河口湖', '山中湖'] },
  { id: 'nagano', tier: 3, destinationIds: ['松本城', '善光寺'] },
  { id: 'kanazawa', tier: 2, destinationIds: ['兼六園', 'ひがし茶屋街'] },
  { id: 'takayama', tier: 2, destinationIds: ['飛騨高山の古い町並', '白川郷'] },
  { id: 'nagoya', tier: 3, destinationIds: ['名古屋城', '名古屋港水族館'] },
  { id: 'ise', tier: 3, destinationIds: ['伊勢神宮', '鳥羽水族館'] },
  { id: 'kyoto', tier: 1, destinationIds: ['清水寺', '金閣寺'] },
  { id: 'osaka', tier: 2, destinationIds: ['道頓堀', '大阪城'] },
  { id: 'shirahama', tier: 3, destinationIds: ['白浜温泉', 'アドベンチャーワールド'] },
  { id: 'kurashiki', tier: 3, destinationIds: ['倉敷美観地区', '後楽園'] },
  { id: 'izumo', tier: 3, destinationIds: ['松江城', '出雲大社'] },
  { id: 'okiDogo', tier: 3, destinationIds: ['玉若酢命神社', '浄土ヶ浦海岸'] },
  { id: 'hiroshima', tier: 2, destinationIds: ['広島平和記念公園', '厳島神社'] },
  { id: 'takamatsu', tier: 3, destinationIds: ['栗林公園', '金刀比羅宮'] },
  { id: 'matsuyama', tier: 3, destinationIds: ['道後温泉', '松山城'] },
  { id: 'fukuoka', tier: 2, destinationIds: ['福岡タワー', '太宰府天満宮'] },
  { id: 'nagasaki', tier: 2, destinationIds: ['グラバー園', '長崎平和公園'] },
  { id: 'kumamoto', tier: 3, destinationIds: ['熊本城', '草千里ヶ浜'] },
  { id: 'beppu', tier: 2, destinationIds: ['別府地獄めぐり', '由布院温泉'] },
  { id: 'kagoshima', tier: 2, destinationIds: ['仙巌園', '指宿温泉'] },
  { id: 'naha', tier: 1, destinationIds: ['国際通り', '首里城'] },
  { id: 'motobu', tier: 2, destinationIds: ['沖縄美ら海水族館', '万座毛'] },
  { id: 'miyako', tier: 3, destinationIds: ['与那覇前浜', '伊良部大橋'] },
  { id: 'ishigaki', tier: 2, destinationIds: ['石垣島鍾乳洞', '川平湾'] },
  { id: 'hachijo', tier: 3, destinationIds: ['八丈植物公園', '南原千畳敷'] },
];
