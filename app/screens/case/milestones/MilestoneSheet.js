import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { FieldsSheet } from '../../../components/fields/FieldsSheet.js';

const OUTCOME_FIELD = {
  key: 'outcome',
  type: 'choice',
  label: { ja: '結果', en: 'Result', vi: 'Kết quả', zh: '结果', ne: 'नतिजा' },
  options: [
    { value: 'granted', label: { ja: '許可', en: 'Granted', vi: 'Được chấp thuận', zh: '获批', ne: 'स्वीकृत' } },
    { value: 'denied', label: { ja: '不許可', en: 'Not granted', vi: 'Bị từ chối', zh: '未获批', ne: 'अस्वीकृत' } },
  ],
};

const DATE_LABELS = {
  filed: { ja: '申請日', en: 'Date filed', vi: 'Ngày nộp', zh: '提交日期', ne: 'बुझाएको मिति' },
  decided: {
    ja: '結果が出た日',
    en: 'Date of the decision',
    vi: 'Ngày có kết quả',
    zh: '结果日期',
    ne: 'निर्णय भएको मिति',
  },
};

/**
 * An open sheet that asks for the date of a filing, or for the date and outcome of a decision.
 *
 * @param {{ state: 'filed' | 'decided', earliestDate?: string, onClose: () => void,
 *   onSubmit: (milestone: { occurredOn: string, outcome?: 'granted' | 'denied' }) => unknown }} props
 * @returns {import('react').ReactNode}
 */
export function MilestoneSheet({ state, earliestDate = '', ...sheetProps }) {
  const { t } = useTranslation('send');
  const language = useLanguage();
  const dateField = {
    key: 'occurredOn',
    type: 'date',
    dateRule: 'notFuture',
    label: DATE_LABELS[state],
    defaultValue: useToday(),
    findError: (date) => date < earliestDate && t('mark.tooEarly', { date: formatDate(earliestDate, language) }),
  };
  return (
    <FieldsSheet
      title={t(`mark.${state}.title`)}
      subtitle={t(`mark.${state}.description`)}
      fields={state === 'decided' ? [OUTCOME_FIELD, dateField] : [dateField]}
      submitLabel={t('common:save')}
      {...sheetProps}
    />
  );
}
