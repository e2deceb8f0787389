import { useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, IconButton, ListCard, ListRow, XStack } from '../../components/index.js';
import { useActions } from '../../hooks/useActions.js';
import { isPhoto } from '../../services/documents/storedFiles.js';
import { SPACE } from '../../theme/tokens.js';
import { useLayout } from '../../theme/useLayout.js';
import { getCaptureOptions, getPageLabelKey } from '../capture/captureOptions.js';
import { FileSheet } from './FileSheet.js';
import { FileThumbnail } from './FileThumbnail.js';

const MAX_UNCOLLAPSED_COUNT = 12;
const EDGE_ROW_COUNT = 4;

function FileRow({ file, title, isFirst, isLast, onOpen, onMove }) {
  const { t } = useTranslation('documents');
  const { isLargeText } = useLayout();
  return (
    <XStack flexWrap="wrap" alignItems="center" justifyContent="flex-end">
      <ListRow
        flexGrow={1}
        flexBasis={isLargeText ? '100%' : 0}
        title={title}
        subtitle={isPhoto(file) ? undefined : t('file.pdf', { count: file.pages })}
        leading={(isPhoto(file) || !isLargeText) && <FileThumbnail file={file} />}
        trailing={onMove ? null : undefined}
        onPress={onOpen}
      >
        <XStack flexWrap="wrap" columnGap="$xs">
          {file.qualityIssues?.map((code) => (
            <Chip key={code} tone="warning" label={t(`capture:guide.${code}.title`)} marginTop="$xs" />
          ))}
        </XStack>
      </ListRow>
      {onMove && (
        <XStack marginRight={-SPACE.sm}>
          <IconButton
            icon="arrow-up"
            label={t('file.moveUp', { name: title })}
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('file.moveDown', { name: title })}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
        </XStack>
      )}
    </XStack>
  );
}

/**
 * The files of a slot, in the order in which they are printed. A long list shows only its first and last rows until
 * it is expanded, so a new file is always in view.
 *
 * @param {Pick<import('./FileSheet.js').FileSheetProps, 'caseId' | 'isEditable' | 'onCapture'>
 *   & { slot: import('@sorotta/domain/documents/types.js').DocumentSlot }} props
 * @returns {import('react').ReactNode}
 */
export function FileList({ caseId, slot: { files, template }, isEditable, onCapture }) {
  const { t } = useTranslation('documents');
  const { reorderDocuments } = useActions();
  const [openedId, setOpenedId] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isExpanding, startTransition] = useTransition();
  const { shape, subject } = getCaptureOptions(template);
  const openedFile = files.find(({ id }) => id === openedId);
  const isCollapsed = !isExpanded && files.length > MAX_UNCOLLAPSED_COUNT;
  const isHidden = (index) => isCollapsed && index >= EDGE_ROW_COUNT && index < files.length - EDGE_ROW_COUNT;
  const expandList = () => startTransition(() => setIsExpanded(true));

  function getTitle(file) {
    const pageIndex = files.indexOf(file);
    return isPhoto(file) ? t(getPageLabelKey(shape, pageIndex), { number: pageIndex + 1 }) : file.fileName;
  }

  function moveFile(index, offset) {
    const ids = files.map(({ id }) => id);
    [ids[index], ids[index + offset]] = [ids[index + offset], ids[index]];
    reorderDocuments(caseId, ids);
    if (isHidden(index + offset)) expandList();
  }

  const rows = files.map((file, index) => (
    <FileRow
      key={file.id}
      file={file}
      title={getTitle(file)}
      isFirst={index === 0}
      isLast={index === files.length - 1}
      onOpen={() => setOpenedId(file.id)}
      onMove={isEditable && files.length > 1 ? (offset) => moveFile(index, offset) : undefined}
    />
  ));
  const expandButton = (
    <Button
      key="expand"
      variant="text"
      icon="chevron-down"
      label={t('file.showAll', { total: files.length })}
      isLoading={isExpanding}
      onPress={expandList}
    />
  );

  return (
    <>
      <ListCard testID="file-list">
        {isCollapsed ? [...rows.slice(0, EDGE_ROW_COUNT), expandButton, ...rows.slice(-EDGE_ROW_COUNT)] : rows}
      </ListCard>
      {openedFile && (
        <FileSheet
          caseId={caseId}
          file={openedFile}
          title={getTitle(openedFile)}
          subject={subject}
          isEditable={isEditable}
          onCapture={onCapture}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
}
