import japaneseData from '@tesseract.js-data/jpn';
import Tesseract from 'tesseract.js';
import { encodePng } from './rasterImage.js';

/**
 * Loads Tesseract with its Japanese model, which knows the kana and kanji that PaddleOCR lacks.
 *
 * @returns {Promise<{
 *   recognize: (lineImage: import('./types.js').RasterImage) => Promise<{ text: string, confidence: number }[]>,
 *   close: () => Promise<unknown>,
 * }>}
 */
export async function createTesseractRecognizer() {
  const worker = await Tesseract.createWorker(japaneseData.code, Tesseract.OEM.LSTM_ONLY, {
    langPath: japaneseData.langPath,
    gzip: japaneseData.gzip,
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_pageseg_mode: Tesseract.PSM.SINGLE_LINE, user_defined_dpi: '300' });

  return {
    async recognize(lineImage) {
      const { data } = await worker.recognize(await encodePng(lineImage), {}, { text: false, blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap((line) => line.words)
        .flatMap((word) => word.symbols)
        .map(({ text, confidence }) => ({ text, confidence: confidence / 100 }));
    },
    close: () => worker.terminate(),
  };
}
