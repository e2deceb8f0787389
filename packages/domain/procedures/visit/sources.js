/** MOFA's list of documents for a single-entry short-stay visa (April 2025), with its notes on each form. */
export const DOCUMENT_LIST_URL = 'https://www.mofa.go.jp/mofaj/files/000472950.pdf';
export const VISA_FORM_SOURCE = 'The visa application form and the schedule of stay';
