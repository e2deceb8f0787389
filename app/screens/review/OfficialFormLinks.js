import { useTranslation } from 'react-i18next';
import { Icon, ListCard, ListRow, Section } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';

/**
 * Links to the official forms that the set holds only as answer sheets.
 *
 * @param {{ documentSlots: import('@sorotta/domain/documents/types.js').DocumentSlot[] }} props
 * @returns {import('react').ReactNode}
 */
export function OfficialFormLinks({ documentSlots }) {
  const { t } = useTranslation('guide', { keyPrefix: 'officialForm' });
  const localize = useLocalizedText();
  const { links } = useServices().platform;
  const slots = documentSlots.filter(({ template }) => template.kind === 'answerSheet' && template.officialFormUrl);
  if (slots.length === 0) {
    return null;
  }
  return (
    <Section title={t('title')} description={t('description')}>
      <ListCard>
        {slots.map(({ docCode, name, template }) => (
          <ListRow
            key={docCode}
            role="link"
            icon="pen-line"
            tone="warning"
            title={localize(name)}
            japaneseName={name.ja}
            subtitle={t('open')}
            trailing={<Icon name="external-link" size={18} color="$info" />}
            onPress={() => links.openUrl(template.officialFormUrl)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
