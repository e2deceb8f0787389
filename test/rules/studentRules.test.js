import { createAnswerExample, registerRuleExamples } from '../support/ruleExamples.js';

await registerRuleExamples('renewal-student', [
  {
    name: 'two jobs that total 29 hours',
    expected: 'warning part_time_hours_exceeded partTimeJobs.002.weeklyHours',
    trigger: { answers: { 'partTimeJobs.002.weeklyHours': '7' } },
    nearMiss: { answers: { 'partTimeJobs.002.weeklyHours': '6' } },
  },
  createAnswerExample({
    name: 'a job without permission',
    expected: 'warning part_time_without_permission hasPartTimePermission',
    fieldKey: 'hasPartTimePermission',
    triggerValue: 'no',
  }),
  {
    name: 'a job whose permission is not requested again',
    expected: 'warning part_time_permission_not_requested isPartTimePermissionRequested',
    trigger: { answers: { isPartTimePermissionRequested: 'no' } },
    nearMiss: { answers: { isPartTimePermissionRequested: 'no', hasPartTimeJob: 'no' } },
  },
]);

await registerRuleExamples('card-part-time', [
  {
    name: 'a planned job of 29 hours',
    expected: 'warning part_time_hours_exceeded weeklyHours',
    trigger: { answers: { weeklyHours: '29' } },
    nearMiss: { answers: { weeklyHours: '28' } },
  },
]);
