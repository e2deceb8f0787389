import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PickerSheet } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';
import { LANGUAGE_NAMES } from '../../i18n/languages.js';
import { useLanguage } from '../../i18n/useLanguage.js';

/**
 * @returns {import('react').ReactNode}
 */
export function LanguageButton() {
  const { t } = useTranslation('sign-in');
  const { preferences } = useServices();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button isCompact variant="text" icon="globe" label={LANGUAGE_NAMES[language]} onPress={() => setIsOpen(true)} />
      <PickerSheet
        isOpen={isOpen}
        title={t('language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        selectedValues={[language]}
        onSelect={preferences.setLanguage}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
