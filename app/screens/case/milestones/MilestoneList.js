import { CASE_STATE_ORDER } from '@sorotta/domain/cases/caseStates.js';
import { getFinalState } from '@sorotta/domain/cases/finalState.js';
import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { useTranslation } from 'react-i18next';
import { Icon, Text, XStack, YStack } from '../../../components/index.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/** @typedef {import('../../../services/api/schema.js').components['schemas']['CaseProgress']} CaseProgress */

const FILING_STATES = ['filed', 'decided'];
const MARKER_SIZE = 24;

function Milestone({ textKey, occurredOn, isLast }) {
  const { t } = useTranslation('send');
  const language = useLanguage();
  const isDenied = textKey === 'denied';
  const reachedColor = isDenied ? '$secondaryText' : '$primary';
  return (
    <XStack testID={occurredOn && `milestone-${textKey}`} gap="$md">
      <YStack alignItems="center">
        <YStack
          width={MARKER_SIZE}
          height={MARKER_SIZE}
          alignItems="center"
          justifyContent="center"
          borderRadius="$full"
          borderWidth={occurredOn ? 0 : 2}
          borderColor="$inputBorder"
          backgroundColor={occurredOn ? reachedColor : '$card'}
        >
          {occurredOn && <Icon name={isDenied ? 'x' : 'check'} size={14} strokeWidth={3} color="$onPrimary" />}
        </YStack>
        {!isLast && (
          <YStack flexGrow={1} width={2} marginVertical={2} backgroundColor={occurredOn ? '$primary' : '$divider'} />
        )}
      </YStack>
      <YStack flex={1} paddingBottom={isLast ? 0 : '$lg'}>
        <Text variant={occurredOn ? 'strong' : 'body'} color={occurredOn ? '$color' : '$secondaryText'}>
          {t(occurredOn ? `milestones.${textKey}` : `upcoming.${textKey}`)}
        </Text>
        {occurredOn && <Text variant="secondary">{formatDate(occurredOn, language)}</Text>}
      </YStack>
    </XStack>
  );
}

/**
 * The dated milestones of a sent or filed case, and those that are still ahead.
 *
 * @param {{ caseProgress: Pick<CaseProgress, 'procedureCode' | 'state' | 'outcome' | 'milestones'> }} props
 * @returns {import('react').ReactNode}
 */
export function MilestoneList({ caseProgress: { procedureCode, state, outcome, milestones } }) {
  const isReached = (step) => CASE_STATE_ORDER.indexOf(step) <= CASE_STATE_ORDER.indexOf(state);
  const findDate = (step) =>
    isReached(step) ? milestones.findLast((milestone) => milestone.state === step)?.occurredOn : undefined;
  const officeSteps = ['sent', 'received'].filter((step) => findDate(step) || !FILING_STATES.includes(state));
  const finalState = getFinalState(procedureCode);
  const filingSteps = FILING_STATES.slice(0, FILING_STATES.indexOf(finalState) + 1);
  return (
    <YStack>
      {[...officeSteps, ...filingSteps].map((step) => (
        <Milestone
          key={step}
          textKey={(step === 'decided' && outcome) || step}
          occurredOn={findDate(step)}
          isLast={step === finalState}
        />
      ))}
    </YStack>
  );
}
