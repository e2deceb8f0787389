import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import sharp from 'sharp';

const { resolve } = createRequire(import.meta.url);
GlobalFonts.registerFromPath(
  resolve('@expo-google-fonts/noto-serif-jp/600SemiBold/NotoSerifJP_600SemiBold.ttf'),
  'Mincho',
);
GlobalFonts.registerFromPath(resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'), 'Gothic');

const WIDTH = 1000;
const HEIGHT = 630;

const DEFAULT_CARD = {
  cardNumber: 'KP40719352RE',
  name: 'TRAN VAN KHOA',
  birthDate: '1994年07月23日',
  sex: '男 M.',
  nationality: 'ベトナム',
  address: '東京都新宿区百人町2丁目14番8号',
  status: '技術・人文知識・国際業務',
  periodOfStay: '3年',
  stayExpiry: '2029年04月16日',
  cardExpiry: '2029年04月16日',
};

function drawTexts(texts) {
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  context.fillStyle = '#e6f0dc';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = '#1c1c24';
  for (const { text, x, y, size = 28, font = 'Mincho', maxWidth } of texts) {
    context.font = `${size}px ${font}`;
    context.fillText(text, x, y, maxWidth);
  }
  return canvas.encode('jpeg', 92);
}

function layoutCaption({ ja, en, x = 30, y }) {
  return [
    { text: ja, x, y, size: 21 },
    { text: en, x, y: y + 25, size: 16 },
  ];
}

function layoutIdentity(card) {
  return [
    ...layoutCaption({ ja: '日本国政府', en: 'GOVERNMENT OF JAPAN', y: 42 }),
    ...layoutCaption({ ja: '在留カード', en: 'RESIDENCE CARD', x: 410, y: 42 }),
    ...layoutCaption({ ja: '氏名', en: 'NAME', y: 108 }),
    ...card.name.split('\n').map((text, index) => ({ text, x: 105, y: 112 + 33 * index })),
    ...layoutCaption({ ja: '生年月日', en: 'DATE OF BIRTH', y: 186 }),
    { text: card.birthDate, x: 140, y: 186 },
    ...layoutCaption({ ja: '性別', en: 'SEX', x: 380, y: 186 }),
    { text: card.sex, x: 432, y: 186 },
    ...layoutCaption({ ja: '国籍・地域', en: 'NATIONALITY/REGION', x: 520, y: 186 }),
    { text: card.nationality, x: 640, y: 186 },
    ...layoutCaption({ ja: '住居地', en: 'ADDRESS', y: 250 }),
    { text: card.address, x: 130, y: 264, size: 25, maxWidth: 800 },
  ];
}

export function drawCard2012(overrides) {
  const card = { ...DEFAULT_CARD, ...overrides };
  return drawTexts([
    ...layoutIdentity(card),
    { text: `番号 ${card.cardNumber}`, x: 690, y: 58 },
    ...layoutCaption({ ja: '在留資格', en: 'STATUS', y: 320 }),
    { text: card.status, x: 135, y: 322 },
    ...layoutCaption({ ja: '在留期間（満了日）', en: 'PERIOD OF STAY', y: 420 }),
    { text: `${card.periodOfStay}（${card.stayExpiry}）`, x: 260, y: 445 },
    { text: '許可年月日 2026年03月02日　交付年月日 2026年03月02日', x: 30, y: 525, size: 22 },
    { text: `このカードは ${card.cardExpiry}まで有効 です。`, x: 30, y: 582 },
    { text: 'PERIOD OF VALIDITY OF THIS CARD', x: 240, y: 610, size: 16 },
  ]);
}

export function drawCard2026(overrides) {
  const card = { ...DEFAULT_CARD, ...overrides };
  return drawTexts([
    ...layoutIdentity(card),
    ...layoutCaption({ ja: '在留資格', en: 'STATUS', y: 385 }),
    { text: card.status, x: 145, y: 387 },
    ...layoutCaption({ ja: '在留期間満了日', en: 'THE EXPIRY DATE OF THE PERIOD OF STAY', y: 455 }),
    { text: card.stayExpiry, x: 210, y: 453 },
    { text: `番号 No. ${card.cardNumber}`, x: 30, y: 535 },
    { text: `このカードは ${card.cardExpiry}まで有効 です。`, x: 30, y: 578 },
    { text: 'PERIOD OF VALIDITY OF THIS CARD', x: 240, y: 610, size: 16 },
  ]);
}

export function drawSpecifiedCard(overrides) {
  const card = { ...DEFAULT_CARD, ...overrides };
  return drawTexts([
    { text: '氏名', x: 20, y: 60, size: 22 },
    { text: card.name, x: 105, y: 62, size: 32 },
    { text: '住所・', x: 20, y: 148, size: 24 },
    { text: '住居地', x: 20, y: 182, size: 24 },
    { text: card.address.slice(0, 24), x: 105, y: 148 },
    { text: card.address.slice(24), x: 105, y: 182 },
    { text: `性別 ${card.sex[0]}`, x: 845, y: 188, size: 24 },
    { text: `${card.birthDate}生　${card.cardExpiry}まで有効`, x: 380, y: 238, size: 26 },
    { text: `国籍・地域 ${card.nationality}`, x: 330, y: 310, size: 21 },
    { text: card.cardNumber, x: 760, y: 302, size: 21 },
    { text: `在留期間満了日 ${card.stayExpiry}`, x: 330, y: 354, size: 21 },
    { text: `在留資格 ${card.status}`, x: 330, y: 398, size: 21 },
    { text: '資格外活動 許可（週28時間以内・風俗営業不可）', x: 330, y: 450, size: 21 },
  ]);
}

export function drawCardBack(addresses) {
  return drawTexts([
    { text: '住居地記載欄', x: 420, y: 70, size: 24 },
    { text: '届出年月日', x: 60, y: 110, size: 22 },
    { text: '住居地', x: 480, y: 110, size: 22 },
    { text: '記載者印', x: 860, y: 110, size: 22 },
    ...addresses.flatMap((address, index) => [
      { text: `${2024 + index}年12月1日`, x: 35, y: 165 + 65 * index, size: 22 },
      { text: address, x: 230, y: 165 + 65 * index, size: 25, maxWidth: 580 },
      { text: '市区町村長', x: 850, y: 165 + 65 * index, size: 22 },
    ]),
    { text: '資格外活動許可欄', x: 40, y: 480, size: 22 },
    { text: '在留期間更新等許可申請欄', x: 690, y: 480, size: 22 },
    { text: '許可：原則週28時間以内・風俗営業等の従事を除く', x: 50, y: 550, size: 24 },
  ]);
}

export function drawPassport(mrzLines) {
  return drawTexts([
    { text: 'PASSPORT', x: 400, y: 70, size: 36 },
    { text: 'Surname and given names', x: 330, y: 170, size: 20 },
    { text: 'Issuing authority', x: 330, y: 340, size: 20 },
    ...mrzLines.flatMap((line, rowIndex) =>
      [...line].map((text, index) => ({
        text,
        x: 38 + 21 * index + (text === 'I' ? 4 : 0),
        y: 530 + 52 * rowIndex,
        size: 30,
        font: 'Gothic',
        maxWidth: 19,
      })),
    ),
  ]);
}

export function drawLetter() {
  return drawTexts([
    { text: '雇用契約書', x: 400, y: 80, size: 36 },
    { text: '氏名 TRAN VAN KHOA', x: 60, y: 180 },
    { text: '生年月日 1994年07月23日', x: 60, y: 250 },
    { text: 'この契約は2029年03月31日まで有効とする。', x: 60, y: 320 },
  ]);
}

/** Places `imageBytes` on a desk, as a camera would see it. */
export async function simulatePhoto(imageBytes, { angle = 0, margin = 80, brightness = 1, blurSigma = 0.5 } = {}) {
  const background = '#6b4a32';
  const rotatedBytes = await sharp(imageBytes).rotate(angle, { background }).toBuffer();
  return sharp(rotatedBytes)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background })
    .blur(blurSigma)
    .linear(brightness)
    .jpeg({ quality: 80 })
    .toBuffer();
}
