import { useState } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../components/fields/CaseSection.js';
import { Card } from '../../components/index.js';
import { useScrollIntoView } from '../../components/useScrollIntoView.js';

function SectionButton({ isSelected, shouldScrollIntoView, ...headerProps }) {
  const viewRef = useScrollIntoView(shouldScrollIntoView);
  return (
    <View ref={viewRef} collapsable={false}>
      <SectionHeader
        {...headerProps}
        titleVariant="label"
        subtitle={undefined}
        aria-expanded={isSelected}
        paddingVertical={3}
        paddingLeft={3}
        paddingRight="$sm"
        borderRadius="$large"
        borderWidth={2}
        borderColor={isSelected ? '$primary' : 'transparent'}
      />
    </View>
  );
}

/**
 * The form's left column on a tablet. It scrolls to the selected section, unless that section was pressed here.
 *
 * @param {{ caseId: string, sectionKeys: string[], selectedKey: string, onSelect: (sectionKey: string) => void }} props
 * @returns {import('react').ReactNode}
 */
export function SectionList({ caseId, sectionKeys, selectedKey, onSelect }) {
  const [pressedKey, setPressedKey] = useState();

  function pressSection(sectionKey) {
    setPressedKey(sectionKey);
    onSelect(sectionKey);
  }

  return (
    <Card padding="$sm">
      {sectionKeys.map((sectionKey) => (
        <SectionButton
          key={sectionKey}
          caseId={caseId}
          sectionKey={sectionKey}
          isSelected={sectionKey === selectedKey}
          shouldScrollIntoView={sectionKey === selectedKey && sectionKey !== pressedKey}
          onPress={() => pressSection(sectionKey)}
        />
      ))}
    </Card>
  );
}
