import { useTranslation } from 'react-i18next';
import { Button, InlineError, XStack } from '../../../components/index.js';

/**
 * @typedef {import('../CaptureFlow.js').StepProps & { queuedCount: number, mayShowMyNumber: boolean,
 *   fileImport: import('../import/useFileImport.js').FileImport,
 *   onOpenTool: (tool: 'crop' | 'redact') => void, onRotate: () => void, onReject: () => void,
 *   onAccept: (faceCrop?: import('../../../platform/types.js').Rectangle) => void }} ReviewProps
 */

const BUTTON_PROPS = { flexGrow: 1, flexBasis: 0, paddingHorizontal: '$sm' };

/**
 * Retake and accept. Retake is the main action when the photo has a quality issue.
 *
 * @param {ReviewProps} props
 * @returns {import('react').ReactNode}
 */
export function ReviewFooter({ draft, queuedCount, isBusy, errorText, onReject, onAccept }) {
  const { t } = useTranslation('capture');
  const hasIssues = draft.report.issues.length > 0;

  return (
    <>
      <InlineError message={errorText} />
      <XStack gap="$sm">
        <Button
          variant={hasIssues ? 'primary' : 'outline'}
          label={t(queuedCount > 0 ? 'review.skip' : 'review.retake')}
          isDisabled={isBusy}
          {...BUTTON_PROPS}
          onPress={onReject}
        />
        <Button
          testID="accept-photo"
          variant={hasIssues ? 'outline' : 'primary'}
          label={t(hasIssues ? 'review.useAnyway' : 'review.use')}
          isLoading={isBusy}
          {...BUTTON_PROPS}
          onPress={() => onAccept()}
        />
      </XStack>
    </>
  );
}
