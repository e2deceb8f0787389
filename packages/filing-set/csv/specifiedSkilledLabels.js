// The workbook's own wording of the tests and internships of a specified skilled worker, by option value.

const JLPT_LABEL = '日本語能力試験 Japanese language proficiency test';

export const EXAM_LABELS = {
  jftBasic: '国際交流基金日本語基礎テスト The japan foundation japanese basic test',
  jlptN1: JLPT_LABEL,
  jlptN2: JLPT_LABEL,
  jlptN3: JLPT_LABEL,
  jlptN4: JLPT_LABEL,
  nursingCareJapanese: '介護日本語評価試験 Nursing care japanese language evaluation test',

  foodManufacturing1:
    '飲食料品製造業特定技能１号技能測定試験 Food and beverage manufacturing industry specified skills (i) proficiency test',
  foodService1: '外食業特定技能１号技能測定試験 Restaurant industry specified skills (i) proficiency test',
  nursingCare1: '介護技能評価試験 Nursing care skills evaluation test',
  buildingCleaning1:
    'ビルクリーニング分野特定技能１号評価試験 Building cleaning field specified skills (i) evaluation test',
  metalworking1:
    '製造分野特定技能１号評価試験（機械金属加工） Manufacturing field skills (i) evaluation test(Machining & metal processing)',
  electronics1:
    '製造分野特定技能１号評価試験（電気電子機器組立て） Manufacturing skills (i) test(Elec. ＆ electronic equipment assembly)',
  surfaceTreatment1:
    '製造分野特定技能１号評価試験（金属表面処理） Manufacturing field skills (i) evaluation test(Metal surface treatment)',
  civilEngineering1:
    '建設分野特定技能１号評価試験（土木） Construction field specified skills (i) evaluation test(Civil engineering)',
  building1: '建設分野特定技能１号評価試験（建築） Construction field specified skills (i) evaluation test(Building)',
  utilities1:
    '建設分野特定技能１号評価試験（ライフライン・設備） Construction field skills (i) test(Infrastructure facilities & equipment)',
  shipWelding1:
    '造船・舶用工業分野特定技能１号試験（溶接） Shipbuilding/ship machinery field skills (i) evaluation test(Welding)',
  automobileRepair1:
    '自動車整備分野特定技能１号評価試験 Automobile repair and maintenance field specified skills(i) evaluation test',
  groundHandling1:
    '航空分野特定技能１号評価試験（空港グランドハンドリング） Aviation field skills(i) evaluation test (airport ground handling)',
  aircraftMaintenance1:
    '航空分野特定技能１号評価試験（航空機整備） Aviation field specified skills(i) evaluation test (aircraft maintenance)',
  accommodation1: '宿泊分野特定技能１号評価試験 Accommodation industry specified skills(i) proficiency test',
  cropFarming1:
    '１号農業技能測定試験（耕種農業全般） Agriculture specified skills(i) proficiency test (cultivation agriculture)',
  livestockFarming1:
    '１号農業技能測定試験（畜産農業全般） Agriculture specified skills(i) proficiency test (livestock agriculture)',
  fishing1: '１号漁業技能測定試験（漁業） Fishing industry specified skills(i) proficiency test (fishery)',
  aquaculture1:
    '１号漁業技能測定試験（養殖業） Fishing industry specified skills(i) proficiency test (aquaculture industry)',
  foodManufacturing2:
    '飲食料品製造業特定技能２号技能測定試験 Food and beverage manufacturing industry specified skills (ii) proficiency test',
  foodService2: '外食業特定技能２号技能測定試験 Restaurant industry specified skills (ii) proficiency test',
  buildingCleaning2:
    'ビルクリーニング分野特定技能２号評価試験 Building cleaning field specified skills (i) evaluation test',
  metalworking2:
    '製造分野特定技能２号評価試験（機械金属加工） Manufacturing field skills (ii) evaluation test(Machining & metal processing)',
  electronics2:
    '製造分野特定技能２号評価試験（電気電子機器組立て） Manufacturing skills (ii) test(Elec. & electronic equipment assembly)',
  surfaceTreatment2:
    '製造分野特定技能２号評価試験（金属表面処理） Manufacturing field skills (ii) evaluation test(Metal surface treatment) ',
  civilEngineering2:
    '建設分野特定技能２号評価試験（土木） Construction field specified skills (ii) evaluation test(Civil engineering)',
  building2: '建設分野特定技能２号評価試験（建築） Construction field specified skills (ii) evaluation test(Building)',
  utilities2:
    '建設分野特定技能２号評価試験（ライフライン・設備） Construction field skills (ii) test(Infrastructure facilities & equipment)',
  shipWelding2:
    '造船・舶用工業分野特定技能２号試験（溶接） Shipbuilding/ship machinery field skills (ii) evaluation test(Welding)',
  automobileRepair2:
    '自動車整備分野特定技能２号評価試験 Automobile repair and maintenance field specified skills(ii) evaluation test',
  groundHandling2:
    '航空分野特定技能２号評価試験（空港グランドハンドリング） Aviation field skills(ii) evaluation test (airport ground handling)',
  aircraftMaintenance2:
    '航空分野特定技能２号評価試験（航空機整備） Aviation field specified skills(ii) evaluation test (aircraft maintenance)',
  accommodation2: '宿泊分野特定技能２号評価試験 Accommodation industry specified skills(ii) proficiency test',
  cropFarming2:
    '２号農業技能測定試験（耕種農業全般） Agriculture specified skills(ii) proficiency test (cultivation agriculture)',
  livestockFarming2:
    '２号農業技能測定試験（畜産農業全般） Agriculture specified skills(ii) proficiency test (livestock agriculture)',
  fishing2: '２号漁業技能測定試験（漁業） Fishing industry specified skills(ii) proficiency test (fishery)',
  aquaculture2:
    '２号漁業技能測定試験（養殖業） Fishing industry specified skills(ii) proficiency test (aquaculture industry)',
};

