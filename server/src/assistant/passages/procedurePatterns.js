/**
 * The patterns by which a question names each procedure, by procedure code.
 *
 * @type {Record<string, string[]>}
 */
export const PROCEDURE_PATTERNS = {
  'renewal-engineer': ['renew|expire engineer !jobChange !dispatch'],
  'renewal-skilled-labor': ['renew|expire cook'],
  'renewal-dependent': ['renew|expire dependent'],
  'renewal-student': ['renew|expire student'],
  'renewal-specified-skilled': ['renew|expire skilledWorker'],
  'renewal-spouse-of-japanese': ['renew|expire japaneseSpouse'],
  'renewal-spouse-of-permanent-resident': ['renew|expire permanentSpouse'],
  'renewal-long-term-resident': ['renew|expire longTerm'],
  'change-engineer': ['change engineer'],
  'change-highly-skilled': ['change highlySkilled'],
  'change-job-hunting': ['change jobHunting'],
  'change-dependent': ['change dependent'],
  'change-specified-skilled': ['change skilledWorker'],
  'change-spouse': ['change japaneseSpouse|permanentSpouse'],
  'sponsor-dependent': ['bring|eligibility spouse|child|family|dependent !visit'],
  'sponsor-spouse': [
    'bring|eligibility japaneseSpouse|permanentSpouse !visit',
    'bring|eligibility spouse permanent|japanesePerson !visit',
  ],
  'sponsor-newborn': ['newborn visa'],
  'permanent-work': ['permanent work|engineer|cook !card'],
  'permanent-spouse': ['permanent japaneseSpouse|permanentSpouse|spouse|marriage !card !bring !eligibility'],
  'permanent-highly-skilled': ['permanent highlySkilled|points !card', 'permanent highlySkilled points'],
  'family-visit': ['visit'],
  'card-part-time': ['partTime permission'],
  'card-job-change': ['jobChange|quit report !renew'],
  'card-address-notice': ['address|move report'],
  'card-reissue': ['card lost|reissue'],
  'card-validity-renewal': ['card renew validity|permanent'],
  'card-details-change': ['change name|nationality !company'],
};
