/** @type {import('./index.js').OfficialBlank[]} */
export const ENGINEER_BLANKS = [
  {
    id: 'isa-extension-n-engineer',
    url: 'https://www.moj.go.jp/isa/content/930004094.pdf',
    sha256: 'f4a84e52db12074d9e007d0228fc8116c9f522dd6d4ad3dde920c6ee2bbecab3',
  },
];
