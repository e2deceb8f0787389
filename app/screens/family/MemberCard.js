import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { isForeignResident, isJapanese } from '@sorotta/domain/members/memberTraits.js';
import { useTranslation } from 'react-i18next';
import { Card, Chip, IconButton, JapaneseName, Text, YStack } from '../../components/index.js';
import { MemberAvatar } from '../../components/members/MemberAvatar.js';
import { getOptionLabel, getRelationLabel } from '../../components/members/memberText.js';
import { useToday } from '../../hooks/useToday.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { getCardExpiry } from '../../services/reminders/listCards.js';
import { SPACE } from '../../theme/tokens.js';

function ResidenceChip({ member, isExpiring }) {
  const { t } = useTranslation('family');
  const language = useLanguage();
  const today = useToday();
  const cardExpiry = getCardExpiry(member, today);

  if (!isForeignResident(member)) {
    return <Chip icon="globe" label={t(isJapanese(member) ? 'card.japanese' : 'card.abroad')} />;
  }
  if (!cardExpiry) {
    return <Chip icon="id-card" label={t('card.noExpiry')} />;
  }
  const date = formatDate(cardExpiry, language);
  if (cardExpiry < today) {
    return <Chip icon="circle-alert" tone="error" label={t('card.expiredOn', { date })} />;
  }
  return (
    <Chip
      icon={isExpiring ? 'calendar-clock' : 'id-card'}
      tone={isExpiring ? 'warning' : 'primary'}
      label={t('card.validUntil', { date })}
    />
  );
}

/**
 * @param {{ member: import('@sorotta/domain/cases/types.js').Member, isExpiring: boolean, onPress: () => void,
 *   onEdit: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function MemberCard({ member, isExpiring, onPress, onEdit }) {
  const { t } = useTranslation('family');
  const localize = useLocalizedText();
  const name = getFullName(member);
  const statusLabel = isForeignResident(member) ? getOptionLabel(member, 'status') : undefined;

  return (
    <YStack flexGrow={1}>
      <Card testID="member-card" flexGrow={1} flexDirection="row" gap="$md" onPress={onPress}>
        <MemberAvatar member={member} />
        <YStack flex={1} gap="$sm">
          <YStack gap={1}>
            <Text variant="strong" style={{ paddingRight: SPACE.xxl, paddingBottom: 2 }}>
              {name}
            </Text>
            <Text variant="secondary">
              {[localize(getRelationLabel(member)), localize(statusLabel)].filter(Boolean).join(' · ')}
            </Text>
            <JapaneseName translatedName={localize(statusLabel)}>{statusLabel?.ja}</JapaneseName>
          </YStack>
          <ResidenceChip member={member} isExpiring={isExpiring} />
        </YStack>
      </Card>
      <IconButton
        icon="pencil"
        size={18}
        label={t('editMember', { name })}
        position="absolute"
        top={4}
        right={4}
        onPress={onEdit}
      />
    </YStack>
  );
}
