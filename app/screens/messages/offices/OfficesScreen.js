import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid, OfflineNotice, Screen, Section, Text } from '../../../components/index.js';
import { useOffices, useThreads } from '../../../hooks/useChat.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useLayout } from '../../../theme/useLayout.js';
import { ConsentSheet } from './ConsentSheet.js';
import { EngagementSteps } from './EngagementSteps.js';
import { OfficeCard } from './OfficeCard.js';
import { OfficesPlaceholder } from './OfficesPlaceholder.js';

const SECTIONS = [
  { key: 'licensed', licenseTypes: ['lawyer', 'scrivener'] },
  { key: 'inHouse', licenseTypes: ['inHouse'] },
];

/**
 * "Request a lawyer": the offices' cards, then consent, then that office's thread.
 *
 * @param {import('../../../navigation/routes.js').ScreenProps} props
 * @returns {import('react').ReactNode}
 */
export function OfficesScreen({ navigation }) {
  const { t } = useTranslation('messages');
  const isOnline = useIsOnline();
  const { isWide } = useLayout();
  const threads = useThreads();
  const officesQuery = useOffices();
  const offices = officesQuery.data ?? [];
  const [consentOffice, setConsentOffice] = useState(null);

  const openThread = ({ id }) => navigation.replace('Thread', { threadId: id });

  function selectOffice(office) {
    const thread = threads.find((candidate) => candidate.office?.id === office.id);
    if (thread?.consentAt) {
      openThread(thread);
    } else {
      setConsentOffice(office);
    }
  }

  function renderSection({ key, licenseTypes }) {
    const sectionOffices = licenseTypes.flatMap((type) => offices.filter(({ licenseType }) => licenseType === type));
    return (
      sectionOffices.length > 0 && (
        <Section key={key} title={t(`offices.${key}`)}>
          <Grid columnCount={isWide ? 2 : 1}>
            {sectionOffices.map((office) => (
              <OfficeCard key={office.id} office={office} flexGrow={1} onPress={() => selectOffice(office)} />
            ))}
          </Grid>
        </Section>
      )
    );
  }

  return (
    <Screen testID="offices-screen" title={t('offices.title')} onRefresh={officesQuery.refetch}>
      {offices.length > 0 ? (
        <>
          {!isOnline && <OfflineNotice message={t('offline')} />}
          <EngagementSteps />
          {SECTIONS.map(renderSection)}
          <Text variant="caption">{t('offices.priceNote')}</Text>
        </>
      ) : (
        <OfficesPlaceholder query={officesQuery} />
      )}
      {consentOffice && (
        <ConsentSheet office={consentOffice} onConsent={openThread} onClose={() => setConsentOffice(null)} />
      )}
    </Screen>
  );
}
