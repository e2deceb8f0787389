import { copyStringIntoBuffer, PDFObject, PDFRawStream } from '@cantoo/pdf-lib';

const OBJECTS_PER_TICK = 500;

/** Writes a stream's contents with one native copy. pdf-lib loops over them, at 40 ms a megabyte without a JIT. */
class BulkCopyStream extends PDFObject {
  constructor(stream) {
    super();
    this.stream = stream;
  }

  sizeInBytes() {
    return this.stream.sizeInBytes();
  }

  copyBytesInto(buffer, startOffset) {
    const contents = this.stream.getContents();
    let offset = startOffset + this.stream.dict.copyBytesInto(buffer, startOffset);
    offset += copyStringIntoBuffer('\nstream\n', buffer, offset);
    buffer.set(contents, offset);
    offset += contents.length;
    offset += copyStringIntoBuffer('\nendstream', buffer, offset);
    return offset - startOffset;
  }
}

/**
 * @param {import('@cantoo/pdf-lib').PDFDocument} pdfDocument It cannot be edited afterwards.
 * @returns {Promise<Uint8Array>}
 */
export async function serializePdf(pdfDocument) {
  const { context } = pdfDocument;
  await pdfDocument.flush();
  for (const [reference, object] of context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream) {
      context.assign(reference, new BulkCopyStream(object));
    }
  }
  return pdfDocument.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK, updateFieldAppearances: false });
}
