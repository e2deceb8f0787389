/**
 * A run of rows about one person, or about the certificate itself when it has no `role`.
 * `items` maps each key of CERTIFICATE_ITEMS, in the source's order, to the caption to look for there, or to ''.
 *
 * @typedef {{ role?: string, items: Record<string, string> }} CertificatePart
 * @typedef {{ title: string, heading?: string, parts: CertificatePart[] }} CertificateLayout
 */

const VIETNAM_HEADING = 'ベトナム社会主義共和国 独立・自由・幸福';

const describePeople = (roles, items) => roles.map((role) => ({ role, items }));

const STANDARD_PERSON = { name: '', birthDate: '', nationality: '', residence: '' };
const STANDARD_ISSUE = { issuer: '', issueDate: '', signer: '', seal: '' };
const VIETNAM_PERSON = {
  name: 'Họ, chữ đệm, tên',
  birthDate: 'Ngày, tháng, năm sinh',
  ethnicity: 'Dân tộc',
  nationality: 'Quốc tịch',
  residence: 'Nơi cư trú',
  identityNumber: 'Giấy tờ tùy thân',
};
const VIETNAM_REGISTRATION = {
  registrationPlace: 'Nơi đăng ký',
  registrationDate: 'Ngày, tháng, năm đăng ký',
  signer: 'Người ký',
  seal: '',
};
const CHINA_PERSON = {
  name: '姓名',
  sex: '性别',
  nationality: '国籍',
  birthDate: '出生日期',
  identityNumber: '身份证件号',
};
const NEPAL_REGISTRATION = { issuer: 'कार्यालय, वडा', number: 'दर्ता नम्बर', registrationDate: 'दर्ता मिति' };
const NEPAL_PERSON = {
  name: 'नाम',
  birthDate: 'जन्म मिति',
  identityNumber: 'नागरिकता वा राहदानी नम्बर',
  residence: 'स्थायी ठेगाना',
};
const NEPAL_REGISTRAR = { signer: 'स्थानीय पञ्जिकाधिकारी', seal: '' };
const PHILIPPINES_REGISTRY = { registrationPlace: 'Province, City/Municipality', number: 'Registry No.' };
const PHILIPPINES_REGISTRAR = { signer: 'Civil Registrar', registrationDate: '', annotations: 'Remarks/Annotations' };

const MARRIAGE_LAYOUTS = {
  standard: {
    title: '結婚証明書',
    parts: [
      { items: { number: '' } },
      ...describePeople(['husband', 'wife'], STANDARD_PERSON),
      { items: { marriageDate: '', marriagePlace: '', registrationDate: '', ...STANDARD_ISSUE } },
    ],
  },
  VNM: {
    title: '結婚証明書',
    heading: VIETNAM_HEADING,
    parts: [
      { items: { heading: '', number: 'Số' } },
      ...describePeople(['wife', 'husband'], VIETNAM_PERSON),
      { items: VIETNAM_REGISTRATION },
    ],
  },
  CHN: {
    title: '結婚証',
    parts: [
      { items: { holder: '持证人', registrationDate: '登记日期', number: '结婚证字号' } },
      ...describePeople(['husband', 'wife'], CHINA_PERSON),
      { items: { issuer: '登记机关', signer: '婚姻登记员', seal: '' } },
    ],
  },
  NPL: {
    title: '婚姻登録証明書',
    parts: [
      { items: { ...NEPAL_REGISTRATION, marriageDate: 'विवाह मिति', marriageKind: 'विवाहको किसिम' } },
      ...describePeople(['husband', 'wife'], {
        ...NEPAL_PERSON,
        fatherName: 'बाबुको नाम',
        motherName: 'आमाको नाम',
        grandfatherName: 'बाजेको नाम',
      }),
      { items: NEPAL_REGISTRAR },
    ],
  },
  PHL: {
    title: '婚姻証明書',
    parts: [
      { items: PHILIPPINES_REGISTRY },
      ...describePeople(['husband', 'wife'], {
        name: 'Name',
        birthDate: 'Date of Birth',
        age: 'Age',
        birthplace: 'Place of Birth',
        nationality: 'Citizenship',
        residence: 'Residence',
        religion: 'Religion',
        fatherName: 'Name of Father',
        motherName: 'Maiden Name of Mother',
      }),
      {
        items: {
          marriagePlace: 'Place of Marriage',
          marriageDate: 'Date of Marriage',
          licenceNumber: 'Marriage License No.',
          officiant: 'Solemnizing Officer',
          witnesses: 'Witnesses',
          ...PHILIPPINES_REGISTRAR,
        },
      },
    ],
  },
};

