import { BYTES_PER_MEGABYTE } from '@sorotta/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Grid, IconTile, Section, Text, YStack } from '../../components/index.js';

const COPY_ICONS = { self: 'folder-archive', office: 'files' };
const ONLINE_LIMIT_MEGABYTES = 25;

/**
 * @param {object} props
 * @param {'self' | 'office'} props.selectedCopy
 * @param {(copy: 'self' | 'office') => void} props.onSelect
 * @param {number} props.byteCount The estimated size of the set.
 * @param {boolean} props.hasOnlineRoute
 * @returns {import('react').ReactNode}
 */
export function CopyChoice({ selectedCopy, onSelect, byteCount, hasOnlineRoute }) {
  const { t } = useTranslation('review');
  const exceedsOnlineLimit = hasOnlineRoute && byteCount > ONLINE_LIMIT_MEGABYTES * BYTES_PER_MEGABYTE;
  return (
    <Section title={t('copy.title')}>
      <YStack role="radiogroup" aria-label={t('copy.title')}>
        <Grid>
          {Object.entries(COPY_ICONS).map(([copy, icon]) => (
            <Card
              key={copy}
              testID={`copy-${copy}`}
              role="radio"
              aria-checked={copy === selectedCopy}
              isSelected={copy === selectedCopy}
              flexGrow={1}
              justifyContent="flex-start"
              gap="$sm"
              onPress={() => onSelect(copy)}
            >
              <IconTile icon={icon} tone={copy === selectedCopy ? 'primary' : 'neutral'} />
              <YStack>
                <Text variant="strong">{t(`copy.${copy}.title`)}</Text>
                <Text variant="secondary">{t(`copy.${copy}.description`)}</Text>
              </YStack>
            </Card>
          ))}
        </Grid>
      </YStack>
      {exceedsOnlineLimit && (
        <Banner tone="warning" message={t('copy.overOnlineLimit', { limit: ONLINE_LIMIT_MEGABYTES })} />
      )}
    </Section>
  );
}
