import { APPLICATION_FORM_SOURCE } from '../../check/sources.js';
import { getRows } from '../../fields/rows.js';
import { PARENT_AND_SIBLING_KINSHIPS } from './relativeGroups.js';

function checkRelativesList(resolvedCase) {
  const rows = ['closeRelatives', 'otherRelatives'].flatMap((groupKey) => getRows(resolvedCase, groupKey));
  if (rows.some(({ values }) => PARENT_AND_SIBLING_KINSHIPS.includes(values.relativeKinship))) return [];
  return [{ severity: 'warning', code: 'parents_and_siblings_unlisted', fieldKey: 'otherRelatives' }];
}

/** @type {import('../../check/types.js').Rule} */
export const RELATIVES_LIST_RULE = {
  code: 'relatives_list',
  source: APPLICATION_FORM_SOURCE,
  check: checkRelativesList,
  title: {
    ja: '親族の一覧に親か兄弟姉妹がいる',
    en: 'The list of relatives has a parent or sibling',
    vi: 'Danh sách người thân có cha mẹ hoặc anh chị em',
    zh: '亲属名单列有父母或兄弟姐妹',
    ne: 'नातेदारको सूचीमा आमाबुबा वा दाजुभाइ-दिदीबहिनी छन्',
  },
  messages: {
    parents_and_siblings_unlisted: {
      title: {
        ja: '親も兄弟姉妹も記載されていません',
        en: 'No parent or sibling is listed',
        vi: 'Chưa ghi cha mẹ hay anh chị em nào',
        zh: '未列出父母或兄弟姐妹',
        ne: 'आमाबुबा वा दाजुभाइ-दिदीबहिनी कोही लेखिएको छैन',
      },
      reason: {
        ja: '国外に住む方も含め、親と兄弟姉妹の全員を記載します。',
        en: 'The list asks for all of the applicant’s parents and siblings, abroad too.',
        vi: 'Danh sách yêu cầu ghi đủ cha mẹ và anh chị em, kể cả ở nước ngoài.',
        zh: '须列出父母和所有兄弟姐妹，包括住在国外的。',
        ne: 'सूचीमा विदेशमा बस्नेसहित आमाबुबा र सबै दाजुभाइ-दिदीबहिनी लेख्नुपर्छ।',
      },
      remedy: {
        ja: '該当する方がいれば追加してください。',
        en: 'Add them if you have any.',
        vi: 'Nếu có, hãy thêm vào.',
        zh: '如有，请添加。',
        ne: 'हुनुहुन्छ भने थप्नुहोस्।',
      },
    },
  },
};
