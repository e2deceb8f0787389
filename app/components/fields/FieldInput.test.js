import { FIELD_TYPES } from '@sorotta/domain/fields/normalizeValue.js';
import { MEMBER_FIELDS } from '@sorotta/domain/members/memberFields.js';
import { createLocalizedText } from '@sorotta/domain/text/localizedText.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen.js';
import { FieldInput } from './FieldInput.js';

const label = createLocalizedText(() => 'Question');
const OPTIONS = ['a', 'b'].map((value) => ({ value, label: createLocalizedText(() => `Option ${value}`) }));

async function renderInput(definition, { language, ...props } = {}) {
  const onChange = jest.fn();
  await renderScreen(
    <FieldInput field={{ key: 'question', ...definition, label }} value="" onChange={onChange} {...props} />,
    { language },
  );
  return onChange;
}

test.each(FIELD_TYPES)('a %s field has a control with an accessible name', async (type) => {
  await renderInput({ type, options: /choice/i.test(type) ? OPTIONS : undefined });

  const controls = [
    ...screen.queryAllByLabelText(/^Question/),
    ...screen.queryAllByRole('switch', { name: 'Question' }),
  ];
  expect(controls).not.toHaveLength(0);
});

test('a date keeps its parts in position while incomplete', async () => {
  const onChange = await renderInput({ type: 'date' }, { value: '1962--' });

  fireEvent.changeText(screen.getByLabelText('Question: Day'), '5');

  expect(onChange).toHaveBeenCalledWith('1962--5');
});

test('a whole date pasted into one part replaces the value', async () => {
  const onChange = await renderInput({ type: 'date' }, { value: '1962-03-15' });

  fireEvent.changeText(screen.getByLabelText('Question: Year'), '令和9年1月8日');

  expect(onChange).toHaveBeenCalledWith('令和9年1月8日');
});

test('a multiChoice field joins the selected values', async () => {
  const onChange = await renderInput({ type: 'multiChoice', options: OPTIONS }, { value: 'a' });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Option b' }));

  expect(onChange).toHaveBeenCalledWith('a,b');
});

test('an unanswered yesNo field selects neither option', async () => {
  await renderInput({ type: 'yesNo' });

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
});

test('selecting the answer of an optional choice again clears it', async () => {
  const onChange = await renderInput({ type: 'choice', options: OPTIONS }, { value: 'a', isRequired: false });

  fireEvent.press(screen.getByRole('radio', { name: 'Option a' }));

  expect(onChange).toHaveBeenCalledWith('');
});

test.each(['duc', 'ドイツ', 'germ'])('the picker finds Đức by "%s" and shows its Japanese name', async (query) => {
  const onChange = await renderInput(MEMBER_FIELDS.nationality, { language: 'vi' });

  fireEvent.press(screen.getByRole('button'));
  fireEvent.changeText(screen.getByLabelText('Tìm kiếm'), query);
  fireEvent.press(await screen.findByText('ドイツ'));

  expect(onChange).toHaveBeenCalledWith('DEU');
});
