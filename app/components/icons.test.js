import { PROCEDURES } from '@sorotta/domain/procedures/index.js';
import { ICONS } from './icons.js';

test('the registry has the icon of every section', () => {
  const iconNames = PROCEDURES.flatMap(({ sections }) => sections.map(({ icon }) => icon));

  expect(iconNames.filter((name) => !ICONS[name])).toEqual([]);
});
