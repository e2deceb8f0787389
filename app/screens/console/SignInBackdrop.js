import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView } from 'react-native';
import { Card } from '../../components/index.js';
import { SPACE } from '../../theme/tokens.js';
import { useColors } from '../../theme/useColors.js';

const CONTENT_STYLE = { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg };

/**
 * A card centred on the navy gradient.
 *
 * @param {Parameters<typeof Card>[0]} cardProps
 * @returns {import('react').ReactNode}
 */
export function SignInBackdrop(cardProps) {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={{ flex: 1 }}>
      <ScrollView contentContainerStyle={CONTENT_STYLE}>
        <Card width="100%" maxWidth={440} borderRadius="$sheet" {...cardProps} />
      </ScrollView>
    </LinearGradient>
  );
}
