// The exporter holds 13 MB of fonts or more, so the query cache releases it after a while.
const EXPORTER_LIFETIME_MS = 10 * 60_000;

/**
 * Loads the PDF libraries on first use, so that they stay out of the app's launch.
 *
 * @param {Pick<import('../createServices.js').Services, 'platform' | 'actions' | 'queryClient'>} services
 * @returns {Promise<import('./createExporter.js').Exporter>}
 */
export function loadExporter(services) {
  return services.queryClient.ensureQueryData({
    queryKey: ['exporter'],
    queryFn: async () => (await import('./createExporter.js')).createExporter(services),
    gcTime: EXPORTER_LIFETIME_MS,
  });
}
