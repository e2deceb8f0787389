import { act, render } from '@testing-library/react-native';
import { createTestServices } from '../test/createTestServices.js';
import { useResolvedField } from './useResolvedCase.js';
import { ServicesProvider } from './useServices.js';

async function renderEveryField() {
  const services = await createTestServices({
    members: [{ id: 'an', relation: 'self', familyName: 'Nguyễn' }],
    cases: [{ id: 'draft', procedureCode: 'renewal-engineer', memberId: 'an' }],
  });
  const { fields } = services.caseViews.getResolvedCase('draft');
  const onRender = jest.fn();
  function FieldProbe({ fieldKey }) {
    onRender(fieldKey, useResolvedField('draft', fieldKey)?.rawValue);
    return null;
  }
  const probes = [...fields.keys()].map((fieldKey) => <FieldProbe key={fieldKey} fieldKey={fieldKey} />);
  render(<ServicesProvider services={services}>{probes}</ServicesProvider>);
  onRender.mockClear();
  return { services, fields, onRender };
}

test('re-renders only the field that a keystroke changes', async () => {
  const { services, fields, onRender } = await renderEveryField();

  act(() => services.actions.setFieldValue('draft', fields.get('passportNumber'), 'C1'));

  expect(onRender.mock.calls).toEqual([['passportNumber', 'C1']]);
});

test('returns undefined once the case is deleted', async () => {
  const { services, onRender } = await renderEveryField();

  act(() => services.actions.deleteCase('draft'));

  expect(onRender).toHaveBeenCalledWith('familyName', undefined);
});

test('checks a case once per change, however often it is read', async () => {
  const { caseViews } = (await renderEveryField()).services;

  expect(caseViews.getCheckResult('draft')).toBe(caseViews.getCheckResult('draft'));
});
