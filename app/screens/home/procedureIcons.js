export const GROUP_ICONS = {
  renewal: { icon: 'refresh-cw', tone: 'primary' },
  change: { icon: 'arrow-left-right', tone: 'info' },
  sponsor: { icon: 'users', tone: 'warning' },
  visit: { icon: 'plane-landing', tone: 'accent' },
  permanent: { icon: 'landmark', tone: 'error' },
};

const PROCEDURE_CODES_BY_ICON = {
  briefcase: ['renewal-engineer', 'change-engineer', 'permanent-work'],
  'chef-hat': ['renewal-skilled-labor'],
  'hard-hat': ['renewal-specified-skilled', 'change-specified-skilled'],
  award: ['change-highly-skilled', 'permanent-highly-skilled'],
  search: ['change-job-hunting'],
  'graduation-cap': ['renewal-student'],
  users: ['renewal-dependent', 'change-dependent'],
  baby: ['sponsor-newborn'],
  heart: [
    'renewal-spouse-of-japanese',
    'renewal-spouse-of-permanent-resident',
    'change-spouse',
    'sponsor-spouse',
    'permanent-spouse',
  ],
  home: ['renewal-long-term-resident'],
  clock: ['card-part-time'],
  'building-2': ['card-job-change'],
  'map-pin': ['card-address-notice'],
  'id-card': ['card-reissue'],
  'calendar-clock': ['card-validity-renewal'],
  'pen-line': ['card-details-change'],
};

/**
 * @param {import('@sorotta/domain/procedures/types.js').Procedure} procedure
 * @returns {{ icon: string, tone: import('../../theme/themes.js').Tone }} Its own icon or its group's, in the group's tone.
 */
export function getProcedureIcon({ code, group }) {
  const { icon: groupIcon, tone } = GROUP_ICONS[group];
  const icon = Object.keys(PROCEDURE_CODES_BY_ICON).find((name) => PROCEDURE_CODES_BY_ICON[name].includes(code));
  return { icon: icon ?? groupIcon, tone };
}
