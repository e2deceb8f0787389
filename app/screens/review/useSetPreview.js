import { useIsFocused } from '@react-navigation/native';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { findFacePhoto } from '@sorotta/filing-set/archive/buildManifest.js';
import { listPageOperations } from '@sorotta/filing-set/layout/drawOperations.js';
import { A4_PORTRAIT } from '@sorotta/filing-set/layout/geometry.js';
import { layoutPhotoPages } from '@sorotta/filing-set/layout/layoutPhotoPages.js';
import { loadAsync } from 'expo-font';
import { useEffect, useMemo, useState } from 'react';
import { usePostalTable } from '../../hooks/usePostalTable.js';
import { useServices } from '../../hooks/useServices.js';
import { loadExporter } from '../../services/export/loadExporter.js';
import { PDF_FONTS } from '../../services/export/pdfFonts.js';

/**
 * One page that we can draw, or one attached PDF, which we cannot.
 *
 * @typedef {object} PreviewItem
 * @property {import('@sorotta/filing-set/archive/buildManifest.js').ManifestEntry} entry
 * @property {number} pageIndex The index among the items of `entry`.
 * @property {import('@sorotta/filing-set/layout/types.js').Page} [page]
 * @property {import('@sorotta/domain/cases/types.js').CaseDocument} [pdfDocument]
 */

/**
 * @typedef {object} SetPreview
 * @property {PreviewItem[]} [items] Absent until the first layout is done.
 * @property {boolean} hasFailed
 * @property {() => void} retry
 * @property {import('@sorotta/domain/check/types.js').CheckResult} checkResult With the rules that need lookups.
 * @property {Map<string, 'error' | 'warning' | 'info'>} tones Of everything that can be opened, by fieldKey or docCode.
 */

// Lets a burst of typing finish. The first layout does not wait: the stack's transition runs on the UI thread.
const RELAYOUT_DELAY_MS = 250;

function createFileItem(entry, document) {
  if (document.mime === 'application/pdf') {
    return { entry, pdfDocument: document };
  }
  const { pixelWidth: width = A4_PORTRAIT.width, pixelHeight: height = A4_PORTRAIT.height } = document;
  const [page] = layoutPhotoPages([{ document, width, height }], findFacePhoto(entry) ? entry.photoLayout : 'page');
  return { entry, page };
}

function listEntryItems(entry) {
  const items = entry.pages?.map((page) => ({ entry, page })) ?? entry.files.map((file) => createFileItem(entry, file));
  return items.map((item, pageIndex) => ({ ...item, pageIndex }));
}

function loadPreviewFonts(pages) {
  const runs = pages.flatMap(listPageOperations).flatMap((operation) => operation.runs ?? []);
  const fonts = new Set(runs.map((run) => PDF_FONTS[run.fontName]));
  return Promise.all([...fonts].map(({ family, asset }) => loadAsync(family, asset)));
}

async function layoutPreview(services, resolvedCase) {
  const exporter = await loadExporter(services);
  const { entries, addendumFieldKeys } = await exporter.layoutSet(resolvedCase);
  await loadPreviewFonts(entries.flatMap((entry) => entry.pages ?? []));
  return { items: entries.flatMap(listEntryItems), addendumFieldKeys };
}

function getTones({ fields, groups, documentSlots }, { errors, warnings }) {
  const targets = [...fields.keys(), ...groups.keys(), ...documentSlots.map((slot) => slot.docCode)];
  return new Map([
    ...targets.map((target) => [target, 'info']),
    ...[...warnings, ...errors].map(({ fieldKey, docCode, severity }) => [fieldKey ?? docCode, severity]),
  ]);
}

/**
 * Lays out and checks a case, again whenever it changes. The previous pages stay until the new ones are ready.
 *
 * @param {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @returns {SetPreview}
 */
export function useSetPreview(resolvedCase) {
  const services = useServices();
  const isFocused = useIsFocused();
  const { data: postalTable } = usePostalTable();
  const [{ items, addendumFieldKeys, hasFailed = false, sourceCase }, setLayout] = useState({});

  useEffect(() => {
    if (!isFocused || sourceCase === resolvedCase) {
      return undefined;
    }
    let isCancelled = false;
    const delayMs = sourceCase ? RELAYOUT_DELAY_MS : 0;
    const timer = setTimeout(async () => {
      const layout = await layoutPreview(services, resolvedCase).catch((error) => {
        services.platform.crashReports.reportError(error);
        return { hasFailed: true };
      });
      if (!isCancelled) {
        setLayout({ ...layout, sourceCase: resolvedCase });
      }
    }, delayMs);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [services, resolvedCase, sourceCase, isFocused]);

  const checkResult = useMemo(
    () => checkCase(resolvedCase, { findAddresses: postalTable?.findAddresses, addendumFieldKeys }),
    [resolvedCase, postalTable, addendumFieldKeys],
  );
  const tones = useMemo(() => getTones(resolvedCase, checkResult), [resolvedCase, checkResult]);
  return { items, hasFailed, retry: () => setLayout({}), checkResult, tones };
}
