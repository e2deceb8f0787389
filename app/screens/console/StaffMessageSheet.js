import { MAX_MESSAGE_LENGTH } from '@sorotta/domain/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { FieldsSheet } from '../../components/fields/FieldsSheet.js';

const NOTE_FIELD = {
  key: 'text',
  type: 'longText',
  label: { ja: 'メッセージ', en: 'Message', vi: 'Lời nhắn', zh: '留言', ne: 'सन्देश' },
  maxLength: MAX_MESSAGE_LENGTH,
  isPrinted: false,
  isOptional: true,
};

/**
 * An open sheet that posts one field and a note to `url` as a message: a quote, or a request for a document.
 *
 * @param {{ title: string, subtitle: string, url: string, field: import('../../components/fields/FieldsSheet.js').SheetField,
 *   parseValue?: (value: string) => unknown, onClose: () => void,
 *   findNoteError?: import('../../components/fields/FieldsSheet.js').SheetField['findError'] }} props
 * @returns {import('react').ReactNode}
 */
export function StaffMessageSheet({ url, field, parseValue = String, findNoteError, ...sheetProps }) {
  const { t } = useTranslation('messages');
  const { api, platform } = useServices();
  // A retry repeats the id, so that a lost response does not post the message twice.
  const [messageId] = useState(platform.ids.createId);
  return (
    <FieldsSheet
      fields={[field, { ...NOTE_FIELD, findError: findNoteError }]}
      submitLabel={t('send')}
      onSubmit={(values) => api.post(url, { messageId, [field.key]: parseValue(values[field.key]), text: values.text })}
      {...sheetProps}
    />
  );
}
