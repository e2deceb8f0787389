import { addMonths } from '../../dates/calendarDates.js';
import { createLocalizedText, joinList } from '../../text/localizedText.js';
import { createAnswerRule } from '../ruleFactories.js';
import { COMMON_DEFECTS_URL, PHOTO_PAGE_URL } from '../sources.js';

/** @typedef {import('../types.js').Rule} Rule */

const FACE_PHOTO_ASPECT_RATIO = 35 / 45;
// Wide enough to accept a photo that is already 30 × 40 mm.
const ASPECT_RATIO_TOLERANCE = 0.04;

const QUALITY_ISSUE_NAMES = {
  tilt: { ja: '傾き', en: 'tilted', vi: 'bị nghiêng', zh: '倾斜', ne: 'बाङ्गो' },
  dark: { ja: '暗い', en: 'dark', vi: 'bị tối', zh: '偏暗', ne: 'अँध्यारो' },
  finger: { ja: '指の写り込み', en: 'a finger in the frame', vi: 'có ngón tay', zh: '有手指入镜', ne: 'औँला देखिएको' },
  corner: { ja: '角の欠け', en: 'a missing corner', vi: 'mất góc', zh: '缺角', ne: 'कुना काटिएको' },
};

const NEW_PHOTO_REMEDY = {
  ja: '新しい写真を撮ってください。',
  en: 'Take a new photo.',
  vi: 'Hãy chụp ảnh mới.',
  zh: '请重新拍一张照片。',
  ne: 'नयाँ फोटो खिच्नुहोस्।',
};

function listFacePhotoSlots({ documentSlots }) {
  return documentSlots.filter(({ template, files }) => template.captureShape === 'face' && files.length > 0);
}

const hasFacePhoto = (resolvedCase) => listFacePhotoSlots(resolvedCase).length > 0;

function checkPhotoAge(resolvedCase) {
  return listFacePhotoSlots(resolvedCase)
    .filter(
      ({ template, values }) =>
        values.issuedOn && addMonths(values.issuedOn, template.maxAgeMonths) < resolvedCase.filingDate,
    )
    .map(({ docCode, template }) => ({
      severity: 'error',
      code: 'photo_expired',
      docCode,
      parameters: { monthCount: template.maxAgeMonths },
    }));
}

/** @type {Rule} */
export const PHOTO_AGE_RULE = {
  code: 'photo_age',
  source: PHOTO_PAGE_URL,
  check: checkPhotoAge,
  hasInput: (resolvedCase) => listFacePhotoSlots(resolvedCase).some(({ values }) => values.issuedOn),
  title: {
    ja: '写真は新しい',
    en: 'The face photo is recent',
    vi: 'Ảnh thẻ còn mới',
    zh: '证件照是近期拍摄的',
    ne: 'फोटो हालसालैको हो',
  },
  messages: {
    photo_expired: {
      title: {
        ja: '写真が古すぎます',
        en: 'The face photo is too old',
        vi: 'Ảnh thẻ đã quá cũ',
        zh: '证件照太旧',
        ne: 'फोटो धेरै पुरानो भयो',
      },
      reason: {
        ja: '提出前{monthCount}か月以内に撮ったものが必要です。',
        en: 'It must be taken within {monthCount} months before you file.',
        vi: 'Ảnh phải chụp trong vòng {monthCount} tháng trước ngày nộp.',
        zh: '须为提交前{monthCount}个月内拍摄。',
        ne: 'बुझाउनुअघिको {monthCount} महिनाभित्र खिचेको हुनुपर्छ।',
      },
      remedy: NEW_PHOTO_REMEDY,
    },
  },
};

function hasWrongShape({ mime, pixelWidth, pixelHeight }) {
  return mime !== 'image/jpeg' || Math.abs(pixelWidth / pixelHeight - FACE_PHOTO_ASPECT_RATIO) > ASPECT_RATIO_TOLERANCE;
}

function checkPhotoSize(resolvedCase) {
  return listFacePhotoSlots(resolvedCase)
    .filter(({ files }) => files.some(hasWrongShape))
    .map(({ docCode }) => ({ severity: 'error', code: 'photo_wrong_size', docCode }));
}

