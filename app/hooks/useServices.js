import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';

const DATE_REFRESH_INTERVAL_MILLISECONDS = 60_000;

const ServicesContext = createContext(null);

/**
 * Provides `services` to the hooks below it, and keeps the date current while it is mounted.
 *
 * @param {{ services: import('../services/createServices.js').Services, children: import('react').ReactNode }} props
 * @returns {import('react').ReactElement}
 */
export function ServicesProvider({ services, children }) {
  useEffect(() => {
    const timer = setInterval(services.environment.refreshToday, DATE_REFRESH_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

/**
 * @returns {import('../services/createServices.js').Services}
 */
export function useServices() {
  return useContext(ServicesContext);
}
