export const APPLICATION_FORM_SOURCE = 'The application form';
export const USUAL_PRACTICE_SOURCE = 'Usual practice; no official page confirms it';
export const ENGINEER_PAGE_URL = 'https://www.moj.go.jp/isa/applications/status/gijinkoku.html';
export const DEPENDENT_PAGE_URL = 'https://www.moj.go.jp/isa/applications/status/dependent.html';
export const PHOTO_PAGE_URL = 'https://www.moj.go.jp/isa/applications/status/photo_info_00002.html';
export const RENEWAL_PAGE_URL = 'https://www.moj.go.jp/isa/applications/procedures/16-3.html';
export const IMMIGRATION_ACT_URL = 'https://laws.e-gov.go.jp/law/326CO0000000319';
export const ENFORCEMENT_REGULATION_URL = 'https://laws.e-gov.go.jp/law/356M50000010054';
export const PERMANENT_RESIDENCE_LIST_URL = 'https://www.moj.go.jp/isa/content/001422063.xlsx';

// Scriveners' accounts of why applications are sent back or refused.
export const COMMON_DEFECTS_URL = 'https://okonogikei-xiaocimugui.com/?p=605';
export const COMMON_REFUSALS_URL = 'https://okonogikei-xiaocimugui.com/?p=370';
