const ROLE_BY_KINSHIP = {
  father: 'parent',
  mother: 'parent',
  fatherInLaw: 'parentInLaw',
  motherInLaw: 'parentInLaw',
  olderBrother: 'olderSibling',
  olderSister: 'olderSibling',
  youngerBrother: 'youngerSibling',
  youngerSister: 'youngerSibling',
};

// RELATIVE_ROLES[a][b] is what b is to a, where a and b are roles relative to the account holder.
const RELATIVE_ROLES = {
  self: { spouse: 'spouse', child: 'child', parent: 'parent' },
  spouse: {
    self: 'spouse',
    child: 'child',
    parent: 'parentInLaw',
    parentInLaw: 'parent',
    olderSibling: 'siblingInLaw',
    youngerSibling: 'siblingInLaw',
  },
  child: {
    self: 'parent',
    spouse: 'parent',
    child: 'sibling',
    parent: 'grandparent',
    parentInLaw: 'grandparent',
    olderSibling: 'parentSibling',
    youngerSibling: 'parentSibling',
  },
  parent: { self: 'child', spouse: 'childInLaw', child: 'grandchild', parent: 'spouse' },
  parentInLaw: { self: 'childInLaw', spouse: 'child', child: 'grandchild', parentInLaw: 'spouse' },
  olderSibling: { self: 'youngerSibling', spouse: 'siblingInLaw', child: 'siblingChild', parent: 'parent' },
  youngerSibling: { self: 'olderSibling', spouse: 'siblingInLaw', child: 'siblingChild', parent: 'parent' },
};

const KINSHIP_BY_ROLE_AND_SEX = {
  spouse: { male: 'husband', female: 'wife' },
  parent: { male: 'father', female: 'mother' },
  parentInLaw: { male: 'fatherInLaw', female: 'motherInLaw' },
  grandparent: { male: 'grandfather', female: 'grandmother' },
  olderSibling: { male: 'olderBrother', female: 'olderSister' },
  youngerSibling: { male: 'youngerBrother', female: 'youngerSister' },
  parentSibling: { male: 'uncle', female: 'aunt' },
  siblingChild: { male: 'nephew', female: 'niece' },
};

function getRole(member) {
  return member.relation === 'other' ? ROLE_BY_KINSHIP[member.kinship] : member.relation;
}

function getRelativeRole(subject, relative) {
  const role = RELATIVE_ROLES[getRole(subject)]?.[getRole(relative)];
  if (role !== 'sibling') return role;
  return relative.birthDate < subject.birthDate ? 'olderSibling' : 'youngerSibling';
}

/**
 * Works out what `relative` is to `subject` from each one's relation to the account holder.
 *
 * @param {import('../cases/types.js').Member} subject
 * @param {import('../cases/types.js').Member} relative
 * @returns {string | undefined} A value of KINSHIP_OPTIONS, or undefined when it does not follow.
 */
export function inferKinship(subject, relative) {
  if (subject.relation === 'self' && relative.relation === 'other') return relative.kinship;
  const role = getRelativeRole(subject, relative);
  return role in KINSHIP_BY_ROLE_AND_SEX ? KINSHIP_BY_ROLE_AND_SEX[role][relative.sex] : role;
}

/**
 * @param {import('../cases/types.js').Member} subject
 * @param {import('../cases/types.js').Member[]} family
 * @returns {import('../cases/types.js').Member | undefined}
 */
export function findSpouse(subject, family) {
  return family.find((member) => getRelativeRole(subject, member) === 'spouse');
}

/**
 * @param {import('../cases/types.js').Member} subject
 * @param {import('../cases/types.js').Member[]} family
 * @returns {import('../cases/types.js').Member[]}
 */
export function findParents(subject, family) {
  return family.filter((member) => getRelativeRole(subject, member) === 'parent');
}

/**
 * @param {import('../cases/types.js').Member} subject
 * @returns {'self' | 'spouse' | 'other'} The relation of `subject`'s spouse to the account holder.
 */
export function inferSpouseRelation({ relation }) {
  return { self: 'spouse', spouse: 'self' }[relation] ?? 'other';
}

/**
 * @param {string | undefined} kinship A value of KINSHIP_OPTIONS.
 * @returns {'male' | 'female' | undefined} Undefined for a kinship that either sex can have.
 */
export function inferSex(kinship) {
  const kinshipPairs = Object.values(KINSHIP_BY_ROLE_AND_SEX);
  return ['male', 'female'].find((sex) => kinshipPairs.some((pair) => pair[sex] === kinship));
}
