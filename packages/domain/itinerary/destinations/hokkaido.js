// type, Japanese name, Roman name, Chinese name, city, latitude, longitude, attributes (see parseDestinations.js)
export const HOKKAIDO_TABLES = {
  北海道: `
    park, 大通公園, Ōdōri, 大通公园, 札幌市, 43.060, 141.347
    canal, 小樽運河, Otaru, 小樽运河, 小樽市, 43.200, 141.002
    zoo, 旭山動物園, Asahiyama, 旭山动物园, 旭川市, 43.768, 142.480
    mountain, 函館山, Hakodate, 函馆山, 函館市, 41.759, 140.704
    park, 五稜郭, Goryōkaku, 五棱郭, 函館市, 41.797, 140.757
    hotSpring, 登別温泉, Noboribetsu, 登别温泉, 登別市, 42.494, 141.144
    hotSpring, 洞爺湖温泉, Tōyako, 洞爷湖温泉, 洞爺湖町, 42.565, 140.820
    shrine, 北海道神宮, Hokkaidō, 北海道神宫, 札幌市, 43.054, 141.308
    themePark, 白い恋人パーク, Shiroi Koibito Park, 白色恋人公园, 札幌市, 43.089, 141.272
    farm, ファーム富田, Tomita, 富田农场, 中富良野町, 43.418, 142.427, months=5-9
    lake, 阿寒湖, Akan, 阿寒湖, 釧路市, 43.452, 144.099
    cape, 宗谷岬, Sōya, 宗谷岬, 稚内市, 45.523, 141.937, months=4-11
    hotSpring, 定山渓温泉, Jōzankei, 定山溪温泉, 札幌市, 42.966, 141.165
    zoo, 円山動物園, Maruyama, 圆山动物园, 札幌市, 43.051, 141.307
    park, モエレ沼公園, Moerenuma, 莫埃来沼公园, 札幌市, 43.122, 141.430
    flowerPark, 四季彩の丘, Shikisai-no-oka, 四季彩之丘, 美瑛町, 43.529, 142.465, months=5-10
    gorge, 層雲峡, Sōunkyō, 层云峡, 上川町, 43.725, 142.949
    lake, 支笏湖, Shikotsu, 支笏湖, 千歳市, 42.772, 141.403
    museum, ウポポイ, Upopoy, 民族共生象征空间, 白老町, 42.560, 141.367
    lake, 摩周湖, Mashū, 摩周湖, 弟子屈町, 43.583, 144.517
    market, 和商市場, Kushiro Washō, 和商市场, 釧路市, 42.989, 144.381
    viewpoint, 釧路市湿原展望台, Kushiro Shitsugen, 钏路湿原展望台, 釧路市, 43.075, 144.298
    lake, 知床五湖, Shiretoko Goko, 知床五湖, 斜里町, 44.125, 145.082, months=5-10
    museum, 博物館網走監獄, Abashiri Kangoku, 网走监狱博物馆, 網走市, 43.996, 144.230
    park, 大沼公園, Ōnuma, 大沼公园, 七飯町, 41.984, 140.672
    market, 函館朝市, Hakodate, 函馆早市, 函館市, 41.772, 140.725
    aquarium, ノシャップ寒流水族館, Noshappu, 野寒布寒流水族馆, 稚内市, 45.449, 141.645, months=5-11
    park, 稚内公園, Wakkanai, 稚内公园, 稚内市, 45.420, 141.668, months=5-10
    market, 稚内副港市場, Wakkanai Fukukō, 稚内副港市场, 稚内市, 45.409, 141.677
    hotSpring, 豊富温泉, Toyotomi, 丰富温泉, 豊富町, 45.074, 141.840
    wetland, サロベツ湿原, Sarobetsu, 佐吕别湿原, 豊富町, 45.108, 141.704, months=5-10
    lake, クッチャロ湖, Kutcharo (Hamatonbetsu), 屈茶路湖, 浜頓別町, 45.128, 142.342, months=4-11
    cape, 黄金岬, Ōgon, 黄金岬, 留萌市, 43.946, 141.631, months=4-10
    flowerPark, はぼろバラ園, Haboro, 羽幌玫瑰园, 羽幌町, 44.367, 141.706, months=6-9
    park, サンピラーパーク, Nayoro Sun Pillar, 名寄太阳柱公园, 名寄市, 44.377, 142.482
    farm, 羊と雲の丘, Hitsuji-to-kumo-no-oka, 羊与云之丘, 士別市, 44.175, 142.345, months=4-11
    tower, オホーツクタワー, Okhotsk, 鄂霍次克塔, 紋別市, 44.337, 143.382
    flowerPark, かみゆうべつチューリップ公園, Kamiyūbetsu, 上涌别郁金香公园, 湧別町, 44.155, 143.578, months=5-5
    aquarium, 北の大地の水族館, Kita-no-daichi, 北之大地水族馆, 北見市, 43.755, 143.501
    viewpoint, 美幌峠, Bihoro, 美幌岭, 美幌町, 43.648, 144.248, months=5-10
    viewpoint, 開陽台, Kaiyōdai, 开阳台, 中標津町, 43.614, 144.871, months=5-10
    cape, 納沙布岬, Nosappu, 纳沙布岬, 根室市, 43.385, 145.817, months=4-11
    lake, 風蓮湖, Fūren, 风莲湖, 根室市, 43.262, 145.438
    hotSpring, 十勝川温泉, Tokachigawa, 十胜川温泉, 音更町, 42.934, 143.299
    zoo, おびひろ動物園, Obihiro, 带广动物园, 帯広市, 42.904, 143.187, months=5-10
    lake, 然別湖, Shikaribetsu, 然别湖, 鹿追町, 43.276, 143.117
    cape, 襟裳岬, Erimo, 襟裳岬, えりも町, 41.926, 143.244, months=4-11
    farm, うらかわ優駿ビレッジ, Urakawa Yūshun, 浦河优骏村, 浦河町, 42.212, 142.905
    park, サラブレッド銀座公園, Niikappu Thoroughbred Ginza, 纯血马银座公园, 新冠町, 42.372, 142.311, months=4-11
    lake, ウトナイ湖, Utonai, 乌托内湖, 苫小牧市, 42.699, 141.711
    cape, 地球岬, Chikyū, 地球岬, 室蘭市, 42.302, 141.002, months=4-11
    cape, 神威岬, Kamui, 神威岬, 積丹町, 43.333, 140.347, months=5-10
    farm, ニセコ高橋牧場, Niseko Takahashi, 二世谷高桥牧场, ニセコ町, 42.837, 140.681
    castle, 松前城, Matsumae, 松前城, 松前町, 41.430, 140.108, months=4-11
    oldTown, 江差いにしえ街道, Esashi, 江差古街道, 江差町, 41.868, 140.125
    flowerPark, 北竜町ひまわりの里, Hokuryū, 北龙町向日葵之乡, 北竜町, 43.740, 141.870, months=7-8
    park, 北海道子どもの国, Hokkaidō Kodomo-no-kuni, 北海道儿童王国, 砂川市, 43.520, 141.935, months=5-10
    lake, 姫沼, Himenuma, 姬沼, 利尻富士町, 45.227, 141.246, months=5-10, island=rishiri
    park, 沓形岬公園, Kutsugata-misaki, 沓形岬公园, 利尻町, 45.186, 141.131, months=4-11, island=rishiri
    cape, スコトン岬, Sukoton, 须古顿岬, 礼文町, 45.463, 140.968, months=4-10, island=rebun
    coast, 鍋釣岩, Nabetsuru-iwa, 锅钓岩, 奥尻町, 42.163, 139.521, island=okushiri
  `,
};
