import { useTranslation } from 'react-i18next';
import { ListCard, Screen, Text } from '../../components/index.js';
import { LinkRow } from './LinkRow.js';

// Publishers and licences keep their own names in every language.
const CREDITS = [
  {
    key: 'procedures',
    attribution: '出入国在留管理庁 (Immigration Services Agency)',
    url: 'https://www.moj.go.jp/isa/',
  },
  { key: 'visas', attribution: '外務省 (Ministry of Foreign Affairs)', url: 'https://www.mofa.go.jp/' },
  { key: 'postalCodes', attribution: '日本郵便 (Japan Post)', url: 'https://www.post.japanpost.jp/' },
  {
    key: 'coordinates',
    attribution: 'Geolonia japanese-addresses, 国土交通省 国土数値情報 · CC BY 4.0',
    url: 'https://github.com/geolonia/japanese-addresses',
  },
  {
    key: 'photoReads',
    attribution: 'PaddleOCR, Tesseract · Apache License 2.0',
    url: 'https://github.com/PaddlePaddle/PaddleOCR',
  },
  {
    key: 'fonts',
    attribution: 'Inter, Noto, Archivo Narrow · SIL Open Font License 1.1',
    url: 'https://fonts.google.com/attribution',
  },
  { key: 'icons', attribution: 'Lucide · ISC License', url: 'https://lucide.dev/license' },
];

/**
 * @returns {import('react').ReactNode}
 */
export function CreditsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen testID="credits-screen" title={t('credits.title')}>
      <Text color="$secondaryText">{t('credits.description')}</Text>
      <ListCard>
        {CREDITS.map(({ key, attribution, url }) => (
          <LinkRow key={key} title={t(`credits.items.${key}`)} subtitle={attribution} url={url} />
        ))}
      </ListCard>
    </Screen>
  );
}
