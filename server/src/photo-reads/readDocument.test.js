import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import {
  drawCard2012,
  drawCard2026,
  drawCardBack,
  drawLetter,
  drawPassport,
  drawSpecifiedCard,
  simulatePhoto,
} from '../../test/photo-reads/drawDocuments.js';
import { loadPostalTable } from './loadPostalTable.js';
import { createOcrEngine } from './ocr/ocrEngine.js';
import { decodeImage } from './ocr/rasterImage.js';
import { readDocument } from './readDocument.js';

const CARD_FIELDS = {
  fullName: 'TRAN VAN KHOA',
  familyName: 'TRAN',
  givenName: 'VAN KHOA',
  birthDate: '1994-07-23',
  sex: 'male',
  nationality: 'VNM',
  status: 'engineer',
  stayExpiry: '2029-04-16',
  cardNumber: 'KP40719352RE',
  cardExpiry: '2029-04-16',
  address: '東京都新宿区百人町2丁目14番8号',
};
const MRZ_LINES = ['P<NPLTHAPA<MAGAR<<SITA<KUMARI'.padEnd(44, '<'), 'PA04821936NPL9603149F3308279<<<<<<<<<<<<<<02'];
const PASSPORT_FIELDS = {
  fullName: 'THAPA MAGAR SITA KUMARI',
  familyName: 'THAPA MAGAR',
  givenName: 'SITA KUMARI',
  birthDate: '1996-03-14',
  sex: 'female',
  nationality: 'NPL',
  passportNumber: 'PA0482193',
  passportExpiry: '2033-08-27',
};

const engine = await createOcrEngine();
const postalTable = await loadPostalTable();
after(engine.close);

async function readImage(imageBytes) {
  return readDocument(await decodeImage(imageBytes), { engine, postalTable, today: '2027-01-08' });
}

test('reads a card of the 2012 layout', async () => {
  assert.deepEqual(await readImage(await drawCard2012()), {
    documentType: 'residenceCard',
    fields: { ...CARD_FIELDS, periodOfStay: '36' },
  });
});

test('reads a dark, tilted card of the 2026 layout at a quarter turn', async () => {
  const photo = await simulatePhoto(await drawCard2026(), { angle: 110, brightness: 0.4 });

  assert.deepEqual((await readImage(photo)).fields, CARD_FIELDS);
});

test('tells the two expiry dates of a specified residence card apart', async () => {
  const { fields } = await readImage(await drawSpecifiedCard({ cardExpiry: '2029年04月09日' }));

  assert.deepEqual(fields, { ...CARD_FIELDS, cardExpiry: '2029-04-09' });
});

test('joins a name that takes two rows', async () => {
  const { fields } = await readImage(await drawCard2012({ name: 'HERATH MUDIYANSELAGE\nKASUN BANDARA' }));

  assert.equal(fields.fullName, 'HERATH MUDIYANSELAGE KASUN BANDARA');
});

test('reads no end of stay from the card of a permanent resident', async () => {
  const card = await drawCard2012({ status: '永住者', periodOfStay: '**年**月', stayExpiry: '****年**月**日' });

  const { fields } = await readImage(card);

  assert.deepEqual(
    [fields.status, fields.stayExpiry, fields.cardExpiry],
    ['permanentResident', undefined, '2029-04-16'],
  );
});

test('omits a number and a date with a hidden digit', async () => {
  const { fields } = await readImage(await drawCard2012({ cardNumber: 'KP407 9352RE', birthDate: '1994年07月2 日' }));

  assert.deepEqual([fields.fullName, fields.cardNumber, fields.birthDate], ['TRAN VAN KHOA', undefined, undefined]);
});

test('reads the last address on the back', async () => {
  const back = await drawCardBack(['東京都港区港南5丁目5番30号', '埼玉県川口市芝園町3番12号']);

  assert.deepEqual(await readImage(await simulatePhoto(back, { angle: -8 })), {
    documentType: 'residenceCardBack',
    fields: { address: '埼玉県川口市芝園町3番12号' },
  });
});

test('does not fall back on an older address when the last is illegible', async () => {
  const back = await drawCardBack(['東京都港区港南5丁目5番30号', '']);

  assert.deepEqual(await readImage(back), { documentType: 'residenceCardBack', fields: {} });
});

for (const angle of [0, 90, 180, 255]) {
  test(`reads a passport turned by ${angle} degrees`, async () => {
    const photo = await simulatePhoto(await drawPassport(MRZ_LINES), { angle });

    assert.deepEqual(await readImage(photo), { documentType: 'passport', fields: PASSPORT_FIELDS });
  });
}

test('reads a passport that is small in the frame', async () => {
  const photo = await simulatePhoto(await drawPassport(MRZ_LINES), { margin: 1400 });

  assert.deepEqual((await readImage(photo)).fields, PASSPORT_FIELDS);
});

test('reads a grayscale image that its EXIF orientation mirrors', async () => {
  const photo = await sharp(await drawPassport(MRZ_LINES))
    .flop()
    .toColourspace('b-w')
    .withMetadata({ orientation: 2 })
    .toBuffer();

  assert.deepEqual((await readImage(photo)).fields, PASSPORT_FIELDS);
});

test('reads nothing from another document that has a name and dates', async () => {
  assert.deepEqual(await readImage(await drawLetter()), { documentType: null, fields: {} });
});
