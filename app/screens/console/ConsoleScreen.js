import { Theme } from '@tamagui/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import logoImage from '../../../assets/images/logo.png';
import { Banner, Button, EmptyState, IconButton, Text, XStack, YStack } from '../../components/index.js';
import { UnreadBadge } from '../../components/UnreadBadge.js';
import { useChat } from '../../hooks/useChat.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { useLayout } from '../../theme/useLayout.js';
import { SharedCasePane } from './case/SharedCasePane.js';
import { Inbox } from './inbox/Inbox.js';
import { LanguageButton } from './LanguageButton.js';
import { StaffThread } from './StaffThread.js';
import { Tabs } from './Tabs.js';
import { useStaff } from './useConsoleQueries.js';

const INBOX_WIDTH = 384;
const THREAD_COLUMN_PROPS = { width: 400, borderLeftWidth: 1, borderColor: '$divider' };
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
  const unreadCount = useChat(({ threads }) => threads[threadId]?.unreadCount ?? 0);
  const thread = <StaffThread threadId={threadId} openCaseId={caseId} onOpenCase={onOpenCase} />;
  if (!caseId) {
    return thread;
  }
  const isVisible = (name) => hasThreeColumns || name === paneName;

  // Both layouts share one tree, and the focused pane is the selected one, so a resize discards no open sheet.
  // A hidden thread is unmounted, because a mounted one marks its messages read.
  return (
    <>
      {!hasThreeColumns && (
        <Tabs
          testIdPrefix="pane-tab"
          tabs={[
            { name: 'case', label: t('panes.case') },
            { name: 'thread', label: t('panes.thread'), badge: <UnreadBadge count={unreadCount} /> },
          ]}
          selectedName={paneName}
          minHeight={61}
          backgroundColor="$card"
          onSelect={setPaneName}
        />
      )}
      <XStack flex={1}>
        <YStack flex={1} display={isVisible('case') ? 'flex' : 'none'} onFocus={() => setPaneName('case')}>
          <SharedCasePane caseId={caseId} />
        </YStack>
        {isVisible('thread') && (
          <YStack {...(hasThreeColumns ? THREAD_COLUMN_PROPS : { flex: 1 })} onFocus={() => setPaneName('thread')}>
            {thread}
          </YStack>
        )}
      </XStack>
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
  const isOnline = useIsOnline();
  const [selection, setSelection] = useState(null);
  return (
    <YStack testID="console-screen" flex={1} backgroundColor="$background">
      <ConsoleHeader onBack={!isWide && selection && (() => setSelection(null))} />
      {!isOnline && <Banner role="alert" tone="warning" icon="wifi-off" borderRadius={0} message={t('offline')} />}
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
