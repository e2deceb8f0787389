import { ScrollView } from 'react-native';
import { SPACE } from '../../../theme/tokens.js';

/**
 * The notices under a Stage. They scroll when they would leave the picture too little room.
 *
 * @param {{ children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function NoticeArea({ children }) {
  return (
    <ScrollView
      tabIndex={0}
      style={{ flexGrow: 0, maxHeight: '42%' }}
      contentContainerStyle={{ gap: SPACE.sm, paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg }}
    >
      {children}
    </ScrollView>
  );
}
