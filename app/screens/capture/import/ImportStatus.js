import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/index.js';
import { useFileErrorText } from './useFileErrorText.js';

/**
 * Shows that files are being checked, then names each file that was refused.
 *
 * @param {{ fileImport: import('./useFileImport.js').FileImport }} props
 * @returns {import('react').ReactNode}
 */
export function ImportStatus({ fileImport: { isImporting, failures } }) {
  const { t } = useTranslation('capture');
  const getErrorText = useFileErrorText();

  if (isImporting) return <Banner icon="hourglass" title={t('importing')} />;
  return failures.map(({ fileName, error }, index) => (
    <Banner key={index} tone="error" title={t('notAdded', { fileName })} message={getErrorText(error)} />
  ));
}
