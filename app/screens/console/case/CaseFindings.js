import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { describeFinding } from '@sorotta/domain/check/describeFinding.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ListCard, ListRow } from '../../../components/index.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/**
 * The basic check's findings. A warning does not block a send, so staff are the last who can act on it.
 *
 * @param {Pick<import('./SharedCasePane.js').SharedCaseProps, 'resolvedCase'>} props
 * @returns {import('react').ReactNode}
 */
export function CaseFindings({ resolvedCase }) {
  const { t } = useTranslation('console');
  const language = useLanguage();
  const { errors, warnings } = useMemo(() => checkCase(resolvedCase), [resolvedCase]);
  const findings = [...errors, ...warnings];
  if (findings.length === 0) {
    return <Banner tone="primary" message={t('noFindings')} />;
  }
  return (
    <ListCard testID="case-findings">
      {findings.map((finding, index) => {
        const { title, reason } = describeFinding(finding, resolvedCase, language);
        return <ListRow key={index} icon="triangle-alert" tone={finding.severity} title={title} subtitle={reason} />;
      })}
    </ListCard>
  );
}
