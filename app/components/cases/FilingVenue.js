import { BUREAU_LIST_URL } from '@sorotta/domain/bureaus/bureaus.js';
import { findCaseBureau, findRegionalBureau } from '@sorotta/domain/bureaus/findRegionalBureau.js';
import { normalizeValue } from '@sorotta/domain/fields/normalizeValue.js';
import { MEMBER_FIELDS } from '@sorotta/domain/members/memberFields.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { ListCard } from '../Card.js';
import { FieldInput } from '../fields/FieldInput.js';
import { Icon } from '../Icon.js';
import { ListRow } from '../ListRow.js';
import { Section } from '../Section.js';
import { YStack } from '../Stacks.js';
import { Text } from '../Text.js';

const POSTAL_CODE_FIELD = { ...MEMBER_FIELDS.postalCode, addressKey: undefined };
const VENUE_JAPANESE_NAMES = { municipality: '市区町村の窓口', missionAbroad: '日本大使館・総領事館' };

function OfficeRow({ office: { name, address }, isDetailed }) {
  const localize = useLocalizedText();
  return (
    <ListRow icon="map-pin" tone="info" title={localize(name)} japaneseName={name.ja}>
      {isDetailed && address && (
        <Text variant="secondary" language="ja" selectable>
          {address}
        </Text>
      )}
    </ListRow>
  );
}

/**
 * "Where to file". With `isDetailed`, it adds addresses and asks for the deciding postal code if that is unknown.
 *
 * @param {{ context: Pick<import('@sorotta/domain/cases/types.js').CaseContext, 'procedure' | 'applicant' | 'sponsor'>,
 *   isDetailed?: boolean }} props
 * @returns {import('react').ReactNode}
 */
export function FilingVenue({ context, isDetailed = false }) {
  const { t } = useTranslation('guide', { keyPrefix: 'venue' });
  const { actions, platform } = useServices();
  const [postalCode, setPostalCode] = useState(null);
  const [isTouched, setIsTouched] = useState(false);
  const { venue } = context.procedure;
  const isBureauVenue = !(venue in VENUE_JAPANESE_NAMES);
  const resident = venue === 'sponsorBureau' ? context.sponsor : context.applicant;
  const bureau = postalCode === null ? findCaseBureau(context) : findRegionalBureau(postalCode);

  function changePostalCode(text) {
    setPostalCode(text);
    if (resident?.id && findRegionalBureau(text)) {
      actions.saveMember({ id: resident.id, postalCode: normalizeValue(MEMBER_FIELDS.postalCode, text).value });
    }
  }

  return (
    <Section testID="filing-venue" title={t('title')}>
      <ListCard>
        {bureau ? (
          <OfficeRow office={bureau} isDetailed={isDetailed} />
        ) : (
          <ListRow
            icon="map-pin"
            tone="info"
            title={t(`${venue}.name`)}
            japaneseName={VENUE_JAPANESE_NAMES[venue]}
            subtitle={t(`${venue}.hint`)}
          />
        )}
        {bureau?.districtOffice && <OfficeRow office={bureau.districtOffice} isDetailed={isDetailed} />}
        {isDetailed && isBureauVenue && (!bureau || postalCode !== null) && (
          <YStack paddingVertical="$md">
            <FieldInput
              field={POSTAL_CODE_FIELD}
              value={postalCode ?? ''}
              error={isTouched && postalCode && !bureau ? t('unknownPostalCode') : undefined}
              onChange={changePostalCode}
              onBlur={() => setIsTouched(true)}
            />
          </YStack>
        )}
        {isDetailed && bureau && (
          <ListRow
            role="link"
            title={t('branches')}
            titleVariant="label"
            titleColor="$info"
            trailing={<Icon name="external-link" size={16} color="$info" />}
            onPress={() => platform.links.openUrl(BUREAU_LIST_URL)}
          />
        )}
      </ListCard>
    </Section>
  );
}
