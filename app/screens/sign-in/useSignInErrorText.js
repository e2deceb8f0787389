import { useTranslation } from 'react-i18next';

/**
 * @param {{ code?: string } | null} error
 * @returns {string | undefined} What to tell the user about a failed request for, or check of, a sign-in code.
 */
export function useSignInErrorText(error) {
  const { t } = useTranslation('sign-in');
  return error ? t([`errors.${error.code}`, 'errors.unknown']) : undefined;
}
