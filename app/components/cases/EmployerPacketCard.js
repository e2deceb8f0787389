import { isEmployerFilling } from '@sorotta/domain/fields/sections/employerSections.js';
import { EMPLOYER_PACKET_NAME, listEmployerRequests } from '@sorotta/domain/letters/employerPacket.js';
import { useTranslation } from 'react-i18next';
import { useCaseExport } from '../../hooks/useCaseExport.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { Button, Card, Grid, ListRow, Section } from '../index.js';

/**
 * Offers the packet for the employer while the case still lacks a document from them.
 *
 * @param {{ caseId: string }} props
 * @returns {import('react').ReactNode}
 */
export function EmployerPacketCard({ caseId }) {
  const { t } = useTranslation('letters');
  const localize = useLocalizedText();
  const resolvedCase = useResolvedCase(caseId);
  const { exportFile, isExporting } = useCaseExport(resolvedCase);
  if (!resolvedCase || listEmployerRequests(resolvedCase).length === 0) return null;

  return (
    <Section title={t('packet.title')}>
      <Card paddingTop="$xs" gap="$sm">
        <ListRow
          icon="building"
          tone="accent"
          title={localize(EMPLOYER_PACKET_NAME)}
          subtitle={t(isEmployerFilling(resolvedCase) ? 'packet.requestWithSheets' : 'packet.request')}
        />
        <Grid columnCount={2}>
          <Button
            testID="share-employer-packet"
            variant="secondary"
            isCompact
            icon="send"
            label={t('packet.share')}
            isLoading={isExporting}
            onPress={() => exportFile({ copy: 'employer' })}
          />
          <Button
            variant="outline"
            isCompact
            icon="printer"
            label={t('packet.print')}
            isDisabled={isExporting}
            onPress={() => exportFile({ copy: 'employer', destination: 'print' })}
          />
        </Grid>
      </Card>
    </Section>
  );
}