/** @type {Rule} */
export const PHOTO_SIZE_RULE = {
  code: 'photo_size',
  source: PHOTO_PAGE_URL,
  check: checkPhotoSize,
  hasInput: hasFacePhoto,
  title: {
    ja: '写真のサイズは正しい',
    en: 'The face photo has the right size',
    vi: 'Ảnh thẻ đúng kích thước',
    zh: '证件照尺寸正确',
    ne: 'फोटोको आकार ठीक छ',
  },
  messages: {
    photo_wrong_size: {
      title: {
        ja: '写真のサイズが違います',
        en: 'The face photo has the wrong size',
        vi: 'Ảnh thẻ sai kích thước',
        zh: '证件照尺寸不对',
        ne: 'फोटोको आकार मिलेन',
      },
      reason: {
        ja: '申請書の写真欄に合いません。',
        en: 'It does not fit the photo box of the form.',
        vi: 'Ảnh không vừa khung ảnh trên đơn.',
        zh: '与申请表的照片栏不符。',
        ne: 'यो फारमको फोटो कोठामा मिल्दैन।',
      },
      remedy: {
        ja: '写真を追加し直して、ガイドに合わせて切り抜いてください。',
        en: 'Add it again as a photo and crop it to the guide.',
        vi: 'Hãy thêm lại ảnh và cắt theo khung hướng dẫn.',
        zh: '请重新添加照片并按参考线裁剪。',
        ne: 'फोटो फेरि थपेर गाइडअनुसार काट्नुहोस्।',
      },
    },
  },
};

export const PHOTO_EDITING_RULE = createAnswerRule({
  code: 'photo_edited',
  source: PHOTO_PAGE_URL,
  key: 'isEdited',
  triggerValue: 'yes',
  severity: 'warning',
  title: {
    ja: '写真は加工されていない',
    en: 'The face photo is new and unedited',
    vi: 'Ảnh thẻ mới và không chỉnh sửa',
    zh: '证件照未经修饰',
    ne: 'फोटो नयाँ र सम्पादन नगरिएको हो',
  },
  message: {
    title: {
      ja: '写真が受け付けられないおそれがあります',
      en: 'The face photo may be refused',
      vi: 'Ảnh thẻ có thể bị từ chối',
      zh: '证件照可能不被受理',
      ne: 'फोटो अस्वीकार हुन सक्छ',
    },
    reason: {
      ja: '加工・反転した写真や古い写真は、規格に合いません。',
      en: 'Beautified, mirrored or old photos do not meet the photo rules.',
      vi: 'Ảnh làm đẹp, lật hoặc ảnh cũ không đạt quy định.',
      zh: '美颜、镜像或旧照片不符合规定。',
      ne: 'सुन्दर बनाइएको, दायाँ-बायाँ उल्टिएको वा पुरानो फोटो नियमअनुसार हुँदैन।',
    },
    remedy: NEW_PHOTO_REMEDY,
  },
});

function checkScanQuality({ documentSlots }) {
  return documentSlots.flatMap(({ docCode, files }) => {
    const qualityIssues = [...new Set(files.flatMap((file) => file.qualityIssues ?? []))];
    if (qualityIssues.length === 0) return [];
    const issueNames = createLocalizedText((language) =>
      joinList(
        qualityIssues.map((issue) => QUALITY_ISSUE_NAMES[issue][language]),
        language,
      ),
    );
    return [{ severity: 'warning', code: 'scan_quality_low', docCode, parameters: { issueNames } }];
  });
}

/** @type {Rule} */
export const SCAN_QUALITY_RULE = {
  code: 'scan_quality',
  source: COMMON_DEFECTS_URL,
  check: checkScanQuality,
  hasInput: ({ documents }) => documents.some((document) => document.mime === 'image/jpeg'),
  title: {
    ja: '書類の写真に問題は見つからない',
    en: 'No problem was found in the photos of the papers',
    vi: 'Không thấy lỗi trong ảnh chụp giấy tờ',
    zh: '材料照片未发现问题',
    ne: 'कागजातका फोटोमा समस्या भेटिएन',
  },
  messages: {
    scan_quality_low: {
      title: {
        ja: '読みにくいおそれ：{name}',
        en: 'May be hard to read: {name}',
        vi: 'Có thể khó đọc: {name}',
        zh: '可能不清晰：{name}',
        ne: 'पढ्न गाह्रो हुन सक्छ: {name}',
      },
      reason: {
        ja: '見つかった問題：{issueNames}。読めない写しは出し直しになります。',
        en: 'Found: {issueNames}. A copy that cannot be read is sent back.',
        vi: 'Phát hiện: {issueNames}. Bản sao không đọc được sẽ bị trả lại.',
        zh: '发现的问题：{issueNames}。看不清的复印件会被退回。',
        ne: 'भेटिएको: {issueNames}। पढ्न नसकिने प्रति फिर्ता आउँछ।',
      },
      remedy: {
        ja: '明るい場所で、真上から撮り直してください。',
        en: 'Retake it in good light, from straight above.',
        vi: 'Hãy chụp lại ở nơi sáng, thẳng từ trên xuống.',
        zh: '请在光线充足处从正上方重拍。',
        ne: 'उज्यालोमा, ठीक माथिबाट फेरि खिच्नुहोस्।',
      },
    },
  },
};
