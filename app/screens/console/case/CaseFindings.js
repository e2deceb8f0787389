import { describeFinding } from '@sorotta/domain/check/describeFinding.js';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Grid, Icon, ListCard, ListRow, Section, Text, XStack } from '../../../components/index.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/**
 * The basic check's findings and passed rules. A warning does not block a send, so staff are the last who can act on it.
 *
 * @param {Pick<import('./SharedCasePane.js').SharedCaseProps, 'resolvedCase'> & {
 *   checkResult: import('@sorotta/domain/check/types.js').CheckResult }} props
 * @returns {import('react').ReactNode}
 */
export function CaseFindings({ resolvedCase, checkResult: { errors, warnings, passedRules } }) {
  const { t } = useTranslation('console');
  const language = useLanguage();
  const findings = [...errors, ...warnings];

  function renderFinding(finding, index) {
    const { title, reason } = describeFinding(finding, resolvedCase, language);
    return <ListRow key={index} icon="triangle-alert" tone={finding.severity} title={title} subtitle={reason} />;
  }

  return (
    <>
      {findings.length > 0 ? (
        <Section title={t('review:findings.otherCount', { count: findings.length })} description={t('clientWording')}>
          <ListCard testID="case-findings">{findings.map(renderFinding)}</ListCard>
        </Section>
      ) : (
        <Banner tone="primary" title={t('noFindings')} />
      )}
      {passedRules.length > 0 && (
        <Section title={t('review:passed.title', { count: passedRules.length })}>
          <Card>
            <Grid>
              {passedRules.map(({ code, title }) => (
                <XStack key={code} gap="$sm">
                  <Icon name="circle-check" color="$primary" />
                  <Text variant="secondary" color="$color" flex={1}>
                    {title[language]}
                  </Text>
                </XStack>
              ))}
            </Grid>
          </Card>
        </Section>
      )}
    </>
  );
}
