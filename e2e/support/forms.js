import { MEMBER_FIELDS } from '@sorotta/domain/members/memberFields.js';
import { capitalizeText } from '@sorotta/domain/text/capitalizeText.js';

/** Enters `value` in a field of the visible screen, with the control that the field's type has. */
export async function fillField({ page, localize }, { fieldKey, field, options = field.options }, value) {
  const container = page.getByTestId(`field-${fieldKey}`).filter({ visible: true }).last();
  await container.waitFor();
  if (field.type === 'toggle') {
    await container.getByRole('switch').setChecked(value === 'yes');
  } else if (options) {
    const labels = value.split(',').map((item) => localize(options.find((option) => option.value === item).label));
    await selectOptions(page, container, labels, field.type === 'multiChoice');
  } else {
    const texts = field.type === 'date' || field.type === 'yearMonth' ? value.split('-') : [value];
    for (const [index, text] of texts.entries()) {
      await container.getByRole('textbox').nth(index).fill(text);
    }
  }
}

async function selectOptions(page, container, labels, isMultiple) {
  const hasPicker = await container.getByRole('button').isVisible();
  const optionList = hasPicker ? page.getByRole('dialog') : container;
  if (hasPicker) {
    await container.getByRole('button').click();
  }
  for (const label of labels) {
    if (await optionList.getByRole('textbox').isVisible()) {
      await optionList.getByRole('textbox').fill(label);
    }
    await optionList.getByText(capitalizeText(label), { exact: true }).last().click();
  }
  if (hasPicker && isMultiple) {
    await optionList.getByRole('button').last().click();
  }
}

/** Fills in the open member form with the properties of `member`, and saves it. */
export async function submitMemberForm(device, member) {
  for (const [fieldKey, field] of Object.entries(MEMBER_FIELDS)) {
    if (member[fieldKey]) {
      await fillField(device, { fieldKey, field }, member[fieldKey]);
    }
  }
  await device.page.getByRole('button', { name: device.t('common:save'), exact: true }).click();
}
