import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Icon, Text, XStack } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';
import { cacheOfficialBlanks } from '../../services/export/officialBlanks.js';
import { useLayout } from '../../theme/useLayout.js';

/**
 * Says whether the forms will print on the official blanks or on our typeset copies of them.
 *
 * @param {{ resolvedCase: import('@sorotta/domain/cases/types.js').ResolvedCase }} props
 * @returns {import('react').ReactNode}
 */
export function BackgroundNote({ resolvedCase }) {
  const { t } = useTranslation('review');
  const { isLargeText } = useLayout();
  const services = useServices();
  const { data: background } = useQuery({
    queryKey: ['formBackground', resolvedCase.documentSlots.flatMap((slot) => slot.sheetIds)],
    queryFn: () => cacheOfficialBlanks(services, resolvedCase),
  });

  if (!background) {
    return null;
  }
  return (
    <XStack gap="$sm">
      {!isLargeText && (
        <Icon name={background === 'official' ? 'badge-check' : 'info'} size={16} color="$secondaryText" />
      )}
      <Text variant="caption" flex={1}>
        {t(`background.${background}`)}
      </Text>
    </XStack>
  );
}
