export const SHINJUKU = {
  postalCode: '1690073',
  municipalityCode: '13104',
  prefecture: '東京都',
  latitude: 35.697,
  longitude: 139.712,
  landmassId: 'mainland',
};

export const OSAKA = {
  postalCode: '5300001',
  municipalityCode: '27127',
  prefecture: '大阪府',
  latitude: 34.704,
  longitude: 135.5,
  landmassId: 'mainland',
};
