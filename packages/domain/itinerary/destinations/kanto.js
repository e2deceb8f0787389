// type, Japanese name, Roman name, Chinese name, city, latitude, longitude, attributes (see parseDestinations.js)
export const KANTO_TABLES = {
  茨城県: `
    flowerPark, 国営ひたち海浜公園, Hitachi, 国营常陆海滨公园, ひたちなか市, 36.403, 140.594
    garden, 偕楽園, Kairakuen, 偕乐园, 水戸市, 36.374, 140.453
    buddha, 牛久大仏, Ushiku, 牛久大佛, 牛久市, 35.983, 140.220
    aquarium, アクアワールド・大洗, Ōarai, 大洗水族馆, 大洗町, 36.333, 140.594
    mountain, 筑波山, Tsukuba, 筑波山, つくば市, 36.225, 140.107
    falls, 袋田の滝, Fukuroda, 袋田瀑布, 大子町, 36.764, 140.407
    shrine, 鹿島神宮, Kashima, 鹿岛神宫, 鹿嶋市, 35.969, 140.631
    shrine, 笠間稲荷神社, Kasama Inari, 笠间稻荷神社, 笠間市, 36.386, 140.254
    zoo, かみね動物園, Kamine, 神峰动物园, 日立市, 36.609, 140.658
  `,
  栃木県: `
    shrine, 日光東照宮, Nikkō Tōshōgū, 日光东照宫, 日光市, 36.758, 139.599
    falls, 華厳滝, Kegon, 华严瀑布, 日光市, 36.738, 139.503
    flowerPark, あしかがフラワーパーク, Ashikaga, 足利花卉公园, 足利市, 36.314, 139.520
    hotSpring, 鬼怒川温泉, Kinugawa, 鬼怒川温泉, 日光市, 36.828, 139.717
    zoo, 那須どうぶつ王国, Nasu, 那须动物王国, 那須町, 37.132, 140.040, months=3-11
    themePark, 日光江戸村, Edo Wonderland, 日光江户村, 日光市, 36.791, 139.697
    museum, 大谷資料館, Ōya, 大谷资料馆, 宇都宮市, 36.600, 139.825
    oldTown, 栃木蔵の街, Tochigi, 栃木藏之街, 栃木市, 36.381, 139.733
    village, 益子焼の里, Mashiko, 益子烧之乡, 益子町, 36.465, 140.105
  `,
  群馬県: `
    hotSpring, 草津温泉, Kusatsu, 草津温泉, 草津町, 36.623, 138.597
    hotSpring, 伊香保温泉, Ikaho, 伊香保温泉, 渋川市, 36.498, 138.916
    ruins, 富岡製糸場, Tomioka, 富冈制丝厂, 富岡市, 36.255, 138.888
    lake, 榛名湖, Haruna, 榛名湖, 高崎市, 36.475, 138.866
    temple, 少林山達磨寺, Shōrinzan Daruma-ji, 少林山达摩寺, 高崎市, 36.330, 138.957
    falls, 吹割の滝, Fukiware, 吹割瀑布, 沼田市, 36.702, 139.207, months=4-11
    mountain, 赤城山, Akagi, 赤城山, 前橋市, 36.552, 139.185, months=4-11
    zoo, 桐生が岡動物園, Kiryūgaoka, 桐生冈动物园, 桐生市, 36.421, 139.340
    park, つつじが岡公園, Tsutsujigaoka, 杜鹃冈公园, 館林市, 36.243, 139.555
    park, 華蔵寺公園, Kezōji, 华藏寺公园, 伊勢崎市, 36.342, 139.198
  `,
  埼玉県: `
    oldTown, 川越の蔵造りの町並み, Kawagoe, 川越老街, 川越市, 35.923, 139.483
    railwayMuseum, 鉄道博物館, Ōmiya, 铁道博物馆, さいたま市, 35.921, 139.618
    gorge, 長瀞岩畳, Nagatoro, 长瀞岩叠, 長瀞町, 36.095, 139.115
    shrine, 氷川神社, Hikawa, 冰川神社, さいたま市, 35.917, 139.630
    zoo, 東武動物公園, Tōbu, 东武动物公园, 宮代町, 36.018, 139.717
    park, 国営武蔵丘陵森林公園, Musashi Kyūryō, 武藏丘陵森林公园, 滑川町, 36.085, 139.368
    themePark, ムーミンバレーパーク, Moominvalley Park, 姆明谷公园, 飯能市, 35.872, 139.329
    shrine, 秩父神社, Chichibu, 秩父神社, 秩父市, 35.998, 139.084
    castle, 忍城, Oshi, 忍城, 行田市, 36.138, 139.453
  `,
  千葉県: `
    themePark, 東京ディズニーランド, Tokyo Disneyland, 东京迪士尼乐园, 浦安市, 35.633, 139.881
    temple, 成田山新勝寺, Naritasan, 成田山新胜寺, 成田市, 35.786, 140.318
    landmark, 鴨川シーワールド, Kamogawa Sea World, 鸭川海洋世界, 鴨川市, 35.116, 140.120
    farm, マザー牧場, Mother, 母亲牧场, 富津市, 35.246, 139.937
    park, ふなばしアンデルセン公園, Funabashi Andersen, 船桥安徒生公园, 船橋市, 35.761, 140.060
    oldTown, 佐原の町並み, Sawara, 佐原老街, 香取市, 35.889, 140.499
    mountain, 鋸山, Nokogiri, 锯山, 鋸南町, 35.160, 139.838
    cape, 犬吠埼, Inubō, 犬吠埼, 銚子市, 35.708, 140.869
    zoo, 千葉市動物公園, Chiba, 千叶市动物公园, 千葉市, 35.645, 140.127
    beach, 九十九里浜, Kujūkuri, 九十九里滨, 九十九里町, 35.530, 140.455
  `,
  東京都: `
    temple, 浅草寺, Sensō-ji, 浅草寺, 台東区, 35.715, 139.797
    landmark, 東京スカイツリー, Tokyo Skytree, 东京晴空塔, 墨田区, 35.710, 139.811
    shrine, 明治神宮, Meiji, 明治神宫, 渋谷区, 35.676, 139.699
    zoo, 上野動物園, Ueno, 上野动物园, 台東区, 35.716, 139.771
    palace, 皇居, Tokyo, 皇居, 千代田区, 35.683, 139.754
    garden, 新宿御苑, Shinjuku Gyoen, 新宿御苑, 新宿区, 35.685, 139.710
    tower, 東京タワー, Tokyo, 东京塔, 港区, 35.659, 139.745
    park, お台場海浜公園, Odaiba, 台场海滨公园, 港区, 35.630, 139.776
    market, 築地場外市場, Tsukiji, 筑地场外市场, 中央区, 35.665, 139.770
    mountain, 高尾山, Takao, 高尾山, 八王子市, 35.625, 139.244
    district, 銀座, Ginza, 银座, 中央区, 35.671, 139.765
    garden, 浜離宮恩賜庭園, Hama-rikyū, 滨离宫恩赐庭园, 中央区, 35.660, 139.763
    park, 井の頭恩賜公園, Inokashira, 井之头恩赐公园, 武蔵野市, 35.700, 139.574
    park, 国営昭和記念公園, Shōwa Kinen, 昭和纪念公园, 立川市, 35.712, 139.394
    park, 葛西臨海公園, Kasai Rinkai, 葛西临海公园, 江戸川区, 35.642, 139.860
    garden, 六義園, Rikugien, 六义园, 文京区, 35.733, 139.746
    temple, 柴又帝釈天, Shibamata Taishakuten, 柴又帝释天, 葛飾区, 35.758, 139.878
    temple, 深大寺, Jindai-ji, 深大寺, 調布市, 35.668, 139.550
    zoo, 多摩動物公園, Tama, 多摩动物公园, 日野市, 35.650, 139.402
    mountain, 三原山, Mihara, 三原山, 大島町, 34.738, 139.380, island=izuOshima
    park, 大島公園, Ōshima, 大岛公园, 大島町, 34.759, 139.434, island=izuOshima
    beach, 羽伏浦海岸, Habushiura, 羽伏浦海岸, 新島村, 34.377, 139.276, island=niijima
    garden, 八丈植物公園, Hachijō, 八丈植物公园, 八丈町, 33.110, 139.785, island=hachijo
    coast, 南原千畳敷, Nanbara Senjōjiki, 南原千叠敷, 八丈町, 33.106, 139.754, island=hachijo
    lake, 大路池, Tairo-ike, 大路池, 三宅村, 34.053, 139.527, island=miyake
    beach, 大村海岸, Ōmura, 大村海岸, 小笠原村, 27.094, 142.193, island=ogasawara
    beach, 小港海岸, Kominato, 小港海岸, 小笠原村, 27.060, 142.195, island=ogasawara
  `,
  神奈川県: `
    buddha, 鎌倉大仏, Kamakura, 镰仓大佛, 鎌倉市, 35.317, 139.536
    district, 横浜みなとみらい21, Minato Mirai, 横滨港未来21, 横浜市, 35.457, 139.633
    hotSpring, 箱根湯本温泉, Hakone-Yumoto, 箱根汤本温泉, 箱根町, 35.232, 139.101
    chinatown, 横浜中華街, Yokohama, 横滨中华街, 横浜市, 35.443, 139.646
    island, 江の島, Enoshima, 江之岛, 藤沢市, 35.300, 139.481
    lake, 芦ノ湖, Ashi, 芦之湖, 箱根町, 35.208, 139.005
    shrine, 鶴岡八幡宮, Tsurugaoka Hachimangū, 鹤冈八幡宫, 鎌倉市, 35.326, 139.556
    castle, 小田原城, Odawara, 小田原城, 小田原市, 35.251, 139.154
    aquarium, 八景島シーパラダイス, Hakkeijima, 八景岛海岛乐园, 横浜市, 35.337, 139.646
    garden, 三溪園, Sankeien, 三溪园, 横浜市, 35.417, 139.660
    temple, 川崎大師, Kawasaki Daishi, 川崎大师, 川崎市, 35.535, 139.729
    park, 城ヶ島公園, Jōgashima, 城岛公园, 三浦市, 35.132, 139.624
  `,
};
