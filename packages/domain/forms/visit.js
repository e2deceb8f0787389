/** @type {import('./index.js').OfficialBlank[]} */
export const VISIT_BLANKS = [
  {
    id: 'mofa-visa-application-form',
    url: 'https://www.mofa.go.jp/files/000124525.pdf',
    sha256: '0217f06c20d597a3602673f0c85fbf01fcf27f38e7acdf3ffc43ad4c1eb8591e',
  },
  {
    id: 'mofa-invitation-letter',
    url: 'https://www.mofa.go.jp/mofaj/files/000472928.pdf',
    sha256: 'd1fb9d89a806d72fdf2cd9d46d8f8558a53eced9a0f72b2edac95d1c138d069d',
  },
  {
    id: 'mofa-letter-of-guarantee',
    url: 'https://www.mofa.go.jp/mofaj/files/000472926.pdf',
    sha256: '792f53b84af497478a56abe230de564a5d46eb3da7f0f0cc3a855c5d296a6e22',
  },
  {
    id: 'mofa-schedule-of-stay',
    url: 'https://www.mofa.go.jp/mofaj/files/000472934.pdf',
    sha256: 'a809a475e577f216a78a466d9bafb8584b1181e489081fe531feb9029cf93a99',
  },
  {
    id: 'mofa-short-stay-packet-2025-04',
    url: 'https://www.mofa.go.jp/mofaj/files/000472950.pdf',
    sha256: 'cf26d8d0ddb6068309c267b8917c7683933f565c62f2bbe2423031c0ad72da9a',
  },
];
