import { getWeekday, splitDate } from '@sorotta/domain/dates/calendarDates.js';
import { PREFECTURES } from '@sorotta/domain/itinerary/prefectures.js';
import { romanizeName } from '@sorotta/domain/text/romanize.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage.js';

const KANJI_LANGUAGES = ['ja', 'zh'];

// A home is located to within a few kilometres, so finer figures would claim too much.
function roundDistance(distanceKm) {
  return distanceKm < 35 ? Math.max(1, Math.round(distanceKm)) : Math.round(distanceKm / 5) * 5;
}

function createPlanText(t, language) {
  const readsKanji = KANJI_LANGUAGES.includes(language);
  const formatWeekday = (date) => t(`weekdays.${getWeekday(date)}`);
  const formatArea = ({ prefecture, city }) => (readsKanji ? prefecture + city : PREFECTURES[prefecture].romanName);

  return {
    formatWeekday,
    formatArea,
    formatShortDate: (date) => t('shortDate', { ...splitDate(date), weekday: formatWeekday(date) }),
    formatDistance: (distanceKm) => t('distance', { distance: roundDistance(distanceKm) }),
    formatShortName: ({ name, romanName }) => (readsKanji ? name[language] : romanName),
    formatTitle({ title, destination }) {
      const area = destination && !readsKanji ? formatArea(destination) : '';
      return romanizeName(title.en).includes(area.toUpperCase()) ? title[language] : `${title[language]}, ${area}`;
    },
  };
}

/**
 * @returns {ReturnType<typeof createPlanText>} Formatters for the parts of a plan, in the user's language.
 */
export function usePlanText() {
  const { t } = useTranslation('itinerary');
  const language = useLanguage();
  return useMemo(() => createPlanText(t, language), [t, language]);
}
