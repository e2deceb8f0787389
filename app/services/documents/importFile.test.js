import { BYTES_PER_MEGABYTE } from '@sorotta/domain/limits.js';
import sharp from 'sharp';
import { drawPhoto } from '../../../test/support/drawPhoto.js';
import { createImagePlatform } from '../../test/createImagePlatform.js';
import { identifyFile } from './identifyFile.js';
import { importFile } from './importFile.js';

function importBytes(bytes, { platform = createImagePlatform(), acceptsPdf = true } = {}) {
  const pickedFile = { uri: platform.temporaryFiles.addFile(bytes), fileName: 'Hộ chiếu.png' };
  return importFile(platform, pickedFile, { subject: 'document', acceptsPdf });
}

function createHeicHeader(width, height) {
  const size = Buffer.alloc(12);
  size.writeUInt32BE(width, 4);
  size.writeUInt32BE(height, 8);
  return Buffer.concat([Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic\0\0\0\x14ispe'), size]);
}

const encodePhoto = async (format) =>
  sharp(await drawPhoto())
    .toFormat(format)
    .toBuffer();

test.each(['jpeg', 'png', 'webp'])('turns a %s image into a JPEG draft whatever its name', async (format) => {
  const { draft } = await importBytes(await encodePhoto(format));

  expect(draft).toMatchObject({ fileName: 'Hộ chiếu.jpg', width: 960, height: 1280 });
});

test.each(['jpeg', 'png', 'webp'])('refuses a truncated %s image', async (format) => {
  const bytes = await encodePhoto(format);

  for (const byteCount of [14, bytes.length - 100]) {
    expect(() => identifyFile(bytes.subarray(0, byteCount))).toThrow(
      expect.objectContaining({ code: 'unreadable_file' }),
    );
  }
});

test('recognises HEIC by its content', () => {
  expect(identifyFile(createHeicHeader(4032, 3024))).toBe('image');
});

test.each([
  ['empty_file', Buffer.alloc(0)],
  ['unsupported_file_type', Buffer.from('name,address')],
  ['too_many_pixels', createHeicHeader(12_000, 9000)],
  ['unreadable_file', createHeicHeader(4032, 3024)],
])('rejects with %s', async (code, bytes) => {
  await expect(importBytes(bytes)).rejects.toMatchObject({ code });
});

test('refuses a PDF where only a photo will do', async () => {
  await expect(importBytes(Buffer.from('%PDF-1.7'), { acceptsPdf: false })).rejects.toMatchObject({
    code: 'photo_required',
  });
});

test('refuses a 130 MB file without reading it', async () => {
  const platform = createImagePlatform();
  jest.spyOn(platform.temporaryFiles, 'getByteCount').mockResolvedValue(130 * BYTES_PER_MEGABYTE);
  const readFile = jest.spyOn(platform.temporaryFiles, 'read');

  await expect(importBytes(Buffer.from('%PDF-1.7'), { platform })).rejects.toMatchObject({ code: 'file_too_large' });
  expect(readFile).not.toHaveBeenCalled();
});

test('leaves no temporary file but the draft', async () => {
  const platform = createImagePlatform();

  const { draft } = await importBytes(await drawPhoto(), { platform });

  expect(platform.temporaryFiles.listUris()).toEqual([draft.uri]);
});
