import { SectionHeader } from '../../components/fields/CaseSection.js';
import { Card } from '../../components/index.js';

/**
 * The form's left column on a tablet.
 *
 * @param {{ caseId: string, sectionKeys: string[], selectedKey: string, onSelect: (sectionKey: string) => void }} props
 * @returns {import('react').ReactNode}
 */
export function SectionList({ caseId, sectionKeys, selectedKey, onSelect }) {
  return (
    <Card padding="$sm">
      {sectionKeys.map((sectionKey) => {
        const isSelected = sectionKey === selectedKey;
        return (
          <SectionHeader
            key={sectionKey}
            caseId={caseId}
            sectionKey={sectionKey}
            titleVariant="label"
            subtitle={undefined}
            aria-expanded={isSelected}
            paddingVertical={3}
            paddingLeft={3}
            paddingRight="$sm"
            borderRadius="$large"
            borderWidth={2}
            borderColor={isSelected ? '$primary' : 'transparent'}
            onPress={() => onSelect(sectionKey)}
          />
        );
      })}
    </Card>
  );
}
