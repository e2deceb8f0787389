// type, Japanese name, Roman name, Chinese name, city, latitude, longitude, attributes (see parseDestinations.js)
export const KYUSHU_TABLES = {
  福岡県: `
    shrine, 太宰府天満宮, Dazaifu Tenmangū, 太宰府天满宫, 太宰府市, 33.521, 130.535
    park, 大濠公園, Ōhori, 大濠公园, 福岡市, 33.586, 130.376
    tower, 福岡タワー, Fukuoka, 福冈塔, 福岡市, 33.593, 130.352
    aquarium, マリンワールド海の中道, Marine World, 海之中道海洋世界, 福岡市, 33.661, 130.363
    oldTown, 門司港レトロ, Mojikō, 门司港怀旧区, 北九州市, 33.948, 130.963
    canal, 柳川の掘割, Yanagawa, 柳川水道, 柳川市, 33.160, 130.403
    temple, 南蔵院, Nanzō-in, 南藏院, 篠栗町, 33.620, 130.573
    shrine, 櫛田神社, Kushida, 栉田神社, 福岡市, 33.593, 130.411
    castle, 小倉城, Kokura, 小仓城, 北九州市, 33.884, 130.874
    coast, 桜井二見ヶ浦, Itoshima Futamigaura, 樱井二见浦, 糸島市, 33.640, 130.197
    shrine, 宮地嶽神社, Miyajidake, 宫地岳神社, 福津市, 33.780, 130.486
  `,
  佐賀県: `
    shrine, 祐徳稲荷神社, Yūtoku Inari, 祐德稻荷神社, 鹿島市, 33.074, 130.108
    ruins, 吉野ヶ里遺跡, Yoshinogari, 吉野里遗址, 吉野ヶ里町, 33.325, 130.387
    hotSpring, 嬉野温泉, Ureshino, 嬉野温泉, 嬉野市, 33.097, 129.985
    castle, 唐津城, Karatsu, 唐津城, 唐津市, 33.454, 129.978
    hotSpring, 武雄温泉, Takeo, 武雄温泉, 武雄市, 33.196, 130.014
    market, 呼子朝市, Yobuko, 呼子早市, 唐津市, 33.537, 129.895
    castle, 佐賀城, Saga, 佐贺城, 佐賀市, 33.246, 130.302
    oldTown, 有田内山の町並み, Arita, 有田老街, 有田町, 33.190, 129.899
  `,
  長崎県: `
    garden, グラバー園, Glover, 哥拉巴园, 長崎市, 32.734, 129.869
    peacePark, 長崎平和公園, Nagasaki, 长崎和平公园, 長崎市, 32.776, 129.863
    themePark, ハウステンボス, Huis Ten Bosch, 豪斯登堡, 佐世保市, 33.086, 129.790
    mountain, 稲佐山, Inasa, 稻佐山, 長崎市, 32.753, 129.849
    ruins, 出島, Dejima, 出岛, 長崎市, 32.743, 129.873
    hotSpring, 雲仙温泉, Unzen, 云仙温泉, 雲仙市, 32.741, 130.262
    aquarium, 九十九島水族館, Kujūkushima, 九十九岛水族馆, 佐世保市, 33.162, 129.679
    castle, 島原城, Shimabara, 岛原城, 島原市, 32.789, 130.367
    castle, 平戸城, Hirado, 平户城, 平戸市, 33.369, 129.558
    church, 堂崎天主堂, Dōzaki, 堂崎天主堂, 五島市, 32.756, 128.838, island=fukue
    beach, 高浜海水浴場, Takahama, 高滨海水浴场, 五島市, 32.718, 128.663, island=fukue
    mountain, 鬼岳, Onidake, 鬼岳, 五島市, 32.660, 128.850, island=fukue
    church, 頭ヶ島天主堂, Kashiragashima, 头岛天主堂, 新上五島町, 33.012, 129.183, island=nakadori
    beach, 蛤浜, Hamagurihama, 蛤滨, 新上五島町, 32.979, 129.100, island=nakadori
    temple, 万松院, Banshō-in, 万松院, 対馬市, 34.204, 129.284, island=tsushima
    viewpoint, 烏帽子岳展望所, Eboshidake, 乌帽子岳展望台, 対馬市, 34.371, 129.316, island=tsushima
    museum, 一支国博物館, Ikikoku, 一支国博物馆, 壱岐市, 33.768, 129.760, island=iki
    coast, 猿岩, Saruiwa, 猿岩, 壱岐市, 33.798, 129.655, island=iki
  `,
  熊本県: `
    castle, 熊本城, Kumamoto, 熊本城, 熊本市, 32.806, 130.706
    highland, 草千里ヶ浜, Aso Kusasenri, 阿苏草千里, 阿蘇市, 32.883, 131.053
    garden, 水前寺成趣園, Suizenji, 水前寺成趣园, 熊本市, 32.791, 130.735
    hotSpring, 黒川温泉, Kurokawa, 黑川温泉, 南小国町, 33.078, 131.142
    shrine, 阿蘇神社, Aso, 阿苏神社, 阿蘇市, 32.948, 131.116
    bridge, 通潤橋, Tsūjun, 通润桥, 山都町, 32.682, 130.994
    hotSpring, 山鹿温泉, Yamaga, 山鹿温泉, 山鹿市, 33.015, 130.689
    shrine, 青井阿蘇神社, Aoi Aso, 青井阿苏神社, 人吉市, 32.213, 130.753
    village, 崎津集落, Sakitsu, 崎津村落, 天草市, 32.312, 130.026
    bridge, 天草五橋, Amakusa Gokyō, 天草五桥, 上天草市, 32.530, 130.423
    hotSpring, 日奈久温泉, Hinagu, 日奈久温泉, 八代市, 32.432, 130.580
  `,
  大分県: `
    hotSpring, 別府地獄めぐり, Beppu Jigoku, 别府地狱温泉, 別府市, 33.316, 131.472
    hotSpring, 由布院温泉, Yufuin, 由布院温泉, 由布市, 33.265, 131.361
    aquarium, うみたまご, Umitamago, 海之卵水族馆, 大分市, 33.259, 131.535
    shrine, 宇佐神宮, Usa, 宇佐神宫, 宇佐市, 33.524, 131.377
    bridge, 九重夢大吊橋, Kokonoe Yume, 九重梦大吊桥, 九重町, 33.174, 131.227
    castle, 杵築城, Kitsuki, 杵筑城, 杵築市, 33.415, 131.627
    oldTown, 豆田町, Hita Mameda, 豆田町, 日田市, 33.327, 130.936
    ruins, 臼杵石仏, Usuki Sekibutsu, 臼杵石佛, 臼杵市, 33.090, 131.762
    castle, 中津城, Nakatsu, 中津城, 中津市, 33.607, 131.186
    castle, 岡城, Oka, 冈城, 竹田市, 32.969, 131.408
  `,
  宮崎県: `
    gorge, 高千穂峡, Takachiho, 高千穗峡, 高千穂町, 32.702, 131.301
    shrine, 青島神社, Aoshima, 青岛神社, 宮崎市, 31.805, 131.475
    shrine, 鵜戸神宮, Udo, 鹈户神宫, 日南市, 31.650, 131.467
    oldTown, 飫肥, Obi, 饫肥, 日南市, 31.628, 131.351
    shrine, 宮崎神宮, Miyazaki, 宫崎神宫, 宮崎市, 31.938, 131.423
    cape, 都井岬, Toi, 都井岬, 串間市, 31.367, 131.335
    ruins, 西都原古墳群, Saitobaru, 西都原古坟群, 西都市, 32.119, 131.389
    cape, 日向岬, Hyūga, 日向岬, 日向市, 32.420, 131.686
    falls, 関之尾滝, Sekinoo, 关之尾瀑布, 都城市, 31.779, 130.991
  `,
  鹿児島県: `
    garden, 仙巌園, Sengan-en, 仙岩园, 鹿児島市, 31.617, 130.577
    shrine, 霧島神宮, Kirishima, 雾岛神宫, 霧島市, 31.859, 130.872
    hotSpring, 指宿温泉, Ibusuki, 指宿温泉, 指宿市, 31.230, 130.650
    aquarium, かごしま水族館, Kagoshima, 鹿儿岛水族馆, 鹿児島市, 31.596, 130.565
    viewpoint, 城山展望台, Shiroyama, 城山展望台, 鹿児島市, 31.597, 130.550
    oldTown, 知覧武家屋敷, Chiran, 知览武士宅邸, 南九州市, 31.379, 130.446
    zoo, 平川動物公園, Hirakawa, 平川动物公园, 鹿児島市, 31.464, 130.503
    flowerPark, かのやばら園, Kanoya, 鹿屋玫瑰园, 鹿屋市, 31.346, 130.802
    oldTown, 出水麓武家屋敷群, Izumi Fumoto, 出水麓武士宅邸群, 出水市, 32.078, 130.358
    spaceCenter, 種子島宇宙センター, Tanegashima, 种子岛宇宙中心, 南種子町, 30.375, 130.958, island=tanegashima
    beach, 浦田海水浴場, Urada, 浦田海水浴场, 西之表市, 30.822, 131.040, island=tanegashima
    gorge, 白谷雲水峡, Shiratani Unsuikyō, 白谷云水峡, 屋久島町, 30.380, 130.574, island=yakushima
    falls, 千尋の滝, Senpiro, 千寻瀑布, 屋久島町, 30.260, 130.582, island=yakushima
    park, 奄美パーク, Amami, 奄美公园, 奄美市, 28.417, 129.694, island=amami
    cape, あやまる岬, Ayamaru, 绫丸岬, 奄美市, 28.473, 129.717, island=amami
    beach, 大浜海浜公園, Ōhama, 大滨海滨公园, 奄美市, 28.402, 129.454, island=amami
    coast, ホノホシ海岸, Honohoshi, Honohoshi海岸, 瀬戸内町, 28.130, 129.374, island=amami
    beach, スギラビーチ, Sugira, Sugira海滩, 喜界町, 28.318, 129.922, island=kikai
    cape, 犬田布岬, Inutabu, 犬田布岬, 伊仙町, 27.718, 128.884, island=tokunoshima
    cave, 昇竜洞, Shōryūdō, 升龙洞, 知名町, 27.358, 128.555, island=okinoerabu
    beach, 大金久海岸, Ōganeku, 大金久海岸, 与論町, 27.040, 128.453, island=yoron
  `,
};
