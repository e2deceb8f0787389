import { ScrollView } from 'react-native';
import { CONTENT_MAX_WIDTH, SPACE } from '../../../theme/tokens.js';
import { useLayout } from '../../../theme/useLayout.js';

/**
 * The notices under a Stage. They scroll when they would leave the picture too little room.
 *
 * @param {{ children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function NoticeArea({ children }) {
  const { isWide } = useLayout();
  return (
    <ScrollView
      tabIndex={0}
      style={{ flexGrow: 0, alignSelf: 'center', width: '100%', maxWidth: CONTENT_MAX_WIDTH, maxHeight: '42%' }}
      contentContainerStyle={{
        gap: SPACE.sm,
        paddingVertical: SPACE.md,
        paddingHorizontal: isWide ? SPACE.xl : SPACE.lg,
      }}
    >
      {children}
    </ScrollView>
  );
}
