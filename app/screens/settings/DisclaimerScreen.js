import { useTranslation } from 'react-i18next';
import { ListCard, Screen, Section } from '../../components/index.js';
import { LinkRow } from './LinkRow.js';
import { NoticeCard } from './NoticeCard.js';

const OFFICIAL_LINKS = [
  { key: 'agency', japaneseName: '出入国在留管理庁', url: 'https://www.moj.go.jp/isa/' },
  { key: 'bureaus', japaneseName: '地方出入国在留管理官署', url: 'https://www.moj.go.jp/isa/about/region/index.html' },
  { key: 'visas', japaneseName: '外務省', url: 'https://www.mofa.go.jp/j_info/visit/visa/index.html' },
  { key: 'law', japaneseName: '出入国管理及び難民認定法', url: 'https://laws.e-gov.go.jp/law/326CO0000000319' },
];

/**
 * @returns {import('react').ReactNode}
 */
export function DisclaimerScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen testID="disclaimer-screen" title={t('disclaimer.title')}>
      <NoticeCard icon="landmark" textKey="disclaimer.parts.independent" />
      <NoticeCard icon="list-checks" textKey="disclaimer.parts.verify" />
      <NoticeCard icon="scale" textKey="disclaimer.parts.advice" />
      <Section title={t('disclaimer.linksTitle')}>
        <ListCard>
          {OFFICIAL_LINKS.map(({ key, ...link }) => (
            <LinkRow key={key} title={t(`disclaimer.links.${key}`)} {...link} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
