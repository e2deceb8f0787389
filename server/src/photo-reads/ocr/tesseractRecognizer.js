import japaneseData from '@tesseract.js-data/jpn';
import Tesseract from 'tesseract.js';
import { encodePpm } from './rasterImage.js';

async function startWorker() {
  const worker = await Tesseract.createWorker(japaneseData.code, Tesseract.OEM.LSTM_ONLY, {
    langPath: japaneseData.langPath,
    gzip: japaneseData.gzip,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_LINE,
    user_defined_dpi: '300',
    // The fields are dark on light. By default, a line with low confidence is read again inverted.
    tessedit_do_invert: '0',
  });
  return worker;
}

/**
 * Loads Tesseract with its Japanese model, which knows the kana and kanji that PaddleOCR lacks. It loads in the
 * background, because a card needs it last and a passport never.
 *
 * @returns {{
 *   recognize: (lineImage: import('./types.js').RasterImage) => Promise<{ text: string, confidence: number }[]>,
 *   close: () => Promise<unknown>,
 * }}
 */
export function createTesseractRecognizer() {
  const workerPromise = startWorker();

  return {
    async recognize(lineImage) {
      const worker = await workerPromise;
      // PaddleOCR blocks the event loop, so an asynchronous encoder would delay the job and leave `worker` idle.
      const { data } = await worker.recognize(encodePpm(lineImage), {}, { text: false, blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap((line) => line.words)
        .flatMap((word) => word.symbols)
        .map(({ text, confidence }) => ({ text, confidence: confidence / 100 }));
    },
    close: async () => (await workerPromise).terminate(),
  };
}
