/** @type {import('./index.js').OfficialBlank[]} */
export const STUDENT_BLANKS = [
  {
    id: 'isa-extension-p-student',
    url: 'https://www.moj.go.jp/isa/content/930004106.pdf',
    sha256: 'bb3bc66715506e1dcd209707d44f812a0230b928ebe097e2fd58101c8b8109ce',
  },
];
