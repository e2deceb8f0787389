import { describeFinding } from '@sorotta/domain/check/describeFinding.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, Section } from '../../components/index.js';
import { useOpenFinding } from '../../hooks/useOpenFinding.js';

const COLLAPSED_ITEM_COUNT = 4;

/**
 * The errors that block a send. Each opens its field or document.
 *
 * @param {{ caseId: string, resolvedCase: import('@sorotta/domain/cases/types.js').ResolvedCase,
 *   errors: import('@sorotta/domain/check/types.js').Finding[] }} props
 * @returns {import('react').ReactNode}
 */
export function MissingItems({ caseId, resolvedCase, errors }) {
  const { t } = useTranslation('send');
  const openFinding = useOpenFinding(caseId);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownErrors = isExpanded ? errors : errors.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <Section title={t('missing.title', { count: errors.length })}>
      <ListCard>
        {shownErrors.map((finding, index) => {
          const { title, location } = describeFinding(finding, resolvedCase);
          return (
            <ListRow
              key={index}
              testID={`missing-${finding.fieldKey ?? finding.docCode}`}
              icon={finding.docCode ? 'file-plus' : 'pen-line'}
              tone="warning"
              title={title}
              subtitle={location}
              onPress={() => openFinding(finding)}
            />
          );
        })}
        {shownErrors.length < errors.length && (
          <Button
            variant="text"
            icon="chevron-down"
            label={t('review:findings.showAll', { count: errors.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </Section>
  );
}
