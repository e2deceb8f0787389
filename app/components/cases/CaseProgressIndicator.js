import { getFinalState } from '@sorotta/domain/cases/finalState.js';
import { useTranslation } from 'react-i18next';
import { useCase } from '../../hooks/useCases.js';
import { useCaseProgress } from '../../hooks/useResolvedCase.js';
import { IconTile } from '../Icon.js';
import { ProgressRing } from '../Progress.js';

const STATE_ICONS = { sent: 'send', received: 'inbox', filed: 'hourglass', decided: 'flag', cancelled: 'x' };

/**
 * A progress ring while the case is being prepared, and its state's icon after that.
 *
 * @param {{ caseId: string, size: number }} props
 * @returns {import('react').ReactNode}
 */
export function CaseProgressIndicator({ caseId, size }) {
  const { t } = useTranslation('case');
  const icon = useCase(caseId, ({ state, procedureCode }) =>
    state === getFinalState(procedureCode) ? STATE_ICONS.decided : STATE_ICONS[state],
  );
  const percent = useCaseProgress(caseId, (progress) => progress.percent);
  return icon ? (
    <IconTile icon={icon} tone="neutral" size={size * 0.8} />
  ) : (
    <ProgressRing ratio={percent / 100} size={size} label={t('progress')} />
  );
}
