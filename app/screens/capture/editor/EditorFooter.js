import { useTranslation } from 'react-i18next';
import { Button, InlineError, Text } from '../../../components/index.js';

/**
 * An editing tool's hint, its error, and the button that applies the edit.
 *
 * @param {Omit<Parameters<typeof Button>[0], 'label'> & { hint: string, errorText?: string }} props
 * @returns {import('react').ReactNode}
 */
export function EditorFooter({ hint, errorText, ...buttonProps }) {
  const { t } = useTranslation('capture');
  return (
    <>
      <Text variant="secondary" textAlign="center">
        {hint}
      </Text>
      <InlineError message={errorText} />
      <Button label={t('apply')} {...buttonProps} />
    </>
  );
}
