import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/index.js';
import { ApiError } from '../services/api/ApiError.js';
import { loadExporter } from '../services/export/loadExporter.js';
import { useServices } from './useServices.js';

/**
 * @typedef {import('../services/export/createExporter.js').ExportTarget & { destination?: 'share' | 'print' }} ExportRequest
 */

/**
 * Builds a file on the device and hands it to the share sheet or the printer. A failure shows a toast.
 *
 * @param {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @returns {{ exportFile: (request: ExportRequest) => void, isExporting: boolean,
 *   progress: { completedCount: number, totalCount: number } | null }}
 */
export function useCaseExport(resolvedCase) {
  const { t } = useTranslation('review');
  const services = useServices();
  const showToast = useToast();
  const [progress, setProgress] = useState(null);
  const { printing, sharing, crashReports } = services.platform;

  const { mutate, isPending } = useMutation({
    async mutationFn({ destination, ...target }) {
      const exporter = await loadExporter(services);
      const file = await exporter.buildFile(resolvedCase, target, setProgress);
      setProgress(null);
      await (destination === 'print' ? printing.printPdf(file.bytes) : sharing.shareFile(file));
    },
    onError(error) {
      setProgress(null);
      // The only request that an export makes is for a file that another device added.
      const isDownloadError = error instanceof ApiError;
      showToast(t(isDownloadError ? 'export.fileUnavailable' : 'export.failed'), { tone: 'error' });
      if (!isDownloadError) {
        crashReports.reportError(error);
      }
    },
  });

  return { exportFile: mutate, isExporting: isPending, progress };
}
