import { SectionHeader } from '../../components/fields/CaseSection.js';
import { Card } from '../../components/index.js';

/**
 * The form's left column on a tablet.
 *
 * @param {{ caseId: string, sectionKeys: string[], selectedKey: string, onSelect: (sectionKey: string) => void }} props
 * @returns {import('react').ReactNode}
 */
export function SectionList({ caseId, sectionKeys, selectedKey, onSelect }) {
  return sectionKeys.map((sectionKey) => (
    <Card key={sectionKey} isSelected={sectionKey === selectedKey} paddingVertical={0}>
      <SectionHeader
        caseId={caseId}
        sectionKey={sectionKey}
        subtitle={undefined}
        aria-expanded={sectionKey === selectedKey}
        onPress={() => onSelect(sectionKey)}
      />
    </Card>
  ));
}