export const INTERNSHIP_LABELS = {
  preparedFood: {
    occupation: 'そう菜製造業 Ready-made meal manufacturing work',
    operation: 'そう菜加工 Ready-made meal processing',
  },
  bread: { occupation: 'パン製造 Bread Baking', operation: 'パン製造 Bread baking work' },
  greenhouse: { occupation: '耕種農業 Cultivation agriculture', operation: '施設園芸 Facility horticulture' },
  vegetables: {
    occupation: '耕種農業 Cultivation agriculture',
    operation: '畑作・野菜 Upland field cropping/ Vegetable growing',
  },
  dairy: { occupation: '畜産農業 Livestock agriculture', operation: '酪農 Dairy' },
  scaffolding: { occupation: 'とび Scaffolding', operation: 'とび Scaffolding building work' },
  formwork: { occupation: '型枠施工 Frame working', operation: '型枠工事 Framing construction work' },
  reinforcement: {
    occupation: '鉄筋施工 Reinforcing bar construction',
    operation: '鉄筋組立て Assembling reinforced rod bar work',
  },
  semiAutomaticWelding: { occupation: '溶接 Welding', operation: '半自動溶接 Semi-automatic welding' },
  manualWelding: { occupation: '溶接 Welding', operation: '手溶接 Manual welding' },
  injectionMolding: { occupation: 'プラスチック成形 Plastic molding', operation: '射出成形 Injection forming work' },
  metalPress: { occupation: '金属プレス加工 Metal press', operation: '金属プレス Metal press operation' },
  electronicsAssembly: {
    occupation: '電子機器組立て Electronic equipment assembling',
    operation: '電子機器組立て Electronic devices assembling work',
  },
  packaging: { occupation: '工業包装 Industrial packaging', operation: '工業包装 Industrial wrapping work' },
  sewing: {
    occupation: "婦人子供服製造 Ladies'and children's dress making",
    operation: '婦人子供既製服縫製 Sewing work of ready-made clothes for ladies and children',
  },
  automobileRepair: {
    occupation: '自動車整備 Automobile repair and maintenance',
    operation: '自動車整備 Automobile repair and maintenance work',
  },
  buildingCleaning: {
    occupation: 'ビルクリーニング Building cleaning management',
    operation: 'ビルクリーニング Building cleaning management work',
  },
  nursingCare: { occupation: '介護 Care worker', operation: '介護 Care worker' },
};
