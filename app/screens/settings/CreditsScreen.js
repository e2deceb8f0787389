import { useTranslation } from 'react-i18next';
import { ListCard, Screen, Text } from '../../components/index.js';
import { LinkRow } from './LinkRow.js';

// A `publisherKey` names a translated text. Products and licences keep their own names in every language.
const CREDITS = [
  { key: 'procedures', publisherKey: 'disclaimer.links.agency', url: 'https://www.moj.go.jp/isa/' },
  { key: 'visas', publisherKey: 'credits.publishers.foreignMinistry', url: 'https://www.mofa.go.jp/' },
  { key: 'postalCodes', publisherKey: 'credits.publishers.japanPost', url: 'https://www.post.japanpost.jp/' },
  {
    key: 'coordinates',
    attribution: 'Geolonia japanese-addresses\n国土交通省 国土数値情報\nCC BY 4.0',
    url: 'https://github.com/geolonia/japanese-addresses',
  },
  {
    key: 'photoReads',
    attribution: 'PaddleOCR, Tesseract\nApache License 2.0',
    url: 'https://github.com/PaddlePaddle/PaddleOCR',
  },
  {
    key: 'fonts',
    attribution: 'Inter, Noto, Archivo Narrow\nSIL Open Font License 1.1',
    url: 'https://fonts.google.com/attribution',
  },
  { key: 'icons', attribution: 'Lucide\nISC License', url: 'https://lucide.dev/license' },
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
        {CREDITS.map(({ key, publisherKey, attribution, url }) => (
          <LinkRow key={key} title={t(`credits.items.${key}`)} subtitle={attribution ?? t(publisherKey)} url={url} />
        ))}
      </ListCard>
    </Screen>
  );
}
