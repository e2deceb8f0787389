import sharp from 'sharp';
import { drawPhoto, drawPortrait, SURFACES } from '../../test/support/drawPhoto.js';
import {
  answerFileChooser,
  CASE_WITHOUT_DOCUMENTS,
  createFakeCamera,
  dragOverPhoto,
  exhaustPhotoReads,
  failCameraPreview,
  pressButton,
  pressShutter,
  waitForPreview,
} from '../support/capture.js';

const CARD_FIELDS = {
  fullName: 'DELA CRUZ MARIA',
  birthDate: '1994-05-17',
  sex: 'female',
  nationality: 'PHL',
  cardNumber: 'EF98765432GH',
  address: '東京都新宿区西新宿2-8-1',
};

const camera = createFakeCamera();

export const { browserArguments } = camera;

function defineCameraScene(name, docCode, drawFrame, interact) {
  return {
    name,
    account: CASE_WITHOUT_DOCUMENTS,
    device: { permissions: ['camera'] },
    async prepare(device) {
      await camera.setFrame(await drawFrame());
      await device.navigate('Capture', { caseId: device.account.caseId, docCode });
      await waitForPreview(device.page);
      await interact?.(device);
    },
  };
}

function defineReviewScene(name, photoOptions, interact) {
  return defineCameraScene(
    name,
    'tax-certificates',
    () => drawPhoto({ surface: SURFACES.wood, ...photoOptions }),
    async (device) => {
      await pressShutter(device.page);
      await interact?.(device);
    },
  );
}

/** Without a `response`, the read never completes. */
function defineReadScene(name, response, interact) {
  return {
    name,
    account: { scenarioName: 'renewal-engineer' },
    async prepare(device) {
      await device.page.route('**/photo-reads', (route) => response && route.fulfill(response));
      await device.navigate('PhotoRead', { caseId: device.account.caseId, docCode: 'residence-card' });
      await interact?.(device);
    },
  };
}

// The browser's preview mirrors the fake camera, as it does a front camera.
const drawCard = async () =>
  sharp(await drawPhoto({ document: 'card', surface: SURFACES.wood }))
    .flop()
    .toBuffer();
const drawCardBack = () => drawPhoto({ document: 'cardBack', surface: SURFACES.wood });
const cardResponse = { json: { documentType: 'residenceCard', fields: CARD_FIELDS } };
const createErrorResponse = (status, code) => ({ status, json: { error: { code, message: code } } });

export const scenes = [
  defineCameraScene('camera-card', 'residence-card', drawCard),
  defineCameraScene('camera-card-back', 'residence-card', drawCardBack, async (device) => {
    await pressShutter(device.page);
    await pressButton(device, 'capture:review.use');
    await waitForPreview(device.page);
  }),
  defineCameraScene('camera-passport', 'passport', drawCard),
  defineCameraScene('camera-page', 'tax-certificates', () => drawPhoto({ scale: 1.15 })),
  defineCameraScene('camera-face', 'face-photo', drawPortrait),
  defineCameraScene('camera-refused-file', 'passport', drawCard, async (device) => {
    await answerFileChooser(device.page, { 'scan.pdf': [] }, () => pressButton(device, 'capture:pdf'));
    await device.page.getByRole('alert').waitFor();
  }),
  defineCameraScene('guide', 'passport', drawCard, (device) => pressButton(device, 'capture:guide.title')),
  defineCameraScene('guide-face', 'face-photo', drawPortrait, (device) => pressButton(device, 'capture:guide.title')),
  defineCameraScene('face-crop', 'face-photo', drawPortrait, ({ page }) => pressShutter(page)),
  {
    name: 'permission-denied',
    account: CASE_WITHOUT_DOCUMENTS,
    device: { permissions: [] },
    async prepare({ page, t, navigate, account }) {
      await navigate('Capture', { caseId: account.caseId, docCode: 'passport' });
      await page.getByText(t('capture:camera.denied.title')).waitFor();
    },
  },
  {
    name: 'camera-failed',
    account: CASE_WITHOUT_DOCUMENTS,
    device: { permissions: ['camera'] },
    isIsolated: true,
    async prepare({ page, t, navigate, account }) {
      await failCameraPreview(page);
      await navigate('Capture', { caseId: account.caseId, docCode: 'passport' });
      await page.getByText(t('capture:camera.failed.title')).waitFor();
    },
  },
  defineCameraScene('review-card', 'residence-card', drawCard, ({ page }) => pressShutter(page)),
  defineReviewScene('review-clean', {}),
  defineReviewScene('review-tilt', { rotationDegrees: 20 }),
  defineReviewScene('review-finger', { fingerColor: '#D9A08A' }),
  defineReviewScene('review-dark-corner', { brightness: 0.5, offsetX: 260 }),
  defineReviewScene('discard', {}, (device) => pressButton(device, 'common:back')),
  defineReviewScene('crop', {}, (device) => pressButton(device, 'capture:crop.title')),
  defineReviewScene('black-out', {}, async (device) => {
    await pressButton(device, 'capture:redact.title');
    await dragOverPhoto(device, { x: 0.3, y: 0.4 }, { x: 0.7, y: 0.41 });
  }),
  defineReadScene('read-loading'),
  defineReadScene('read-result', cardResponse, ({ page }) => page.getByTestId('confirm-read').waitFor()),
  defineReadScene('read-back', cardResponse, ({ page, t }) =>
    page.getByRole('radio', { name: t('common:yes'), exact: true }).click(),
  ),
  defineReadScene('read-name-split', cardResponse, ({ page }) => page.getByRole('checkbox').first().click()),
  defineReadScene('read-unreadable', createErrorResponse(422, 'nothing_read')),
  defineReadScene('read-quota', createErrorResponse(429, 'quota_exceeded')),
  defineReadScene('read-failed', createErrorResponse(503, 'service_unavailable'), ({ page, t }) =>
    page.getByText(t('capture:read.failed.title')).waitFor(),
  ),
  {
    name: 'scan-member-quota',
    async prepare(device, harness) {
      await exhaustPhotoReads(device, harness);
      await device.navigate('ScanMember');
    },
  },
  {
    name: 'scan-member-offline',
    async prepare({ navigate, synchronize, setOffline }) {
      await synchronize();
      await setOffline(true);
      await navigate('ScanMember');
    },
  },
];
