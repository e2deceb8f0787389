/** @type {import('./index.js').OfficialBlank[]} */
export const SPOUSE_BLANKS = [
  {
    id: 'isa-extension-t-spouse',
    url: 'https://www.moj.go.jp/isa/content/930004114.pdf',
    sha256: '8cce68867efbb2b915510efbca49ec4ee1917bbbb47013b57e566e45b2fac601',
  },
];
