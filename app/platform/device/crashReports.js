import Bugsnag from '@bugsnag/expo';

const REDACTED_MESSAGE = '[redacted]';

// An error message may quote an answer, and metadata may hold a rejected value or a request body.
// The error class and the stack frames identify the fault without them.
function redactEvent(event) {
  for (const error of event.errors) {
    // The stack parser can take a line of the message for a frame.
    error.stacktrace = error.stacktrace.filter(
      ({ file, lineNumber }) => lineNumber && !error.errorMessage.includes(file),
    );
    error.errorMessage = REDACTED_MESSAGE;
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
