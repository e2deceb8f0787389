/** Questions that resemble a passage but fall under other rules. They are declined. */
export const UNCOVERED_PATTERNS = [
  // Extending a visit, or changing from one, is not the ordinary renewal or change.
  'visit renew !travel !reentry !pending',
  'visit change visa|engineer|student|dependent|japaneseSpouse|skilledWorker',
  // The passages on sponsorship cover neither technical interns nor an employer's or school's certificate.
  'intern bring|dependent spouse|child|family !skilledWorker !visit',
  'eligibility engineer|cook|student|skilledWorker documents|where|how !spouse !child !family !dependent',
  'highlySkilled|jobHunting|intern renew documents !skilledWorker',
  'cook partTime !student !dependent !spouse',
  // No source gives a pay threshold for these statuses, the price of these documents, or a dependent's period.
  'income engineer|cook|skilledWorker fee|requirements !permanent !points !highlySkilled !bring !dependent',
  'fee reentry|residentRecord|taxCertificate|familyRegister|tuberculosis',
  'dependent stay duration|years !permanent !travel !divorce !quit !parent !relative',
  // Cards and contracts that other bodies issue.
  'card lost|reissue insurance|pension|myNumber|student|points !visa',
  'renew insurance|myNumber !visa !unpaid !forgot !documents !certificate !online !residentRecord',
];
