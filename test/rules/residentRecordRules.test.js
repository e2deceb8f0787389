import { createAnswerExample, registerRuleExamples } from '../support/ruleExamples.js';

await registerRuleExamples('family-visit', [
  createAnswerExample({
    name: 'a My Number on the resident record',
    expected: 'error my_number_shown inviter-resident-record',
    fieldKey: 'documents.inviter-resident-record.showsMyNumber',
    triggerValue: 'yes',
  }),
  createAnswerExample({
    name: 'an incomplete household',
    expected: 'error household_incomplete inviter-resident-record',
    fieldKey: 'documents.inviter-resident-record.listsWholeHousehold',
    triggerValue: 'no',
  }),
]);
