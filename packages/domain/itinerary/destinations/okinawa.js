// type, Japanese name, Roman name, Chinese name, city, latitude, longitude, attributes (see parseDestinations.js)
export const OKINAWA_TABLES = {
  沖縄県: `
    castle, 首里城, Shuri, 首里城, 那覇市, 26.217, 127.719
    aquarium, 沖縄美ら海水族館, Churaumi, 冲绳美丽海水族馆, 本部町, 26.694, 127.878
    district, 国際通り, Kokusai-dōri, 国际通, 那覇市, 26.216, 127.688
    cape, 万座毛, Manzamō, 万座毛, 恩納村, 26.505, 127.850
    themePark, おきなわワールド, Okinawa World, 冲绳世界, 南城市, 26.140, 127.749
    landmark, アメリカンビレッジ, American Village, 美国村, 北谷町, 26.316, 127.757
    island, 古宇利島, Kouri, 古宇利岛, 今帰仁村, 26.703, 128.019
    garden, 識名園, Shikinaen, 识名园, 那覇市, 26.204, 127.715
    peacePark, 沖縄平和祈念公園, Okinawa, 冲绳和平祈念公园, 糸満市, 26.095, 127.724
    ruins, 斎場御嶽, Sēfa-utaki, 斋场御岳, 南城市, 26.173, 127.827
    shrine, 波上宮, Naminoue, 波上宫, 那覇市, 26.221, 127.671
    island, 瀬長島, Senaga, 濑长岛, 豊見城市, 26.175, 127.643
    zoo, 沖縄こどもの国, Okinawa, 冲绳儿童王国, 沖縄市, 26.327, 127.804
    castle, 今帰仁城, Nakijin, 今归仁城, 今帰仁村, 26.691, 127.929
    castle, 勝連城, Katsuren, 胜连城, うるま市, 26.331, 127.879
    cape, 残波岬, Zanpa, 残波岬, 読谷村, 26.441, 127.712
    cape, 辺戸岬, Hedo, 边户岬, 国頭村, 26.872, 128.264
    mountain, 伊江島城山, Gusuku, 伊江岛城山, 伊江村, 26.719, 127.807, island=ie
    beach, 阿波連ビーチ, Aharen, 阿波连海滩, 渡嘉敷村, 26.170, 127.346, island=tokashiki
    beach, 古座間味ビーチ, Furuzamami, 古座间味海滩, 座間味村, 26.223, 127.309, island=zamami
    beach, イーフビーチ, Eef, 伊芙海滩, 久米島町, 26.331, 126.812, island=kume
    castle, 宇江城城跡, Uegusuku, 宇江城遗址, 久米島町, 26.377, 126.770, island=kume
    beach, 与那覇前浜, Yonaha Maehama, 与那霸前滨, 宮古島市, 24.735, 125.263, island=miyako
    cape, 東平安名崎, Higashi-Hennazaki, 东平安名崎, 宮古島市, 24.719, 125.468, island=miyako
    bridge, 伊良部大橋, Irabu, 伊良部大桥, 宮古島市, 24.796, 125.240, island=miyako
    garden, 宮古島市熱帯植物園, Miyakojima, 宫古岛市热带植物园, 宮古島市, 24.800, 125.315, island=miyako
    island, 池間島, Ikema, 池间岛, 宮古島市, 24.929, 125.246, island=miyako
    bay, 川平湾, Kabira, 川平湾, 石垣市, 24.453, 124.144, island=ishigaki
    cave, 石垣島鍾乳洞, Ishigakijima, 石垣岛钟乳洞, 石垣市, 24.362, 124.154, island=ishigaki
    village, 石垣やいま村, Ishigaki Yaima, 石垣八重山村, 石垣市, 24.405, 124.145, island=ishigaki
    market, 石垣市公設市場, Ishigaki, 石垣市公设市场, 石垣市, 24.340, 124.158, island=ishigaki
    viewpoint, 玉取崎展望台, Tamatorizaki, 玉取崎展望台, 石垣市, 24.491, 124.279, island=ishigaki
    park, バンナ公園, Banna, Banna公园, 石垣市, 24.375, 124.162, island=ishigaki
    cape, 平久保崎, Hirakubo, 平久保崎, 石垣市, 24.609, 124.315, island=ishigaki
    village, 竹富島の集落, Taketomi, 竹富岛村落, 竹富町, 24.331, 124.086, island=taketomi
    island, 由布島, Yubu, 由布岛, 竹富町, 24.343, 123.935, island=iriomote
    beach, 星砂の浜, Hoshizuna, 星砂海滩, 竹富町, 24.436, 123.777, island=iriomote
    beach, ニシ浜, Nishihama, 西滨海滩, 竹富町, 24.067, 123.759, island=hateruma
    cape, 与那国島西崎, Irizaki, 与那国岛西崎, 与那国町, 24.450, 122.934, island=yonaguni
    cape, 与那国島東崎, Agarizaki, 与那国岛东崎, 与那国町, 24.462, 123.042, island=yonaguni
  `,
};
