import { screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';
import { renderScreen } from '../test/renderScreen.js';
import { Screen } from './Screen.js';
import { useScrollIntoView } from './useScrollIntoView.js';

function SelectedRow() {
  useImperativeHandle(useScrollIntoView(true), () => ({ measureLayout: (ancestor, onSuccess) => onSuccess(0, 900) }));
  return null;
}

test('a row in the sidebar scrolls the sidebar', async () => {
  await renderScreen(<Screen isScrollable={false} sidebar={<SelectedRow />} />);
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 884 })));
});
