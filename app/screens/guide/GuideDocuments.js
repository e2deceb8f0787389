import { OTHER_DOCUMENTS } from '@sorotta/domain/documents/templates/otherDocuments.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Chip,
  Icon,
  JapaneseName,
  ListCard,
  ListRow,
  Section,
  Text,
  XStack,
  YStack,
} from '../../components/index.js';
import { SampleImage } from '../../components/samples/SampleImage.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';

function DocumentChips({ template }) {
  const { t } = useTranslation('guide');
  const { kind, isRequired, isUnconfirmed, maxAgeMonths, captureShape, isOriginalShown } = template;
  const chips = [
    kind !== 'attachment' && kind !== 'physical' && { label: t('documents.generated'), tone: 'primary' },
    isRequired === false && !isUnconfirmed && { label: t('common:optional') },
    isUnconfirmed && { label: t('documents.unconfirmed') },
    maxAgeMonths && {
      label: t(captureShape === 'face' ? 'documents.photoAge' : 'documents.maxAge', { monthCount: maxAgeMonths }),
      tone: 'warning',
    },
    isOriginalShown && { label: t('documents.original'), tone: 'info' },
  ].filter(Boolean);
  if (chips.length === 0) {
    return null;
  }
  return (
    <XStack flexWrap="wrap" gap="$xs" paddingTop="$xs">
      {chips.map((chip) => (
        <Chip key={chip.label} {...chip} />
      ))}
    </XStack>
  );
}

function DocumentSheet({ template, onClose }) {
  const { t } = useTranslation('guide');
  const localize = useLocalizedText();
  const name = localize(template.name);
  return (
    <BottomSheet isOpen title={name} onClose={onClose}>
      <YStack alignItems="center" padding="$sm" borderRadius="$large" backgroundColor="$neutralTint">
        <SampleImage name={template.sampleImage} size={290} label={t('documents.sample', { name })} />
      </YStack>
      <YStack gap="$xs">
        <JapaneseName variant="body" selectable>
          {template.name.ja}
        </JapaneseName>
        <Text>{localize(template.hint)}</Text>
        {template.conditionText && <Text variant="secondary">{localize(template.conditionText)}</Text>}
        <DocumentChips template={template} />
      </YStack>
      {template.alternatives && (
        <YStack>
          <Text variant="label">{t('documents.alternatives')}</Text>
          {template.alternatives.map((text) => (
            <ListRow
              key={text.ja}
              title={localize(text)}
              titleVariant="body"
              japaneseName={text.ja}
              paddingVertical="$xs"
            />
          ))}
        </YStack>
      )}
    </BottomSheet>
  );
}

/** Until the case has an answer, the documents that most applicants need are listed with those that apply. */
function partitionTemplates({ procedure, documentSlots, input }) {
  const isApplicable = (template) => !template.isVisible || documentSlots.some((slot) => slot.template === template);
  const isUnanswered = Object.keys(input.answers).length === 0;
  const templates = procedure.documents.filter((template) => template !== OTHER_DOCUMENTS);
  const listedTemplates = templates.filter((template) => isApplicable(template) || (isUnanswered && template.isCommon));
  return {
    isApplicable,
    listedTemplates,
    conditionalTemplates: templates.filter((template) => !listedTemplates.includes(template) && !template.letterType),
  };
}

/**
 * "What to prepare": the documents that apply so far, then, collapsed, those that other answers would add.
 *
 * @param {{ resolvedCase: import('@sorotta/domain/cases/types.js').ResolvedCase }} props
 * @returns {import('react').ReactNode}
 */
export function GuideDocuments({ resolvedCase }) {
  const { t } = useTranslation('guide');
  const localize = useLocalizedText();
  const [selectedTemplate, setSelectedTemplate] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const { isApplicable, listedTemplates, conditionalTemplates } = partitionTemplates(resolvedCase);

  const renderRow = (template) => (
    <ListRow
      key={template.code}
      testID={`guide-document-${template.code}`}
      leading={
        <YStack padding={2} borderRadius="$input" backgroundColor="$neutralTint">
          <SampleImage name={template.sampleImage} size={56} />
        </YStack>
      }
      title={localize(template.name)}
      japaneseName={template.name.ja}
      subtitle={isApplicable(template) ? undefined : localize(template.conditionText)}
      onPress={() => setSelectedTemplate(template)}
    >
      <DocumentChips template={template} />
    </ListRow>
  );

  return (
    <Section title={t('documents.title')} description={t('documents.description')}>
      <ListCard>
        {listedTemplates.map(renderRow)}
        {conditionalTemplates.length > 0 && (
          <ListRow
            testID="conditional-documents"
            aria-expanded={isExpanded}
            title={t('documents.conditional', { documentCount: conditionalTemplates.length })}
            subtitle={t('documents.conditionalHint')}
            trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="$secondaryText" />}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            {!isExpanded && (
              <Text variant="secondary" color="$color" numberOfLines={3}>
                {conditionalTemplates.map(({ name }) => localize(name)).join(' · ')}
              </Text>
            )}
          </ListRow>
        )}
        {isExpanded && conditionalTemplates.map(renderRow)}
      </ListCard>
      {selectedTemplate && <DocumentSheet template={selectedTemplate} onClose={() => setSelectedTemplate(null)} />}
    </Section>
  );
}
