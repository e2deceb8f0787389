import {
  APPLICANT_SIGNATURE,
  CHANGE_FORM_NAME,
  createApplicationForm,
  RENEWAL_FORM_NAME,
} from '../../documents/templates/applicationForm.js';
import { EMPLOYER_SIGNATURE } from '../../documents/templates/employerDocuments.js';
import { isEmployerFilling } from '../../fields/sections/employerSections.js';

// Every sheet after the first is headed 在留期間更新・在留資格変更用, so a renewal and a change share them.
const EMPLOYER_SHEET_IDS = ['extension-n-employer-1', 'extension-n-employer-2'];

function createFormN(name, firstSheetId) {
  const form = createApplicationForm({
    name,
    sheetIds: (context) => [
      firstSheetId,
      'extension-n-applicant-2',
      ...(isEmployerFilling(context) ? [] : EMPLOYER_SHEET_IDS),
    ],
    signatures: [APPLICANT_SIGNATURE, EMPLOYER_SIGNATURE],
  });
  return { ...form, employerSheetIds: EMPLOYER_SHEET_IDS };
}

export const RENEWAL_FORM_N = createFormN(RENEWAL_FORM_NAME, 'extension-applicant-1');
export const CHANGE_FORM_N = createFormN(CHANGE_FORM_NAME, 'change-applicant-1');
