import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { Chip } from '../Chip.js';
import { YStack } from '../Stacks.js';
import { JapaneseName, Text } from '../Text.js';

/**
 * A procedure's names, `description`, and the applicant once one is chosen.
 *
 * @param {Pick<import('@sorotta/domain/cases/types.js').ResolvedCase, 'procedure' | 'applicant'>
 *   & { description: string }} props
 * @returns {import('react').ReactNode}
 */
export function ProcedureHeader({ procedure, applicant, description }) {
  const localize = useLocalizedText();
  return (
    <YStack gap="$sm">
      <YStack>
        <Text variant="title">{localize(procedure.title)}</Text>
        <JapaneseName variant="body" selectable>
          {procedure.officialName}
        </JapaneseName>
      </YStack>
      <Text variant="secondary">{description}</Text>
      {applicant.id && <Chip icon="user" label={getFullName(applicant)} marginTop="$xs" />}
    </YStack>
  );
}
