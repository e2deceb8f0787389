import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen.js';
import { SampleImage } from './SampleImage.js';

const typeSource = readFileSync(require.resolve('@sorotta/domain/documents/types.js'), 'utf8');
const SAMPLE_NAMES = typeSource.match(/\{([^}]+)\} SampleImage/)[1].match(/[a-z-]+/g);

test.each([...SAMPLE_NAMES, 'residence-card-back'])('draws %s with the specimen mark', async (name) => {
  await renderScreen(<SampleImage name={name} size={64} />);

  expect(screen.UNSAFE_getAllByProps({ children: '見本' })).not.toHaveLength(0);
});
