// type, Japanese name, Roman name, Chinese name, city, latitude, longitude, attributes (see parseDestinations.js)
export const CHUBU_TABLES = {
  新潟県: `
    shrine, 彌彦神社, Yahiko, 弥彦神社, 弥彦村, 37.707, 138.826
    aquarium, マリンピア日本海, Marinepia Nihonkai, 新潟市水族馆, 新潟市, 37.923, 139.028
    gorge, 清津峡, Kiyotsu, 清津峡, 十日町市, 36.973, 138.750, months=4-11
    hotSpring, 越後湯沢温泉, Echigo-Yuzawa, 越后汤泽温泉, 湯沢町, 36.937, 138.807
    castle, 高田城, Takada, 高田城, 上越市, 37.110, 138.256
    bridge, 萬代橋, Bandai, 万代桥, 新潟市, 37.920, 139.053
    park, 国営越後丘陵公園, Echigo Kyūryō, 越后丘陵公园, 長岡市, 37.428, 138.740
    hotSpring, 月岡温泉, Tsukioka, 月冈温泉, 新発田市, 37.878, 139.313
    hotSpring, 瀬波温泉, Senami, 濑波温泉, 村上市, 38.215, 139.441
    ruins, 佐渡金山, Sado Kinzan, 佐渡金山, 佐渡市, 38.042, 138.256, island=sado
    park, トキの森公園, Toki-no-mori, 朱鹮森林公园, 佐渡市, 38.023, 138.438, island=sado
    village, 宿根木, Shukunegi, 宿根木, 佐渡市, 37.807, 138.243, island=sado
  `,
  富山県: `
    park, 富岩運河環水公園, Kansui, 富岩运河环水公园, 富山市, 36.710, 137.212
    village, 五箇山相倉集落, Gokayama Ainokura, 五箇山相仓村落, 南砺市, 36.426, 136.936
    temple, 瑞龍寺, Zuiryū-ji, 瑞龙寺, 高岡市, 36.736, 137.011
    hotSpring, 宇奈月温泉, Unazuki, 宇奈月温泉, 黒部市, 36.816, 137.583
    coast, 雨晴海岸, Amaharashi, 雨晴海岸, 高岡市, 36.815, 137.042
    castle, 富山城, Toyama, 富山城, 富山市, 36.693, 137.211
    buddha, 高岡大仏, Takaoka, 高冈大佛, 高岡市, 36.746, 137.017
    park, 海王丸パーク, Kaiwōmaru, 海王丸公园, 射水市, 36.780, 137.109
    flowerPark, 砺波チューリップ公園, Tonami, 砺波郁金香公园, 砺波市, 36.639, 136.964, months=4-10
  `,
  石川県: `
    garden, 兼六園, Kenrokuen, 兼六园, 金沢市, 36.562, 136.663
    oldTown, ひがし茶屋街, Higashi Chaya, 东茶屋街, 金沢市, 36.573, 136.667
    market, 近江町市場, Ōmichō, 近江町市场, 金沢市, 36.572, 136.656
    castle, 金沢城, Kanazawa, 金泽城, 金沢市, 36.565, 136.659
    hotSpring, 山中温泉, Yamanaka, 山中温泉, 加賀市, 36.246, 136.373
    temple, 那谷寺, Nata-dera, 那谷寺, 小松市, 36.313, 136.420
    zoo, いしかわ動物園, Ishikawa, 石川动物园, 能美市, 36.435, 136.546
    shrine, 気多大社, Keta Taisha, 气多大社, 羽咋市, 36.926, 136.767
    aquarium, のとじま水族館, Notojima, 能登岛水族馆, 七尾市, 37.149, 136.982
  `,
  福井県: `
    dinosaurMuseum, 福井県立恐竜博物館, Fukui, 福井县立恐龙博物馆, 勝山市, 36.083, 136.507
    coast, 東尋坊, Tōjinbō, 东寻坊, 坂井市, 36.238, 136.125
    temple, 永平寺, Eihei-ji, 永平寺, 永平寺町, 36.055, 136.355
    castle, 丸岡城, Maruoka, 丸冈城, 坂井市, 36.152, 136.272
    hotSpring, 芦原温泉, Awara, 芦原温泉, あわら市, 36.225, 136.194
    ruins, 一乗谷朝倉氏遺跡, Ichijōdani, 一乘谷朝仓氏遗址, 福井市, 36.000, 136.296
    shrine, 氣比神宮, Kehi, 气比神宫, 敦賀市, 35.655, 136.075
    lake, 三方五湖, Mikata Goko, 三方五湖, 若狭町, 35.585, 135.882
  `,
  山梨県: `
    lake, 河口湖, Kawaguchi, 河口湖, 富士河口湖町, 35.515, 138.756
    village, 忍野八海, Oshino Hakkai, 忍野八海, 忍野村, 35.460, 138.833
    park, 新倉山浅間公園, Arakurayama Sengen, 新仓山浅间公园, 富士吉田市, 35.501, 138.801
    gorge, 昇仙峡, Shōsenkyō, 升仙峡, 甲府市, 35.742, 138.565
    lake, 山中湖, Yamanaka, 山中湖, 山中湖村, 35.418, 138.875
    shrine, 武田神社, Takeda, 武田神社, 甲府市, 35.687, 138.577
    hotSpring, 石和温泉, Isawa, 石和温泉, 笛吹市, 35.653, 138.645
    temple, 久遠寺, Kuon-ji, 久远寺, 身延町, 35.382, 138.425
    highland, 清里高原, Kiyosato, 清里高原, 北杜市, 35.924, 138.425, months=4-11
  `,
  長野県: `
    castle, 松本城, Matsumoto, 松本城, 松本市, 36.239, 137.969
    temple, 善光寺, Zenkō-ji, 善光寺, 長野市, 36.662, 138.188
    highland, 軽井沢, Karuizawa, 轻井泽, 軽井沢町, 36.352, 138.625
    highland, 上高地, Kamikōchi, 上高地, 松本市, 36.249, 137.638, months=5-10
    park, 地獄谷野猿公苑, Jigokudani, 地狱谷野猿公苑, 山ノ内町, 36.733, 138.463
    lake, 諏訪湖, Suwa, 诹访湖, 諏訪市, 36.049, 138.085
    oldTown, 妻籠宿, Tsumago-juku, 妻笼宿, 南木曽町, 35.577, 137.595
    farm, 大王わさび農場, Daiō Wasabi, 大王山葵农场, 安曇野市, 36.339, 137.910
    castle, 上田城, Ueda, 上田城, 上田市, 36.404, 138.244
    oldTown, 奈良井宿, Narai-juku, 奈良井宿, 塩尻市, 35.966, 137.812
    park, 高遠城址公園, Takatō, 高远城址公园, 伊那市, 35.833, 138.063
    gorge, 天龍峡, Tenryūkyō, 天龙峡, 飯田市, 35.439, 137.818
  `,
  岐阜県: `
    village, 白川郷, Shirakawa-gō, 白川乡, 白川村, 36.257, 136.906
    oldTown, 飛騨高山の古い町並, Takayama, 飞驒高山老街, 高山市, 36.141, 137.260
    hotSpring, 下呂温泉, Gero, 下吕温泉, 下呂市, 35.808, 137.242
    castle, 岐阜城, Gifu, 岐阜城, 岐阜市, 35.434, 136.782
    oldTown, 馬籠宿, Magome-juku, 马笼宿, 中津川市, 35.527, 137.568
    castle, 郡上八幡城, Gujō Hachiman, 郡上八幡城, 郡上市, 35.753, 136.961
    aquarium, アクア・トトぎふ, Aqua Totto Gifu, 岐阜世界淡水鱼园水族馆, 各務原市, 35.371, 136.811
    falls, 養老の滝, Yōrō, 养老瀑布, 養老町, 35.280, 136.534
    temple, 永保寺, Eihō-ji, 永保寺, 多治見市, 35.346, 137.130
  `,
  静岡県: `
    coast, 三保の松原, Miho-no-Matsubara, 三保松原, 静岡市, 34.995, 138.523
    hotSpring, 熱海温泉, Atami, 热海温泉, 熱海市, 35.098, 139.075
    shrine, 富士山本宮浅間大社, Fujisan Sengen, 富士山本宫浅间大社, 富士宮市, 35.227, 138.610
    castle, 浜松城, Hamamatsu, 滨松城, 浜松市, 34.712, 137.725
    shrine, 久能山東照宮, Kunōzan Tōshōgū, 久能山东照宫, 静岡市, 34.965, 138.468
    flowerPark, はままつフラワーパーク, Hamamatsu, 滨松花卉公园, 浜松市, 34.762, 137.633
    hotSpring, 舘山寺温泉, Kanzanji, 馆山寺温泉, 浜松市, 34.764, 137.615
    falls, 白糸の滝, Shiraito, 白丝瀑布, 富士宮市, 35.313, 138.588
    hotSpring, 修善寺温泉, Shuzenji, 修善寺温泉, 伊豆市, 34.971, 138.928
    castle, 掛川城, Kakegawa, 挂川城, 掛川市, 34.775, 138.014
    mountain, 大室山, Ōmuro, 大室山, 伊東市, 34.903, 139.095
    cave, 竜ヶ岩洞, Ryūgashidō, 龙岩洞, 浜松市, 34.846, 137.649
    market, 沼津港, Numazu-kō, 沼津港, 沼津市, 35.083, 138.857
    temple, 法多山尊永寺, Hattasan, 法多山尊永寺, 袋井市, 34.738, 137.977
    beach, 白浜大浜海岸, Shimoda Shirahama, 下田白滨海岸, 下田市, 34.690, 138.973
  `,
  愛知県: `
    castle, 名古屋城, Nagoya, 名古屋城, 名古屋市, 35.186, 136.899
    shrine, 熱田神宮, Atsuta, 热田神宫, 名古屋市, 35.127, 136.909
    aquarium, 名古屋港水族館, Nagoya, 名古屋港水族馆, 名古屋市, 35.091, 136.878
    castle, 犬山城, Inuyama, 犬山城, 犬山市, 35.388, 136.939
    zoo, 東山動植物園, Higashiyama, 东山动植物园, 名古屋市, 35.157, 136.981
    temple, 大須観音, Ōsu Kannon, 大须观音, 名古屋市, 35.160, 136.899
    museum, トヨタ産業技術記念館, Toyota, 丰田产业技术纪念馆, 名古屋市, 35.183, 136.876
    temple, 豊川稲荷, Toyokawa Inari, 丰川稻荷, 豊川市, 34.825, 137.392
    park, 愛・地球博記念公園, Moricoro, 爱・地球博纪念公园, 長久手市, 35.174, 137.089
    gorge, 香嵐渓, Kōrankei, 香岚溪, 豊田市, 35.131, 137.318
    castle, 岡崎城, Okazaki, 冈崎城, 岡崎市, 34.956, 137.159
    island, 蒲郡の竹島, Gamagōri Takeshima, 蒲郡竹岛, 蒲郡市, 34.811, 137.232
    zoo, のんほいパーク, Toyohashi, 丰桥综合动植物公园, 豊橋市, 34.721, 137.432
    oldTown, 常滑やきもの散歩道, Tokoname, 常滑陶瓷散步道, 常滑市, 34.888, 136.840
    cape, 伊良湖岬, Irago, 伊良湖岬, 田原市, 34.580, 137.018
  `,
};
