// Draws a specimen for every document file that a scenario names and that does not exist yet.
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import fontkit from '@cantoo/fontkit';
import { grayscale, PageSizes, PDFDocument, rgb } from '@cantoo/pdf-lib';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { getProcedure } from '@sorotta/domain/procedures/index.js';

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, '../test/scenarios');
const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
);
const SPECIMEN_MARK = '見本 SPECIMEN';
const TWO_PAGE_SAMPLE_IMAGES = ['tax-certificate', 'contract'];

function fillEllipse(context, { color, x, y, radiusX, radiusY }) {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

function drawFacePhoto() {
  const canvas = createCanvas(413, 531);
  const context = canvas.getContext('2d');
  context.fillStyle = '#DCE9F5';
  context.fillRect(0, 0, canvas.width, canvas.height);
  fillEllipse(context, { color: '#24344F', x: 206, y: 560, radiusX: 215, radiusY: 165 });
  fillEllipse(context, { color: '#D9A982', x: 206, y: 375, radiusX: 48, radiusY: 60 });
  fillEllipse(context, { color: '#2A211C', x: 206, y: 200, radiusX: 108, radiusY: 112 });
  fillEllipse(context, { color: '#E8BC96', x: 206, y: 258, radiusX: 95, radiusY: 124 });
  fillEllipse(context, { color: '#2A211C', x: 168, y: 240, radiusX: 10, radiusY: 7 });
  fillEllipse(context, { color: '#2A211C', x: 244, y: 240, radiusX: 10, radiusY: 7 });
  fillEllipse(context, { color: '#B5735F', x: 206, y: 326, radiusX: 28, radiusY: 5 });
  return canvas.encode('jpeg', 80);
}

function drawDocumentPhoto(template, { isBack }) {
  const canvas = createCanvas(1012, 638);
  const context = canvas.getContext('2d');
  context.fillStyle = '#E8EEF4';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#B9C5D3';
  if (!isBack) context.fillRect(740, 180, 210, 280);
  for (let y = 190; y < 460; y += 60) context.fillRect(60, y, 600, 18);
  context.font = '48px Specimen';
  context.fillStyle = '#141B26';
  context.fillText(isBack ? `${template.name.ja}（裏面）` : template.name.ja, 60, 110, 890);
  context.fillStyle = '#C2332B';
  context.fillText(SPECIMEN_MARK, 60, 570);
  return canvas.encode('jpeg', 70);
}

async function drawPdf(template) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.registerFontkit(fontkit);
  const font = await pdf.embedFont(await readFile(FONT_PATH), { subset: true });
  const pageCount = TWO_PAGE_SAMPLE_IMAGES.includes(template.sampleImage) ? 2 : 1;
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const page = pdf.addPage(PageSizes.A4);
    page.drawText(template.name.ja, { x: 60, y: 750, size: 16, font });
    page.drawText(`${SPECIMEN_MARK}（${pageNumber}／${pageCount}）`, {
      x: 60,
      y: 715,
      size: 14,
      font,
      color: rgb(0.76, 0.2, 0.17),
    });
    for (let y = 640; y > 200; y -= 40)
      page.drawRectangle({ x: 60, y, width: 475, height: 40, borderColor: grayscale(0.6), borderWidth: 0.5 });
  }
  return pdf.save();
}

function drawSpecimen(template, filePath) {
  if (template.captureShape === 'face') return drawFacePhoto();
  if (filePath.endsWith('.pdf')) return drawPdf(template);
  return drawDocumentPhoto(template, { isBack: filePath.endsWith('-back.jpg') });
}

GlobalFonts.registerFromPath(FONT_PATH, 'Specimen');
for (const fileName of (await readdir(SCENARIO_DIRECTORY)).filter((name) => name.endsWith('.json'))) {
  const { procedureCode, documents } = JSON.parse(await readFile(path.join(SCENARIO_DIRECTORY, fileName), 'utf8'));
  for (const document of documents) {
    const filePath = path.join(SCENARIO_DIRECTORY, document.path);
    if (existsSync(filePath)) continue;
    const template = getProcedure(procedureCode).documents.find(({ code }) => code === document.docCode.split(':')[0]);
    await writeFile(filePath, await drawSpecimen(template, filePath));
    console.log(`Wrote ${document.path}`);
  }
}
