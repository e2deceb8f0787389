import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadPostalTable } from '../loadPostalTable.js';
import { readAddress } from './readAddress.js';

const postalTable = await loadPostalTable();

function readAddressFromTexts(textsByModel) {
  const page = { readLine: async (box, { model }) => ({ text: textsByModel[model], box }) };
  return readAddress(page, [{ x: 400, y: 250, width: 600, height: 30, angle: 0 }], postalTable);
}

test('confirms a kanji by its Chinese form', async () => {
  const address = await readAddressFromTexts({
    paddle: '东京都港区港南5丁日5番30号铃木八201号',
    tesseract: '東京都港区港南5丁目5番30号鈴木ハイツ201号',
  });

  assert.equal(address, '東京都港区港南5丁目5番30号鈴木ハイツ201号');
});

test('keeps a building name that resembles a block number', async () => {
  const text = '東京都港区港南5丁目5番30号港南第2団地201号';

  assert.equal(await readAddressFromTexts({ paddle: text, tesseract: text }), text);
});

test('omits an address that is cut off before its 号', async () => {
  const text = '東京都港区港南5丁目5番3';

  assert.equal(await readAddressFromTexts({ paddle: text, tesseract: text }), undefined);
});

test('omits an address whose last digit may be the first kana of the building', async () => {
  const address = await readAddressFromTexts({
    paddle: '神奈川県横浜市中区矢口台227番地7口山田804',
    tesseract: '神奈川県横浜市中区矢口台227番地フローラ山田804',
  });

  assert.equal(address, undefined);
});
