import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

export function createImage({ width = 320, height = 240 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#88aacc' } });
}

export function createJpeg(size) {
  return createImage(size).jpeg().toBuffer();
}

export async function createPdf({ pageCount = 1, encryption } = {}) {
  const pdf = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.addPage().drawText(`Page ${pageIndex + 1}`);
  }
  if (encryption) {
    pdf.encrypt(encryption);
  }
  return Buffer.from(await pdf.save({ addDefaultPage: false }));
}

/** Uploads `bytes`, or a small JPEG, and returns the new file's id. */
export async function uploadFile(user, bytes) {
  const { status, body } = await user.put(`/files/${randomUUID()}`, bytes ?? (await createJpeg()));
  assert.equal(status, 200);
  return body.id;
}

export async function listStoredPaths(server) {
  const entries = await readdir(server.environment.FILE_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}
