import { usePreferences } from './hooks/usePreferences.js';
import { ServicesProvider, useServices } from './hooks/useServices.js';
import { useSession } from './hooks/useSession.js';
import { LanguageProvider } from './i18n/LanguageProvider.js';
import { FontProvider } from './theme/FontProvider.js';
import { UiProvider } from './UiProvider.js';

function SessionProviders(props) {
  const { platform } = useServices();
  const { status, accountId } = useSession();
  const language = usePreferences((preferences) => preferences.language);
  if (status === 'loading') {
    return null;
  }
  // The key discards one account's navigation state and open dialogs when its session ends.
  return (
    <LanguageProvider language={language} onError={platform.crashReports.reportError}>
      <FontProvider>
        <UiProvider key={accountId} {...props} />
      </FontProvider>
    </LanguageProvider>
  );
}

/**
 * Provides everything that a screen needs, once the session and the fonts have loaded. Other props go to the
 * navigation container.
 *
 * @param {Parameters<typeof UiProvider>[0] & { services: import('./services/createServices.js').Services }} props
 * @returns {import('react').ReactNode}
 */
export function AppProviders({ services, ...props }) {
  return (
    <ServicesProvider services={services}>
      <SessionProviders {...props} />
    </ServicesProvider>
  );
}
