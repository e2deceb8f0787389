import Bugsnag from '@bugsnag/expo';

const REDACTED_MESSAGE = '[redacted]';

// An error message may quote an answer, and metadata may hold a rejected value or a request body.
// The error class and the stack frames identify the fault without them.
function redactEvent(event) {
  for (const error of event.errors) {
    error.errorMessage = REDACTED_MESSAGE;
    // The stack parser turns each extra line of a message into a frame without a line number.
    error.stacktrace = error.stacktrace.filter(({ lineNumber }) => lineNumber !== undefined);
  }
  for (const section of Object.keys(event.toJSON().metaData)) {
    event.clearMetadata(section);
  }
  event.breadcrumbs = [];
}

/**
 * Starts Bugsnag. Without `apiKey`, nothing is reported.
 *
 * @param {{ apiKey?: string }} options
 * @returns {import('../types.js').Platform['crashReports']}
 */
export function createCrashReports({ apiKey }) {
  const client = apiKey ? Bugsnag.start({ apiKey, enabledBreadcrumbTypes: [], onError: redactEvent }) : null;
  return {
    setAccountId: (accountId) => client?.setUser(accountId ?? undefined),
    reportError: (error) => client?.notify(error),
  };
}
