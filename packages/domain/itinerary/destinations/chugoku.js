// type, Japanese name, Roman name, Chinese name, city, latitude, longitude, attributes (see parseDestinations.js)
export const CHUGOKU_TABLES = {
  鳥取県: `
    dunes, 鳥取砂丘, Tottori, 鸟取沙丘, 鳥取市, 35.541, 134.229
    district, 水木しげるロード, Mizuki Shigeru Road, 水木茂之路, 境港市, 35.546, 133.227
    flowerPark, とっとり花回廊, Tottori Hanakairō, 鸟取花回廊, 南部町, 35.347, 133.423
    hotSpring, 三朝温泉, Misasa, 三朝温泉, 三朝町, 35.410, 133.893
    temple, 大山寺, Daisen-ji, 大山寺, 大山町, 35.391, 133.535, months=4-11
    coast, 浦富海岸, Uradome, 浦富海岸, 岩美町, 35.591, 134.315
    museum, 青山剛昌ふるさと館, Gōshō Aoyama Manga, 青山刚昌故乡馆, 北栄町, 35.498, 133.762
    shrine, 白兎神社, Hakuto, 白兔神社, 鳥取市, 35.524, 134.115
  `,
  島根県: `
    shrine, 出雲大社, Izumo Taisha, 出云大社, 出雲市, 35.402, 132.685
    castle, 松江城, Matsue, 松江城, 松江市, 35.475, 133.051
    artMuseum, 足立美術館, Adachi, 足立美术馆, 安来市, 35.380, 133.194
    hotSpring, 玉造温泉, Tamatsukuri, 玉造温泉, 松江市, 35.418, 133.009
    ruins, 石見銀山, Iwami Ginzan, 石见银山, 大田市, 35.107, 132.438
    aquarium, しまね海洋館アクアス, Aquas, 岛根海洋馆, 浜田市, 34.961, 132.133
    oldTown, 津和野の町並み, Tsuwano, 津和野老街, 津和野町, 34.467, 131.773
    shrine, 日御碕神社, Hinomisaki, 日御碕神社, 出雲市, 35.430, 132.629
    shrine, 玉若酢命神社, Tamawakasu-mikoto, 玉若酢命神社, 隠岐の島町, 36.207, 133.312, island=okiDogo
    coast, 浄土ヶ浦海岸, Jōdogaura, 净土浦海岸, 隠岐の島町, 36.297, 133.362, island=okiDogo
    coast, 国賀海岸, Kuniga, 国贺海岸, 西ノ島町, 36.103, 132.972, island=okiDozen
  `,
  岡山県: `
    oldTown, 倉敷美観地区, Kurashiki, 仓敷美观地区, 倉敷市, 34.596, 133.772
    garden, 後楽園, Kōrakuen, 后乐园, 岡山市, 34.667, 133.936
    castle, 岡山城, Okayama, 冈山城, 岡山市, 34.665, 133.936
    shrine, 吉備津神社, Kibitsu, 吉备津神社, 岡山市, 34.671, 133.851
    viewpoint, 鷲羽山, Washūzan, 鹫羽山, 倉敷市, 34.435, 133.813
    highland, 蒜山高原, Hiruzen, 蒜山高原, 真庭市, 35.298, 133.660, months=4-11
    castle, 津山城, Tsuyama, 津山城, 津山市, 35.063, 134.005
    castle, 備中松山城, Bitchū Matsuyama, 备中松山城, 高梁市, 34.809, 133.622
    ruins, 閑谷学校, Shizutani, 闲谷学校, 備前市, 34.796, 134.219
  `,
  広島県: `
    peacePark, 広島平和記念公園, Hiroshima, 广岛和平纪念公园, 広島市, 34.393, 132.452
    shrine, 厳島神社, Itsukushima, 严岛神社, 廿日市市, 34.296, 132.320, island=miyajima
    castle, 広島城, Hiroshima, 广岛城, 広島市, 34.403, 132.459
    temple, 千光寺, Onomichi Senkō-ji, 千光寺, 尾道市, 34.410, 133.199
    garden, 縮景園, Shukkeien, 缩景园, 広島市, 34.400, 132.468
    museum, 大和ミュージアム, Yamato, 大和博物馆, 呉市, 34.241, 132.556
    oldTown, 鞆の浦, Tomonoura, 鞆之浦, 福山市, 34.383, 133.381
    oldTown, 竹原町並み保存地区, Takehara, 竹原老街, 竹原市, 34.346, 132.911
    zoo, 安佐動物公園, Asa, 安佐动物公园, 広島市, 34.494, 132.440
    park, 国営備北丘陵公園, Bihoku Kyūryō, 备北丘陵公园, 庄原市, 34.840, 132.997
  `,
  山口県: `
    bridge, 錦帯橋, Kintai, 锦带桥, 岩国市, 34.168, 132.178
    cave, 秋芳洞, Akiyoshidō, 秋芳洞, 美祢市, 34.228, 131.303
    market, 唐戸市場, Karato, 唐户市场, 下関市, 33.957, 130.946
    bridge, 角島大橋, Tsunoshima, 角岛大桥, 下関市, 34.351, 130.888
    temple, 瑠璃光寺, Rurikō-ji, 琉璃光寺, 山口市, 34.190, 131.472
    oldTown, 萩城下町, Hagi, 萩城下町, 萩市, 34.412, 131.394
    shrine, 元乃隅神社, Motonosumi, 元乃隅神社, 長門市, 34.420, 131.063
    shrine, 防府天満宮, Hōfu Tenmangū, 防府天满宫, 防府市, 34.063, 131.574
    park, ときわ公園, Tokiwa, 常盘公园, 宇部市, 33.950, 131.283
    zoo, 徳山動物園, Tokuyama, 德山动物园, 周南市, 34.062, 131.815
  `,
};
