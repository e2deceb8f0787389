import { useTranslation } from 'react-i18next';
import { Banner, Chip, Screen } from '../../../components/index.js';
import { ImportStatus } from '../import/ImportStatus.js';
import { NoticeArea } from '../stage/NoticeArea.js';
import { Stage } from '../stage/Stage.js';
import { Toolbar, ToolButton } from '../stage/Toolbar.js';
import { ZoomablePhoto } from '../stage/ZoomablePhoto.js';
import { IssueMarkers } from './IssueMarkers.js';
import { ReviewFooter } from './ReviewFooter.js';

/**
 * Shows a photo with the result of its quality check, before anything is saved.
 *
 * @param {import('./ReviewFooter.js').ReviewProps} props
 * @returns {import('react').ReactNode}
 */
export function ReviewStep(props) {
  const { title, draft, queuedCount, fileImport, mayShowMyNumber, isBusy, onOpenTool, onRotate } = props;
  const { t } = useTranslation('capture');
  const { issues } = draft.report;

  return (
    <Screen
      testID="photo-review-screen"
      title={title}
      isScrollable={false}
      headerAccessory={
        queuedCount > 0 && <Chip alignSelf="center" label={t('review.remaining', { number: queuedCount })} />
      }
      footer={<ReviewFooter {...props} />}
    >
      <Stage contentSize={draft}>
        {(size) => (
          <ZoomablePhoto
            uri={draft.uri}
            imageSize={draft}
            height={size.height}
            renderOverlay={(zoomedSize) => <IssueMarkers report={draft.report} size={zoomedSize} />}
          />
        )}
      </Stage>
      <Toolbar paddingTop={0}>
        <ToolButton icon="rotate-cw" label={t('review.rotate')} isDisabled={isBusy} onPress={onRotate} />
        <ToolButton icon="crop" label={t('crop.title')} isDisabled={isBusy} onPress={() => onOpenTool('crop')} />
        <ToolButton icon="eye-off" label={t('redact.title')} isDisabled={isBusy} onPress={() => onOpenTool('redact')} />
      </Toolbar>
      <NoticeArea>
        <ImportStatus fileImport={fileImport} />
        {draft.subject === 'document' && issues.length === 0 && <Banner tone="primary" title={t('review.passed')} />}
        {issues.map(({ code }) => (
          <Banner
            key={code}
            role="alert"
            tone="warning"
            title={t(`issues.${code}`)}
            message={t(`guide.${code}.message`)}
          />
        ))}
        {mayShowMyNumber && (
          <Banner icon="eye-off" title={t('myNumber.photoPrompt')} onPress={() => onOpenTool('redact')} />
        )}
      </NoticeArea>
    </Screen>
  );
}
