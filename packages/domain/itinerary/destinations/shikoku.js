// type, Japanese name, Roman name, Chinese name, city, latitude, longitude, attributes (see parseDestinations.js)
export const SHIKOKU_TABLES = {
  徳島県: `
    viewpoint, 渦の道, Naruto Uzu-no-michi, 鸣门涡之道, 鳴門市, 34.236, 134.642
    museum, 阿波おどり会館, Awa Odori, 阿波舞会馆, 徳島市, 34.070, 134.545
    artMuseum, 大塚国際美術館, Ōtsuka, 大冢国际美术馆, 鳴門市, 34.232, 134.638
    bridge, 祖谷のかずら橋, Iya Kazura, 祖谷蔓桥, 三好市, 33.875, 133.835
    gorge, 大歩危, Ōboke, 大步危, 三好市, 33.885, 133.760
    temple, 霊山寺, Ryōzen-ji, 灵山寺, 鳴門市, 34.160, 134.503
    oldTown, 脇町うだつの町並み, Wakimachi, 胁町老街, 美馬市, 34.068, 134.146
    temple, 薬王寺, Yakuō-ji, 药王寺, 美波町, 33.732, 134.528
    zoo, とくしま動物園, Tokushima, 德岛动物园, 徳島市, 34.010, 134.523
  `,
  香川県: `
    garden, 栗林公園, Ritsurin, 栗林公园, 高松市, 34.330, 134.044
    shrine, 金刀比羅宮, Kotohira, 金刀比罗宫, 琴平町, 34.184, 133.810
    aquarium, 四国水族館, Shikoku, 四国水族馆, 宇多津町, 34.313, 133.808
    beach, 父母ヶ浜, Chichibugahama, 父母滨, 三豊市, 34.189, 133.648
    castle, 丸亀城, Marugame, 丸龟城, 丸亀市, 34.286, 133.800
    temple, 屋島寺, Yashima-ji, 屋岛寺, 高松市, 34.358, 134.101
    temple, 善通寺, Zentsū-ji, 善通寺, 善通寺市, 34.225, 133.774
    castle, 高松城, Takamatsu, 高松城, 高松市, 34.350, 134.051
    park, 小豆島オリーブ公園, Shōdoshima Olive, 小豆岛橄榄公园, 小豆島町, 34.472, 134.274, island=shodoshima
    gorge, 寒霞渓, Kankakei, 寒霞溪, 小豆島町, 34.516, 134.301, island=shodoshima
    artMuseum, 地中美術館, Chichū, 地中美术馆, 直島町, 34.448, 133.985, island=naoshima
  `,
  愛媛県: `
    hotSpring, 道後温泉, Dōgo, 道后温泉, 松山市, 33.852, 132.786
    castle, 松山城, Matsuyama, 松山城, 松山市, 33.846, 132.766
    zoo, とべ動物園, Tobe, 砥部动物园, 砥部町, 33.762, 132.794
    castle, 今治城, Imabari, 今治城, 今治市, 34.063, 133.007
    oldTown, 内子の町並み, Uchiko, 内子老街, 内子町, 33.557, 132.654
    castle, 宇和島城, Uwajima, 宇和岛城, 宇和島市, 33.219, 132.565
    castle, 大洲城, Ōzu, 大洲城, 大洲市, 33.510, 132.541
    shrine, 大山祇神社, Ōyamazumi, 大山祇神社, 今治市, 34.248, 133.006
    themePark, マイントピア別子, Minetopia Besshi, 别子铜山乐园, 新居浜市, 33.902, 133.310
  `,
  高知県: `
    castle, 高知城, Kōchi, 高知城, 高知市, 33.561, 133.531
    beach, 桂浜, Katsurahama, 桂滨, 高知市, 33.497, 133.575
    market, ひろめ市場, Hirome, 弘人市场, 高知市, 33.560, 133.536
    garden, 牧野植物園, Makino, 牧野植物园, 高知市, 33.547, 133.579
    bridge, 佐田沈下橋, Shimanto Sada, 四万十川佐田沉下桥, 四万十市, 33.015, 132.885
    cape, 足摺岬, Ashizuri, 足摺岬, 土佐清水市, 32.724, 133.020
    cave, 龍河洞, Ryūgadō, 龙河洞, 香美市, 33.603, 133.745
    cape, 室戸岬, Muroto, 室户岬, 室戸市, 33.245, 134.177
    aquarium, 足摺海洋館, Satoumi, 足摺海洋馆, 土佐清水市, 32.790, 132.862
    market, 久礼大正町市場, Kure Taishōmachi, 久礼大正町市场, 中土佐町, 33.329, 133.230
    temple, 岩本寺, Iwamoto-ji, 岩本寺, 四万十町, 33.208, 133.135
    garden, 北川村モネの庭, Kitagawa Monet, 北川村莫奈庭园, 北川村, 33.440, 134.037, months=3-11
    highland, 四国カルスト, Shikoku Karst, 四国喀斯特, 津野町, 33.477, 133.002, months=4-11
  `,
};
