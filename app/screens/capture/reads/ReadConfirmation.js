import { CARD_ASPECT_RATIO } from '@sorotta/domain/documents/cardSize.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Banner, Button, ListCard, Screen, SkeletonList, Text, XStack } from '../../../components/index.js';
import { compareReadFields } from '../../../services/documents/photoReads.js';
import { SPACE } from '../../../theme/tokens.js';
import { useLayout } from '../../../theme/useLayout.js';
import { ZoomablePhoto } from '../stage/ZoomablePhoto.js';
import { BackAddressQuestion } from './BackAddressQuestion.js';
import { getFailureReason, ReadFailure } from './ReadFailure.js';
import { ReadRowChoice } from './ReadRowChoice.js';
import { usePhotoRead } from './usePhotoRead.js';
import { useReadAvailability } from './useReadAvailability.js';

/**
 * @typedef {import('../../../services/documents/photoReads.js').ReadFields} ReadFields
 *
 * @typedef {object} ReadConfirmationProps
 * @property {import('./usePhotoRead.js').ReadablePhoto[]} photos The front, then the back if there is one.
 * @property {Partial<import('@sorotta/domain/cases/types.js').Member>} member
 * @property {'yes'} [initialBackAnswer] Set when the user has already said that the back has a newer address.
 * @property {(pageIndex: number) => void} onCapture
 * @property {(result: { readFields: ReadFields, acceptedValues: Record<string, string> }) => void} onConfirm
 * @property {() => void} onType
 */

const MAX_PHOTO_WIDTH = 364;

/** The address on the front is out of date when the back has one, even if the back cannot be read. */
function replaceAddress({ address, postalCode, ...frontFields }, backRead) {
  return { ...frontFields, ...(backRead?.documentType === 'residenceCardBack' && backRead.fields) };
}

/**
 * A whole screen that reads a photo and lets the user confirm each value beside it. A value that differs from the
 * member's starts unticked.
 *
 * @param {ReadConfirmationProps} props
 * @returns {import('react').ReactNode}
 */
export function ReadConfirmation({
  photos: [frontPhoto, backPhoto],
  member,
  initialBackAnswer,
  onCapture,
  onConfirm,
  onType,
}) {
  const { t } = useTranslation('capture');
  const { quotaText } = useReadAvailability();
  const { isLargeText } = useLayout();
  const photoWidth = Math.min(useWindowDimensions().width - 2 * SPACE.lg, MAX_PHOTO_WIDTH);
  const [backAnswer, setBackAnswer] = useState(initialBackAnswer);
  const [nameSplit, setNameSplit] = useState();
  const [selections, setSelections] = useState({});
  const hasBackAddress = backAnswer === 'yes';
  const frontRead = usePhotoRead(frontPhoto);
  const backRead = usePhotoRead(hasBackAddress ? backPhoto : undefined);
  const screenProps = { testID: 'photo-read-screen', title: t('read.title') };

  if (frontRead.isError && !frontRead.isFetching) {
    return (
      <Screen {...screenProps}>
        <ReadFailure
          reason={getFailureReason(frontRead.error)}
          onType={onType}
          onRetake={() => onCapture(0)}
          onRetry={() => frontRead.refetch()}
        />
      </Screen>
    );
  }

  const visiblePhotos = hasBackAddress && backPhoto ? [frontPhoto, backPhoto] : [frontPhoto];
  const photoHeader = (
    <XStack alignSelf="center" width={photoWidth} gap="$sm">
      {visiblePhotos.map(({ id, uri, size }) => (
        <ZoomablePhoto
          key={id}
          uri={uri}
          imageSize={size}
          height={photoWidth / CARD_ASPECT_RATIO / visiblePhotos.length}
        />
      ))}
    </XStack>
  );
  // Large text needs the height, so the photo scrolls with it.
  const headerContent = !isLargeText && photoHeader;
  if (!frontRead.data) {
    return (
      <Screen {...screenProps} headerContent={headerContent}>
        {isLargeText && photoHeader}
        <Banner icon="scan-line" title={t('read.reading')} />
        <SkeletonList rowCount={4} />
      </Screen>
    );
  }

  const { documentType, fields } = frontRead.data;
  const readFields = hasBackAddress ? replaceAddress(fields, backRead.data) : fields;
  const rows = compareReadFields({ ...readFields, ...nameSplit }, member);
  const selectedRows = rows.filter(({ key, status }) => selections[key] ?? status === 'new');
  const hasBackQuestion = documentType === 'residenceCard';
  const pendingText = [
    hasBackQuestion && !backAnswer && t('read.back.pending'),
    backRead.isFetching && t('read.reading'),
    selectedRows.some(({ values }) => !values) && t('read.splitName'),
  ].find(Boolean);
  const confirmValues = () =>
    onConfirm({ readFields, acceptedValues: Object.assign({}, ...selectedRows.map(({ values }) => values)) });

  return (
    <Screen
      {...screenProps}
      headerContent={headerContent}
      footer={
        <>
          <Text variant="secondary" textAlign="center">
            {pendingText ?? quotaText}
          </Text>
          <Button
            testID="confirm-read"
            label={t(selectedRows.length > 0 ? 'read.confirm' : 'common:done')}
            isDisabled={Boolean(pendingText)}
            onPress={confirmValues}
          />
        </>
      }
    >
      {isLargeText && photoHeader}
      {hasBackQuestion && (
        <BackAddressQuestion
          answer={backAnswer}
          hasPhoto={Boolean(backPhoto)}
          backRead={backRead}
          onAnswer={setBackAnswer}
          onCapture={() => onCapture(1)}
        />
      )}
      <Text variant="secondary">{t('read.instruction')}</Text>
      <ListCard>
        {rows.map((row) => (
          <ReadRowChoice
            key={row.key}
            row={row}
            isSelected={selectedRows.includes(row)}
            onToggle={() => setSelections({ ...selections, [row.key]: !selectedRows.includes(row) })}
            onSplit={row.key === 'fullName' && !fields.familyName ? setNameSplit : undefined}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
