import { PROCEDURE_GROUPS } from '@sorotta/domain/procedures/groups.js';
import { Card, Grid, IconTile, JapaneseName, ListRow, Text, YStack } from '../../components/index.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { useLayout } from '../../theme/useLayout.js';
import { GROUP_ICONS } from './procedureIcons.js';

/**
 * The five procedure groups: four in a grid, and the last across its width.
 *
 * @param {{ selectedCode?: string, onSelect: (groupCode: string) => void }} props
 * @returns {import('react').ReactNode}
 */
export function GroupTiles({ selectedCode, onSelect }) {
  const localize = useLocalizedText();
  const { isLargeText } = useLayout();
  const lastGroup = PROCEDURE_GROUPS.at(-1);

  return (
    <YStack gap="$md">
      <Grid>
        {PROCEDURE_GROUPS.slice(0, -1).map(({ code, title, officialName }) => (
          <Card
            key={code}
            testID={`group-${code}`}
            isSelected={code === selectedCode}
            flexGrow={1}
            gap={10}
            padding={14}
            paddingRight="$sm"
            onPress={() => onSelect(code)}
          >
            {!isLargeText && <IconTile {...GROUP_ICONS[code]} />}
            <YStack gap={1}>
              <Text variant="strong">{localize(title)}</Text>
              <JapaneseName>{officialName}</JapaneseName>
            </YStack>
          </Card>
        ))}
      </Grid>
      <Card isSelected={lastGroup.code === selectedCode} padding={0}>
        <ListRow
          testID={`group-${lastGroup.code}`}
          {...GROUP_ICONS[lastGroup.code]}
          title={localize(lastGroup.title)}
          japaneseName={lastGroup.officialName}
          trailing={isLargeText ? null : undefined}
          paddingHorizontal={14}
          paddingVertical={14}
          onPress={() => onSelect(lastGroup.code)}
        />
      </Card>
    </YStack>
  );
}
