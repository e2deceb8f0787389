import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';
import { createDraft, encodeDraft, redactDraft, transformDraft } from '../../services/documents/photoDrafts.js';
import { CameraStep } from './camera/CameraStep.js';
import { getExpectedPageCount } from './captureOptions.js';
import { CropStep } from './editor/CropStep.js';
import { FaceCropStep } from './editor/FaceCropStep.js';
import { RedactStep } from './editor/RedactStep.js';
import { ReviewStep } from './editor/ReviewStep.js';
import { useFileErrorText } from './import/useFileErrorText.js';
import { useFileImport } from './import/useFileImport.js';
import { useTemporaryPhotos } from './useTemporaryPhotos.js';

/**
 * @typedef {import('../../services/documents/photoDrafts.js').PhotoDraft} PhotoDraft
 * @typedef {{ title: string, draft: PhotoDraft, isBusy: boolean, errorText?: string }} StepProps
 */

/**
 * @typedef {object} CaptureFlowProps
 * @property {string} title
 * @property {import('./captureOptions.js').CaptureOptions} options
 * @property {PhotoDraft[]} [initialDrafts] Starts by reviewing these instead of opening the camera.
 * @property {number} [firstPageIndex] The page of the document at which the flow starts. A card's back is 1.
 * @property {(file: import('../../services/documents/importFile.js').PreparedFile, draft?: PhotoDraft) =>
 *   Promise<unknown>} onSave Stores one file. If it rejects, the photo stays under review.
 * @property {() => void} onFinish
 * @property {() => void} [onCancel] Replaces leaving the route when the user goes back.
 */

/**
 * A whole screen that takes or picks photos, checks them, lets the user edit them, and hands each one over.
 *
 * @param {CaptureFlowProps} props
 * @returns {import('react').ReactNode}
 */
export function CaptureFlow({ title, options, initialDrafts = [], firstPageIndex = 0, onSave, onFinish, onCancel }) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { platform } = useServices();
  const confirm = useConfirm();
  const getErrorText = useFileErrorText();
  const [drafts, setDrafts] = useTemporaryPhotos(initialDrafts);
  const [pageIndex, setPageIndex] = useState(firstPageIndex);
  const [tool, setTool] = useState(null);
  const [isFinished, setIsFinished] = useState(false);
  const { mutate: runTask, isPending, error, reset: clearError } = useMutation({ mutationFn: (task) => task() });
  const [draft, ...queuedDrafts] = drafts;

  const fileImport = useFileImport(options, {
    onPdf: onSave,
    onImported(result) {
      setDrafts(result.drafts);
      setIsFinished(result.drafts.length === 0 && !result.hasFailures);
    },
  });

  usePreventRemove(Boolean(draft || onCancel) && !isFinished, async ({ data }) => {
    if (tool) {
      setTool(null);
    } else if (
      !draft ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        isDestructive: true,
      }))
    ) {
      if (onCancel) onCancel();
      else navigation.dispatch(data.action);
    }
  });

  // onFinish may navigate, so it runs after the render that lifts the guard above.
  const onFinishRef = useRef(onFinish);
  onFinishRef.current = onFinish;
  useEffect(() => {
    if (isFinished) onFinishRef.current();
  }, [isFinished]);

  async function capturePhoto(takePicture) {
    const { uri } = await takePicture();
    try {
      const newDraft = await createDraft(platform, { uri, fileName: `${pageIndex + 1}.jpg`, subject: options.subject });
      if (newDraft.report.issues.length > 0) platform.haptics.playWarning();
      setDrafts([{ ...newDraft, isFromCamera: true }]);
    } finally {
      await platform.temporaryFiles.remove(uri);
    }
  }

  async function editDraft(applyEdit, edit) {
    setDrafts([await applyEdit(platform, draft, edit), ...queuedDrafts]);
    setTool(null);
  }

  function rejectDraft() {
    clearError();
    setDrafts(queuedDrafts);
  }

  async function saveDraft(faceCrop) {
    await onSave(await encodeDraft(platform, draft, faceCrop), draft);
    platform.haptics.playSuccess();
    const hasNextPage = draft.isFromCamera && options.isMultiple && pageIndex + 1 < getExpectedPageCount(options.shape);
    if (queuedDrafts.length > 0 || hasNextPage) {
      setPageIndex(pageIndex + 1);
      setDrafts(queuedDrafts);
    } else {
      setIsFinished(true);
    }
  }

  const stepProps = {
    title,
    draft,
    isBusy: isPending || isFinished,
    errorText: error ? getErrorText(error) : undefined,
  };
  if (!draft) {
    return (
      <CameraStep
        {...stepProps}
        options={options}
        pageIndex={pageIndex}
        fileImport={fileImport}
        onCapture={(takePicture) => runTask(() => capturePhoto(takePicture))}
        onDone={() => setIsFinished(true)}
      />
    );
  }
  if (tool === 'crop') {
    return <CropStep {...stepProps} onApply={(crop) => runTask(() => editDraft(transformDraft, { crop }))} />;
  }
  if (tool === 'redact') {
    return <RedactStep {...stepProps} onApply={(areas) => runTask(() => editDraft(redactDraft, areas))} />;
  }
  const Step = options.subject === 'face' ? FaceCropStep : ReviewStep;
  return (
    <Step
      {...stepProps}
      key={draft.uri}
      mayShowMyNumber={options.mayShowMyNumber}
      queuedCount={queuedDrafts.length}
      fileImport={fileImport}
      onOpenTool={setTool}
      onRotate={() => runTask(() => editDraft(transformDraft, { rotationDegrees: 90 }))}
      onReject={rejectDraft}
      onAccept={(faceCrop) => runTask(() => saveDraft(faceCrop))}
    />
  );
}
