import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, FormControl, SegmentedChoice } from '../../../components/index.js';
import { getFailureReason } from './ReadFailure.js';

/**
 * Asks whether the back of a residence card has a newer address, and shows how the read of that side went.
 *
 * @param {{ answer: 'yes' | 'no' | undefined, hasPhoto: boolean, backRead: ReturnType<import('./usePhotoRead.js').usePhotoRead>,
 *   onAnswer: (answer: 'yes' | 'no') => void, onCapture: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function BackAddressQuestion({ answer, hasPhoto, backRead, onAnswer, onCapture }) {
  const { t } = useTranslation('capture');
  const options = ['yes', 'no'].map((value) => ({ value, label: t(`common:${value}`) }));
  const needsAddress = answer === 'yes' && !backRead.isFetching && backRead.data?.documentType !== 'residenceCardBack';
  const reason = backRead.error ? getFailureReason(backRead.error) : 'unreadable';

  return (
    <Card gap="$md">
      <FormControl label={t('read.back.question')} hint={t('read.back.hint')}>
        <SegmentedChoice label={t('read.back.question')} options={options} value={answer} onChange={onAnswer} />
      </FormControl>
      {backRead.isFetching && <Banner icon="scan-line" title={t('read.reading')} />}
      {needsAddress && hasPhoto && (
        <Banner role="alert" tone="warning" title={t(`read.${reason}.title`)} message={t('read.back.typeLater')} />
      )}
      {needsAddress && reason === 'unreadable' && (
        <Button variant="secondary" icon="camera" label={t('read.back.capture')} onPress={onCapture} />
      )}
      {needsAddress && ['offline', 'failed'].includes(reason) && (
        <Button variant="secondary" label={t('common:retry')} onPress={() => backRead.refetch()} />
      )}
    </Card>
  );
}
