/** @type {import('./index.js').OfficialBlank[]} */
export const WORK_BLANKS = [
  {
    id: 'isa-change-n-engineer',
    url: 'https://www.moj.go.jp/isa/content/930004064.pdf',
    sha256: 'c27a6c3b3e3aa4e39905a660af455abcc14e41326b13bc9537c950d6b5dd3529',
  },
];
