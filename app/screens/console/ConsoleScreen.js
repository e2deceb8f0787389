import { Theme } from '@tamagui/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import logoImage from '../../../assets/images/logo.png';
import { Button, EmptyState, IconButton, Text, XStack, YStack } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';
import { useLayout } from '../../theme/useLayout.js';
import { SharedCasePane } from './case/SharedCasePane.js';
import { Inbox } from './Inbox.js';
import { LanguageButton } from './LanguageButton.js';
import { StaffThread } from './StaffThread.js';
import { Tabs } from './Tabs.js';
import { useStaff } from './useConsoleQueries.js';

const INBOX_WIDTH = 368;
const THREAD_WIDTH = 400;
const THREE_COLUMN_MIN_WIDTH = 1240;

function ConsoleHeader({ onBack }) {
  const { t } = useTranslation('console');
  const { auth } = useServices();
  const staff = useStaff();
  return (
    <Theme name="navy">
      <XStack alignItems="center" gap="$sm" paddingHorizontal="$lg" paddingVertical="$sm" backgroundColor="$headerEnd">
        {onBack && <IconButton icon="chevron-left" color="$color" label={t('common:back')} onPress={onBack} />}
        <Image aria-hidden source={logoImage} style={{ width: 40, height: 40 }} />
        <YStack flex={1}>
          <Text variant="strong" role="heading" aria-level={1}>
            {staff?.officeName ?? t('title')}
          </Text>
          {staff && <Text variant="caption">{`${staff.name} · ${t(`roles.${staff.role}`)}`}</Text>}
        </YStack>
        <LanguageButton />
        <Button isCompact variant="text" icon="log-out" label={t('signOut')} onPress={auth.signOut} />
      </XStack>
    </Theme>
  );
}

function Workspace({ caseId, threadId, onOpenCase }) {
  const { t } = useTranslation('console');
  const hasThreeColumns = useWindowDimensions().width >= THREE_COLUMN_MIN_WIDTH;
  const [paneName, setPaneName] = useState('case');
  const panes = {
    case: <SharedCasePane caseId={caseId} />,
    thread: <StaffThread threadId={threadId} openCaseId={caseId} onOpenCase={onOpenCase} />,
  };
  if (!caseId) {
    return panes.thread;
  }
  if (hasThreeColumns) {
    return (
      <XStack flex={1}>
        <YStack flex={1}>{panes.case}</YStack>
        <YStack width={THREAD_WIDTH} borderLeftWidth={1} borderColor="$divider">
          {panes.thread}
        </YStack>
      </XStack>
    );
  }
  return (
    <>
      <Tabs
        testIdPrefix="pane-tab"
        tabs={Object.keys(panes).map((name) => ({ name, label: t(`panes.${name}`) }))}
        selectedName={paneName}
        minHeight={61}
        backgroundColor="$card"
        onSelect={setPaneName}
      />
      {panes[paneName]}
    </>
  );
}

/**
 * The inbox, the selected case and its thread, side by side as far as the window allows.
 *
 * @returns {import('react').ReactNode}
 */
export function ConsoleScreen() {
  const { t } = useTranslation('console');
  const { isWide } = useLayout();
  const [selection, setSelection] = useState(null);
  return (
    <YStack testID="console-screen" flex={1} backgroundColor="$background">
      <ConsoleHeader onBack={!isWide && selection && (() => setSelection(null))} />
      <XStack flex={1}>
        {(isWide || !selection) && (
          <YStack width={isWide ? INBOX_WIDTH : '100%'} borderRightWidth={1} borderColor="$divider">
            <Inbox selection={selection} onSelect={setSelection} />
          </YStack>
        )}
        <YStack flex={1}>
          {selection && (
            <Workspace
              key={selection.caseId ?? selection.threadId}
              {...selection}
              onOpenCase={(caseId) => setSelection({ ...selection, caseId })}
            />
          )}
          {!selection && isWide && (
            <EmptyState illustration="messages" title={t('unselected.title')} message={t('unselected.message')} />
          )}
        </YStack>
      </XStack>
    </YStack>
  );
}
