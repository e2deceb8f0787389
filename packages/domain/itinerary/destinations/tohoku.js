// type, Japanese name, Roman name, Chinese name, city, latitude, longitude, attributes (see parseDestinations.js)
export const TOHOKU_TABLES = {
  青森県: `
    castle, 弘前城, Hirosaki, 弘前城, 弘前市, 40.607, 140.464
    museum, ねぶたの家ワ・ラッセ, Nebuta Wa Rasse, 睡魔之家, 青森市, 40.830, 140.736
    gorge, 奥入瀬渓流, Oirase, 奥入濑溪流, 十和田市, 40.530, 140.970, months=5-11
    ruins, 三内丸山遺跡, Sannai-Maruyama, 三内丸山遗址, 青森市, 40.811, 140.697
    market, 八食センター, Hasshoku, 八食中心, 八戸市, 40.527, 141.453
    hotSpring, 浅虫温泉, Asamushi, 浅虫温泉, 青森市, 40.890, 140.862
    artMuseum, 十和田市現代美術館, Towada, 十和田市现代美术馆, 十和田市, 40.614, 141.209
    museum, 立佞武多の館, Tachineputa, 立佞武多馆, 五所川原市, 40.811, 140.444
    mountain, 恐山, Osore, 恐山, むつ市, 41.327, 141.090, months=5-10
    cape, 大間崎, Ōma, 大间崎, 大間町, 41.546, 140.912
    hotSpring, 下風呂温泉, Shimofuro, 下风吕温泉, 風間浦村, 41.468, 141.093
  `,
  岩手県: `
    temple, 中尊寺, Chūson-ji, 中尊寺, 平泉町, 39.001, 141.100
    farm, 小岩井農場, Koiwai, 小岩井农场, 雫石町, 39.752, 141.018, months=4-11
    beach, 浄土ヶ浜, Jōdogahama, 净土之滨, 宮古市, 39.651, 141.980
    gorge, 猊鼻渓, Geibikei, 猊鼻溪, 一関市, 38.989, 141.255
    hotSpring, 花巻温泉, Hanamaki, 花卷温泉, 花巻市, 39.453, 141.068
    temple, 毛越寺, Mōtsū-ji, 毛越寺, 平泉町, 38.988, 141.108
    park, 盛岡城跡公園, Morioka-jō, 盛冈城遗址公园, 盛岡市, 39.700, 141.150
    cave, 龍泉洞, Ryūsendō, 龙泉洞, 岩泉町, 39.860, 141.797
    park, 高田松原, Takata-Matsubara, 高田松原, 陸前高田市, 39.005, 141.630
    coast, 小袖海岸, Kosode, 小袖海岸, 久慈市, 40.168, 141.850
  `,
  宮城県: `
    bay, 松島, Matsushima, 松岛, 松島町, 38.369, 141.064
    castle, 仙台城, Sendai, 仙台城, 仙台市, 38.252, 140.856
    aquarium, 仙台うみの杜水族館, Sendai Umino-Mori, 仙台海洋森林水族馆, 仙台市, 38.271, 140.981
    hotSpring, 秋保温泉, Akiu, 秋保温泉, 仙台市, 38.226, 140.722
    ruins, 瑞鳳殿, Zuihōden, 瑞凤殿, 仙台市, 38.251, 140.866
    shrine, 鹽竈神社, Shiogama, 盐灶神社, 塩竈市, 38.319, 141.013
    zoo, 八木山動物公園, Yagiyama, 八木山动物公园, 仙台市, 38.245, 140.845
    hotSpring, 鳴子温泉, Naruko, 鸣子温泉, 大崎市, 38.742, 140.716
    castle, 白石城, Shiroishi, 白石城, 白石市, 38.003, 140.617
    museum, 石ノ森萬画館, Ishinomori Manga, 石之森漫画馆, 石巻市, 38.429, 141.311
  `,
  秋田県: `
    oldTown, 角館, Kakunodate, 角馆, 仙北市, 39.599, 140.562
    lake, 田沢湖, Tazawa, 田泽湖, 仙北市, 39.725, 140.661
    park, 千秋公園, Senshū, 千秋公园, 秋田市, 39.722, 140.123
    aquarium, 男鹿水族館, Oga, 男鹿水族馆, 男鹿市, 39.942, 139.705
    museum, なまはげ館, Namahage, 生剥鬼馆, 男鹿市, 39.929, 139.767
    hotSpring, 乳頭温泉郷, Nyūtō, 乳头温泉乡, 仙北市, 39.803, 140.790
    museum, 秋田犬の里, Akita Inu, 秋田犬之乡, 大館市, 40.285, 140.557
    themePark, 秋田ふるさと村, Akita Furusato Mura, 秋田故乡村, 横手市, 39.293, 140.548
    coast, 象潟, Kisakata, 象潟, にかほ市, 39.216, 139.903
  `,
  山形県: `
    temple, 立石寺, Yamadera, 立石寺, 山形市, 38.313, 140.435
    hotSpring, 銀山温泉, Ginzan, 银山温泉, 尾花沢市, 38.570, 140.531
    hotSpring, 蔵王温泉, Zaō, 藏王温泉, 山形市, 38.167, 140.396
    aquarium, 加茂水族館, Kamo, 加茂水族馆, 鶴岡市, 38.762, 139.725
    shrine, 上杉神社, Uesugi, 上杉神社, 米沢市, 37.909, 140.104
    mountain, 羽黒山, Haguro, 羽黑山, 鶴岡市, 38.703, 139.975, months=4-11
    ruins, 山居倉庫, Sankyo Sōko, 山居仓库, 酒田市, 38.911, 139.837
    park, 霞城公園, Kajō, 霞城公园, 山形市, 38.255, 140.328
    gorge, 最上峡, Mogami, 最上峡, 戸沢村, 38.738, 140.146
  `,
  福島県: `
    castle, 鶴ヶ城, Tsuruga, 鹤城, 会津若松市, 37.488, 139.930
    oldTown, 大内宿, Ōuchi-juku, 大内宿, 下郷町, 37.334, 139.861
    lake, 五色沼, Goshikinuma, 五色沼, 北塩原村, 37.652, 140.078, months=4-11
    themePark, スパリゾートハワイアンズ, Spa Resort Hawaiians, 夏威夷温泉度假村, いわき市, 36.994, 140.816
    aquarium, アクアマリンふくしま, Aquamarine Fukushima, 福岛海蓝宝石水族馆, いわき市, 36.943, 140.901
    lake, 猪苗代湖, Inawashiro, 猪苗代湖, 猪苗代町, 37.490, 140.095
    hotSpring, 飯坂温泉, Iizaka, 饭坂温泉, 福島市, 37.832, 140.453
    cave, あぶくま洞, Abukuma, 阿武隈洞, 田村市, 37.345, 140.674
    castle, 白河小峰城, Shirakawa Komine, 白河小峰城, 白河市, 37.133, 140.214
    bay, 松川浦, Matsukawaura, 松川浦, 相馬市, 37.815, 140.972
  `,
};
