import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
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
import { useServices } from '../../hooks/useServices.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { useLayout } from '../../theme/useLayout.js';
import { partitionTemplates } from './partitionTemplates.js';

function DocumentChips({ template }) {
  const { t } = useTranslation('guide');
  const { kind, isRequired, isUnconfirmed, maxAgeMonths, captureShape, isOriginalShown } = template;
  const chips = [
    kind !== 'attachment' && kind !== 'physical' && { label: t('documents.generated'), tone: 'primary' },
    kind === 'answerSheet' && { label: t('officialForm.title'), tone: 'warning' },
    isRequired === false && !isUnconfirmed && { label: t('documents:states.optional') },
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

function Thumbnail({ children }) {
  return (
    <YStack
      width={60}
      height={60}
      alignItems="center"
      justifyContent="center"
      borderRadius="$input"
      backgroundColor="$neutralTint"
    >
      {children}
    </YStack>
  );
}

function DocumentSheet({ template, onClose }) {
  const { t } = useTranslation('guide');
  const localize = useLocalizedText();
  const { links } = useServices().platform;
  const name = localize(template.name);
  return (
    <BottomSheet isOpen title={name} onClose={onClose}>
      <YStack alignItems="center" padding="$sm" borderRadius="$large" backgroundColor="$neutralTint">
        <SampleImage name={template.sampleImage} size={290} label={t('documents.sample', { name })} />
        <JapaneseName variant="body" textAlign="center" selectable>
          {template.name.ja}
        </JapaneseName>
      </YStack>
      <YStack gap="$xs">
        <Text>{localize(template.hint)}</Text>
        {template.conditionText && <Text variant="secondary">{localize(template.conditionText)}</Text>}
        <DocumentChips template={template} />
      </YStack>
      {template.officialFormUrl && (
        <Button
          role="link"
          label={t('officialForm.open')}
          icon="external-link"
          variant="outline"
          onPress={() => links.openUrl(template.officialFormUrl)}
        />
      )}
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

/**
 * "What to prepare": the documents that apply so far, then, collapsed, those that other answers would add.
 *
 * @param {{ resolvedCase: import('@sorotta/domain/cases/types.js').ResolvedCase }} props
 * @returns {import('react').ReactNode}
 */
export function GuideDocuments({ resolvedCase }) {
  const { t } = useTranslation('guide');
  const localize = useLocalizedText();
  const { isLargeText } = useLayout();
  const [selectedTemplate, setSelectedTemplate] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const { listedTemplates, assumedTemplates, conditionalTemplates } = partitionTemplates(resolvedCase);

  const renderRow = (template) => (
    <ListRow
      key={template.code}
      testID={`guide-document-${template.code}`}
      leading={
        !isLargeText && (
          <Thumbnail>
            <SampleImage name={template.sampleImage} size={56} />
          </Thumbnail>
        )
      }
      title={localize(template.name)}
      onPress={() => setSelectedTemplate(template)}
    >
      <JapaneseName variant="caption" translatedName={localize(template.name)}>
        {template.name.ja}
      </JapaneseName>
      {[...assumedTemplates, ...conditionalTemplates].includes(template) && template.conditionText && (
        <Text variant="secondary">{localize(template.conditionText)}</Text>
      )}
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
            leading={
              !isLargeText && (
                <Thumbnail>
                  <Icon name="files" size={26} color="$secondaryText" />
                </Thumbnail>
              )
            }
            title={t('documents.conditional', { documentCount: conditionalTemplates.length })}
            subtitle={t('documents.conditionalHint')}
            trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="$secondaryText" />}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {isExpanded && conditionalTemplates.map(renderRow)}
      </ListCard>
      {selectedTemplate && <DocumentSheet template={selectedTemplate} onClose={() => setSelectedTemplate(null)} />}
    </Section>
  );
}
