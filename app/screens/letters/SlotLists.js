import { useNavigation } from '@react-navigation/native';
import { getExplanationName } from '@sorotta/domain/letters/explanationLetter.js';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '../../components/index.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { isGeneratedSlot } from '../../services/documents/slotStates.js';

const TRANSLATION_TONES = {
  noFile: 'neutral',
  missing: 'warning',
  inApp: 'primary',
  attached: 'primary',
  notNeeded: 'neutral',
};

function selectTranslatableSlots({ documentSlots }) {
  return documentSlots
    .filter(
      ({ template, isRequired, isWaived, files }) =>
        template.translationType && !isWaived && (isRequired || files.length > 0),
    )
    .map(({ docCode, name, files, values }) => ({
      docCode,
      name,
      state: files.length === 0 ? 'noFile' : (values.translationMethod ?? 'missing'),
    }));
}

function selectWaivedSlots({ documentSlots }) {
  return documentSlots.filter(({ isWaived }) => isWaived).map(({ docCode, name }) => ({ docCode, name }));
}

/** The first document is the application itself, and a `letterType` has a card of its own. */
function selectAutomaticSlots({ documentSlots, procedure }) {
  return documentSlots
    .filter((slot) => isGeneratedSlot(slot) && slot.template !== procedure.documents[0] && !slot.template.letterType)
    .map(({ docCode, name }) => ({ docCode, name }));
}

/**
 * The supporting documents that need no answers beyond the form's, such as an invitation or a guarantee letter.
 *
 * @param {{ caseId: string }} props
 * @returns {import('react').ReactNode}
 */
export function AutomaticLetterList({ caseId }) {
  const { t } = useTranslation('letters');
  const localize = useLocalizedText();
  const navigation = useNavigation();
  const slots = useResolvedCase(caseId, selectAutomaticSlots);
  if (!slots?.length) return null;
  return (
    <Section title={t('automatic')}>
      <ListCard>
        {slots.map(({ docCode, name }) => (
          <ListRow
            key={docCode}
            icon="file-text"
            tone="info"
            title={localize(name)}
            japaneseName={name.ja}
            onPress={() => navigation.navigate('Preview', { caseId, entryId: docCode })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/**
 * The documents of a case that may be in a foreign language, each with the state of its translation.
 *
 * @param {{ caseId: string }} props
 * @returns {import('react').ReactNode}
 */
export function TranslationList({ caseId }) {
  const { t } = useTranslation('letters');
  const localize = useLocalizedText();
  const navigation = useNavigation();
  const slots = useResolvedCase(caseId, selectTranslatableSlots);
  if (!slots?.length) return null;
  return (
    <Section title={t('translation.title')}>
      <ListCard>
        {slots.map(({ docCode, name, state }) => (
          <ListRow
            key={docCode}
            icon="languages"
            tone={TRANSLATION_TONES[state]}
            title={localize(name)}
            subtitle={t(`translation.state.${state}`)}
            onPress={() =>
              navigation.navigate(state === 'inApp' ? 'Translation' : 'DocumentDetail', { caseId, docCode })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

/**
 * The explanation letters of a case, one for each document that the user cannot get.
 *
 * @param {{ caseId: string }} props
 * @returns {import('react').ReactNode}
 */
export function ExplanationList({ caseId }) {
  const { t } = useTranslation('letters');
  const localize = useLocalizedText();
  const navigation = useNavigation();
  const slots = useResolvedCase(caseId, selectWaivedSlots);
  if (!slots?.length) return null;
  return (
    <Section title={t('explanation.title')}>
      <ListCard>
        {slots.map((slot) => (
          <ListRow
            key={slot.docCode}
            icon="file-text"
            tone="warning"
            title={localize(getExplanationName(slot))}
            onPress={() => navigation.navigate('DocumentDetail', { caseId, docCode: slot.docCode })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