const BIRTH_LAYOUTS = {
  standard: {
    title: '出生証明書',
    parts: [
      { items: { number: '' } },
      { role: 'child', items: { name: '', sex: '', birthDate: '', birthplace: '', nationality: '' } },
      ...describePeople(['father', 'mother'], STANDARD_PERSON),
      { items: { registrationDate: '', ...STANDARD_ISSUE } },
    ],
  },
  VNM: {
    title: '出生証明書',
    heading: VIETNAM_HEADING,
    parts: [
      { items: { heading: '', number: 'Số' } },
      {
        role: 'child',
        items: {
          name: 'Họ, chữ đệm, tên',
          birthDate: 'Ngày, tháng, năm sinh',
          sex: 'Giới tính',
          ethnicity: 'Dân tộc',
          nationality: 'Quốc tịch',
          birthplace: 'Nơi sinh',
          origin: 'Quê quán',
          identityNumber: 'Số định danh cá nhân',
        },
      },
      ...describePeople(['mother', 'father'], {
        name: 'Họ, chữ đệm, tên',
        birthYear: 'Năm sinh',
        ethnicity: 'Dân tộc',
        nationality: 'Quốc tịch',
        residence: 'Nơi cư trú',
      }),
      { items: VIETNAM_REGISTRATION },
    ],
  },
  CHN: {
    title: '出生医学証明',
    parts: [
      {
        role: 'child',
        items: {
          name: '新生儿姓名',
          sex: '性别',
          birthDate: '出生时间',
          birthWeight: '出生体重',
          birthplace: '出生地点',
        },
      },
      { items: { hospital: '医疗机构名称' } },
      ...describePeople(['mother', 'father'], {
        name: '姓名',
        age: '年龄',
        nationality: '国籍',
        ethnicity: '民族',
        residence: '住址',
        identityNumber: '有效身份证件号码',
      }),
      { items: { issuer: '签发机构', issueDate: '签发日期', number: '编号', seal: '' } },
    ],
  },
  NPL: {
    title: '出生登録証明書',
    parts: [
      { items: NEPAL_REGISTRATION },
      {
        role: 'child',
        items: {
          name: 'नाम',
          sex: 'लिङ्ग',
          birthDate: 'जन्म मिति',
          birthplace: 'जन्म स्थान',
          residence: 'स्थायी ठेगाना',
          grandfatherName: 'बाजेको नाम',
        },
      },
      ...describePeople(['father', 'mother'], { name: 'नाम', identityNumber: 'नागरिकता वा राहदानी नम्बर' }),
      { items: { informant: 'सूचक', ...NEPAL_REGISTRAR } },
    ],
  },
  PHL: {
    title: '出生証明書',
    parts: [
      { items: PHILIPPINES_REGISTRY },
      {
        role: 'child',
        items: {
          name: 'Name',
          sex: 'Sex',
          birthDate: 'Date of Birth',
          birthplace: 'Place of Birth',
          birthWeight: 'Weight at Birth',
        },
      },
      ...describePeople(['mother', 'father'], {
        name: 'Name (the mother’s maiden name)',
        nationality: 'Citizenship',
        religion: 'Religion',
        age: 'Age',
        residence: 'Residence',
      }),
      {
        items: {
          marriageDate: 'Marriage of Parents: Date',
          marriagePlace: 'Marriage of Parents: Place',
          informant: 'Informant',
          ...PHILIPPINES_REGISTRAR,
        },
      },
    ],
  },
};

function createKinshipParts(openingItems, personItems, closingItems) {
  return [
    { items: openingItems },
    { role: 'subject', items: personItems },
    ...describePeople(['relative', 'secondRelative'], { ...personItems, kinship: '' }),
    { items: { statement: '', ...closingItems } },
  ];
}

const KINSHIP_LAYOUTS = {
  standard: { title: '親族関係証明書', parts: createKinshipParts({ number: '' }, STANDARD_PERSON, STANDARD_ISSUE) },
  VNM: {
    title: '親族関係確認書',
    heading: VIETNAM_HEADING,
    parts: createKinshipParts({ heading: '', number: 'Số' }, VIETNAM_PERSON, STANDARD_ISSUE),
  },
  CHN: {
    title: '親族関係公証書',
    parts: createKinshipParts({ number: '公证书编号' }, CHINA_PERSON, {
      issuer: '公证处',
      signer: '公证员',
      issueDate: '',
      seal: '',
    }),
  },
  NPL: {
    title: '親族関係証明書',
    parts: createKinshipParts({ issuer: 'वडा कार्यालय', number: 'चलानी नम्बर', issueDate: 'मिति' }, NEPAL_PERSON, {
      signer: '',
      seal: '',
    }),
  },
  PHL: {
    title: '親族関係証明書',
    parts: createKinshipParts(PHILIPPINES_REGISTRY, STANDARD_PERSON, PHILIPPINES_REGISTRAR),
  },
};

/**
 * Layouts by certificate type, then by the issuing country's code. `standard` serves any other country.
 * Editions differ, so only the names, the office and one date are required. A blank row is not printed, and the user can
 * add rows.
 *
 * @type {Record<string, Record<string, CertificateLayout>>}
 */
export const CERTIFICATE_LAYOUTS = {
  marriage: MARRIAGE_LAYOUTS,
  birth: BIRTH_LAYOUTS,
  kinship: KINSHIP_LAYOUTS,
  other: {
    standard: {
      title: '',
      parts: [
        { items: { number: '' } },
        { role: 'subject', items: { name: '', birthDate: '' } },
        { items: { statement: '', ...STANDARD_ISSUE } },
      ],
    },
  },
};
