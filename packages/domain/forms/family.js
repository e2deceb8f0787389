/** @type {import('./index.js').OfficialBlank[]} */
export const FAMILY_BLANKS = [
  {
    id: 'isa-extension-r-dependent',
    url: 'https://www.moj.go.jp/isa/content/930004110.pdf',
    sha256: 'd9e555e70774f8295403b76e0773309d92a69519a3f9ec0e1c9e5c737ab19276',
  },
  {
    id: 'isa-coe-n-engineer',
    url: 'https://www.moj.go.jp/isa/content/930004029.pdf',
    sha256: '62384b4f04ac715c59a798d766cd8d92ba8b3c7bd895ba2c0a20d1d3dd939e81',
  },
  {
    id: 'isa-acquisition-newborn-questionnaire',
    url: 'https://www.moj.go.jp/isa/content/001350118.pdf',
    sha256: '6f0f6a73b2e6cea468f5bdad4b0372a51e7810f0e98dc91a3c3c92a4691de0a9',
  },
];
