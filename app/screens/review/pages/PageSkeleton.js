import { A4_PORTRAIT } from '@sorotta/filing-set/layout/geometry.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Skeleton, XStack } from '../../../components/index.js';

const MAX_PAGE_WIDTH = 440;
const ANSWER_WIDTHS = ['45%', '62%', '38%', '68%', '52%', '30%', '60%', '44%'];

/**
 * The outline of a form, shown while its pages are laid out.
 *
 * @returns {import('react').ReactNode}
 */
export function PageSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.stage}>
      <Card
        width="100%"
        maxWidth={MAX_PAGE_WIDTH}
        aspectRatio={A4_PORTRAIT.width / A4_PORTRAIT.height}
        justifyContent="space-between"
        padding="$xxl"
        borderRadius="$small"
      >
        <XStack alignItems="center" justifyContent="space-between">
          <Skeleton width="60%" height={20} />
          <Skeleton width={48} height={64} />
        </XStack>
        {ANSWER_WIDTHS.map((width) => (
          <XStack key={width} gap="$md">
            <Skeleton width="22%" height={10} />
            <Skeleton width={width} height={10} />
          </XStack>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
