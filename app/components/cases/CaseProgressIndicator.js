import { getFinalState } from '@sorotta/domain/cases/finalState.js';
import { Ban } from '@tamagui/lucide-icons/icons/Ban';
import { useTranslation } from 'react-i18next';
import { useCase } from '../../hooks/useCases.js';
import { useCaseProgress } from '../../hooks/useResolvedCase.js';
import { IconTile } from '../Icon.js';
import { ProgressRing } from '../Progress.js';

const STATE_ICONS = { sent: 'send', received: 'inbox', filed: 'hourglass', decided: 'flag', cancelled: Ban };

function selectStateTile({ state, outcome, procedureCode }) {
  if (outcome === 'granted') {
    return { icon: 'badge-check', tone: 'primary' };
  }
  const icon = state === getFinalState(procedureCode) ? STATE_ICONS.decided : STATE_ICONS[state];
  return icon && { icon, tone: 'neutral' };
}

/**
 * A progress ring while the case is being prepared, and its state's icon after that.
 *
 * @param {{ caseId: string, size: number }} props
 * @returns {import('react').ReactNode}
 */
export function CaseProgressIndicator({ caseId, size }) {
  const { t } = useTranslation('case');
  const stateTile = useCase(caseId, selectStateTile);
  const percent = useCaseProgress(caseId, (progress) => progress.percent);
  return stateTile ? (
    <IconTile {...stateTile} size={size * 0.8} />
  ) : (
    <ProgressRing ratio={percent / 100} size={size} label={t('progress')} />
  );
}
