/**
 * The last slot of every procedure, for anything that its list does not name.
 *
 * @type {import('../types.js').DocumentTemplate}
 */
export const OTHER_DOCUMENTS = {
  code: 'other-documents',
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'applicant',
  sampleImage: 'letter',
  isRequired: false,
  mayShowMyNumber: true,
  name: { ja: 'その他の資料', en: 'Other papers', vi: 'Giấy tờ khác', zh: '其他材料', ne: 'अन्य कागजात' },
  hint: {
    ja: '入管や事務所から追加で求められた書類などを入れます。',
    en: 'Anything else, such as a paper that the bureau or an office has asked for.',
    vi: 'Các giấy tờ khác, như giấy tờ mà Cục hoặc văn phòng yêu cầu thêm.',
    zh: '其他材料，如入管局或事务所要求补充的材料。',
    ne: 'अरू कुनै कागजात, जस्तै अध्यागमन वा कानुनी कार्यालयले थप मागेको।',
  },
};
