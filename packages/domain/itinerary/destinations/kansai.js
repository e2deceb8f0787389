// type, Japanese name, Roman name, Chinese name, city, latitude, longitude, attributes (see parseDestinations.js)
export const KANSAI_TABLES = {
  三重県: `
    shrine, 伊勢神宮, Ise, 伊势神宫, 伊勢市, 34.455, 136.725
    aquarium, 鳥羽水族館, Toba, 鸟羽水族馆, 鳥羽市, 34.482, 136.846
    flowerPark, なばなの里, Nabana-no-sato, 名花之里, 桑名市, 35.083, 136.703
    themePark, 鈴鹿サーキット, Suzuka Circuit, 铃鹿赛道乐园, 鈴鹿市, 34.846, 136.539
    castle, 伊賀上野城, Iga Ueno, 伊贺上野城, 伊賀市, 34.770, 136.127
    hotSpring, 湯の山温泉, Yunoyama, 汤之山温泉, 菰野町, 35.014, 136.447
    viewpoint, 横山展望台, Yokoyama, 横山展望台, 志摩市, 34.332, 136.797
    castle, 松坂城, Matsusaka, 松坂城, 松阪市, 34.576, 136.526
    falls, 赤目四十八滝, Akame, 赤目四十八瀑布, 名張市, 34.563, 136.086
    coast, 鬼ヶ城, Onigajō, 鬼城, 熊野市, 33.890, 136.116
  `,
  滋賀県: `
    castle, 彦根城, Hikone, 彦根城, 彦根市, 35.276, 136.252
    temple, 延暦寺, Enryaku-ji, 延历寺, 大津市, 35.070, 135.841
    canal, 八幡堀, Hachiman-bori, 八幡堀, 近江八幡市, 35.140, 136.090
    museum, 琵琶湖博物館, Biwako, 琵琶湖博物馆, 草津市, 35.074, 135.935
    oldTown, 黒壁スクエア, Nagahama Kurokabe, 黑壁广场, 長浜市, 35.381, 136.268
    temple, 石山寺, Ishiyama-dera, 石山寺, 大津市, 34.960, 135.906
    shrine, 白鬚神社, Shirahige, 白须神社, 高島市, 35.274, 136.011
    shrine, 多賀大社, Taga Taisha, 多贺大社, 多賀町, 35.226, 136.291
    park, 陶芸の森, Shigaraki Tōgei-no-mori, 信乐陶艺之森, 甲賀市, 34.889, 136.061
  `,
  京都府: `
    temple, 清水寺, Kiyomizu-dera, 清水寺, 京都市, 34.995, 135.785
    temple, 金閣寺, Kinkaku-ji, 金阁寺, 京都市, 35.039, 135.729
    shrine, 伏見稲荷大社, Fushimi Inari, 伏见稻荷大社, 京都市, 34.967, 135.773
    district, 嵐山, Arashiyama, 岚山, 京都市, 35.013, 135.678
    castle, 二条城, Nijō, 二条城, 京都市, 35.014, 135.748
    temple, 平等院, Byōdō-in, 平等院, 宇治市, 34.889, 135.808
    market, 錦市場, Nishiki, 锦市场, 京都市, 35.005, 135.765
    palace, 京都御所, Kyoto, 京都御所, 京都市, 35.025, 135.762
    coast, 天橋立, Amanohashidate, 天桥立, 宮津市, 35.569, 135.191
    railwayMuseum, 京都鉄道博物館, Kyoto, 京都铁道博物馆, 京都市, 34.987, 135.742
    village, 美山かやぶきの里, Miyama, 美山茅草屋之乡, 南丹市, 35.313, 135.622
    park, 舞鶴赤れんがパーク, Maizuru Akarenga, 舞鹤红砖公园, 舞鶴市, 35.475, 135.385
    castle, 福知山城, Fukuchiyama, 福知山城, 福知山市, 35.297, 135.130
  `,
  大阪府: `
    castle, 大阪城, Osaka, 大阪城, 大阪市, 34.687, 135.526
    district, 道頓堀, Dōtonbori, 道顿堀, 大阪市, 34.669, 135.501
    aquarium, 海遊館, Kaiyūkan, 海游馆, 大阪市, 34.655, 135.429
    themePark, ユニバーサル・スタジオ・ジャパン, Universal Studios Japan, 日本环球影城, 大阪市, 34.665, 135.433
    temple, 四天王寺, Shitennō-ji, 四天王寺, 大阪市, 34.654, 135.516
    park, 万博記念公園, Expo ’70, 万博纪念公园, 吹田市, 34.810, 135.531
    shrine, 住吉大社, Sumiyoshi Taisha, 住吉大社, 大阪市, 34.612, 135.493
    landmark, 梅田スカイビル, Umeda Sky Building, 梅田蓝天大厦, 大阪市, 34.705, 135.490
    market, 黒門市場, Kuromon, 黑门市场, 大阪市, 34.665, 135.507
    temple, 勝尾寺, Katsuō-ji, 胜尾寺, 箕面市, 34.866, 135.491
    tower, 通天閣, Tsūtenkaku, 通天阁, 大阪市, 34.653, 135.506
    castle, 岸和田城, Kishiwada, 岸和田城, 岸和田市, 34.459, 135.371
  `,
  兵庫県: `
    castle, 姫路城, Himeji, 姬路城, 姫路市, 34.839, 134.694
    hotSpring, 有馬温泉, Arima, 有马温泉, 神戸市, 34.797, 135.248
    tower, 神戸ポートタワー, Kobe Port, 神户港塔, 神戸市, 34.683, 135.187
    hotSpring, 城崎温泉, Kinosaki, 城崎温泉, 豊岡市, 35.626, 134.809
    bridge, 明石海峡大橋, Akashi Kaikyō, 明石海峡大桥, 神戸市, 34.626, 135.029
    zoo, 神戸どうぶつ王国, Kobe Dōbutsu Ōkoku, 神户动物王国, 神戸市, 34.655, 135.223
    mountain, 六甲山, Rokkō, 六甲山, 神戸市, 34.770, 135.255
    flowerPark, あわじ花さじき, Awaji Hanasajiki, 淡路花栈敷, 淡路市, 34.553, 134.979
    castle, 竹田城, Takeda, 竹田城, 朝来市, 35.301, 134.829, months=4-11
    castle, 篠山城, Sasayama, 篠山城, 丹波篠山市, 35.073, 135.218
    castle, 赤穂城, Akō, 赤穗城, 赤穂市, 34.746, 134.389
  `,
  奈良県: `
    temple, 東大寺, Tōdai-ji, 东大寺, 奈良市, 34.689, 135.840
    park, 奈良公園, Nara, 奈良公园, 奈良市, 34.685, 135.843
    temple, 法隆寺, Hōryū-ji, 法隆寺, 斑鳩町, 34.614, 135.734
    shrine, 春日大社, Kasuga Taisha, 春日大社, 奈良市, 34.681, 135.848
    mountain, 吉野山, Yoshino, 吉野山, 吉野町, 34.364, 135.862
    temple, 薬師寺, Yakushi-ji, 药师寺, 奈良市, 34.668, 135.784
    temple, 長谷寺, Hase-dera, 长谷寺, 桜井市, 34.536, 135.907
    shrine, 橿原神宮, Kashihara, 橿原神宫, 橿原市, 34.488, 135.786
    bridge, 谷瀬の吊り橋, Tanize, 谷濑吊桥, 十津川村, 34.101, 135.763
  `,
  和歌山県: `
    temple, 高野山金剛峯寺, Kōyasan Kongōbu-ji, 高野山金刚峰寺, 高野町, 34.214, 135.584
    zoo, アドベンチャーワールド, Adventure World, 白滨冒险世界, 白浜町, 33.667, 135.376
    falls, 那智滝, Nachi, 那智瀑布, 那智勝浦町, 33.675, 135.888
    castle, 和歌山城, Wakayama, 和歌山城, 和歌山市, 34.228, 135.172
    hotSpring, 白浜温泉, Shirahama, 白滨温泉, 白浜町, 33.681, 135.345
    shrine, 熊野本宮大社, Kumano Hongū, 熊野本宫大社, 田辺市, 33.840, 135.774
    market, 黒潮市場, Kuroshio, 黑潮市场, 和歌山市, 34.157, 135.179
    coast, 橋杭岩, Hashigui-iwa, 桥杭岩, 串本町, 33.488, 135.796
    temple, 道成寺, Dōjō-ji, 道成寺, 日高川町, 33.915, 135.175
  `,
};
