/** @type {import('./index.js').OfficialBlank[]} */
export const PERMANENT_BLANKS = [
  {
    id: 'isa-permanent-residence',
    url: 'https://www.moj.go.jp/isa/content/930002835.pdf',
    sha256: '5129c9636092d13538f25fab681d6730e7d5d871561ae34fab0542083b85da1f',
  },
  {
    id: 'isa-pr-acknowledgement',
    url: 'https://www.moj.go.jp/isa/content/001355579.pdf',
    sha256: 'e2b5e2c1103b097400ffafdea6d9e2fd77103cb6be551f01e9baef8aa5b5ed74',
  },
];
