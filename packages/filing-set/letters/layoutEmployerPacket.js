import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { getPrintedValue } from '@sorotta/domain/fields/formatValue.js';
import { isEmployerFilling } from '@sorotta/domain/fields/sections/employerSections.js';
import { listEmployerRequests } from '@sorotta/domain/letters/employerPacket.js';
import { getPrintedName } from '@sorotta/domain/members/memberNames.js';
import { layoutFlow } from '../layout/flow/layoutFlow.js';
import { layoutForm } from '../layout/layoutForm.js';
import { createProseBlock } from './letterBlocks.js';

function listRequestNotes({ template }, hasEnclosedSheets) {
  return [
    template.code === 'employer-sheets' &&
      hasEnclosedSheets &&
      '同封の用紙にご記入の上、末尾に名称、代表者氏名及び作成年月日をご記載ください。',
    template.preparedBy === 'dispatchHost' && '派遣先にご作成いただく書類です。',
    template.maxAgeMonths && `発行から${template.maxAgeMonths}か月以内のものをお願いいたします。`,
    template.alternatives &&
      ['次のいずれかをお願いいたします。', ...template.alternatives.map(({ ja }) => `・${ja}`)].join('\n'),
  ].filter(Boolean);
}

function buildRequestBlocks(resolvedCase, hasEnclosedSheets) {
  const { procedure, applicant, today } = resolvedCase;
  const { deadline } = procedure.getFilingPeriod(resolvedCase);
  const contacts = [getPrintedValue(resolvedCase, 'phone'), getPrintedValue(resolvedCase, 'email')];
  return [
    { type: 'paragraph', text: formatDate(today, 'ja'), align: 'right' },
    { type: 'paragraph', text: `${getPrintedValue(resolvedCase, 'employerName')}\n人事ご担当者様`.trim(), size: 12 },
    {
      type: 'paragraph',
      text: [getPrintedName(applicant), ...contacts].filter(Boolean).join('\n'),
      align: 'right',
      spaceAfter: 6,
    },
    { type: 'title', text: '在留手続に必要な書類のお願い', spaceAfter: 6 },
    createProseBlock(
      `いつも大変お世話になっております。このたび、出入国在留管理局で「${procedure.title.ja}」の手続を行うことになりました。つきましては、お忙しいところ恐れ入りますが、下記の書類をご用意くださいますようお願い申し上げます。`,
    ),
    ...(deadline
      ? [
          createProseBlock(
            `申請の期限は${formatDate(deadline, 'ja')}です。それまでに余裕をもってお渡しいただけますと幸いです。`,
          ),
        ]
      : []),
    { type: 'paragraph', text: '記', align: 'center', spaceBefore: 3, spaceAfter: 1 },
    ...listEmployerRequests(resolvedCase).flatMap((slot, index) => [
      { type: 'paragraph', marker: `${index + 1}`, indent: 8, text: slot.name.ja, spaceBefore: 1.5 },
      ...listRequestNotes(slot, hasEnclosedSheets).map((text) => ({ type: 'paragraph', text, indent: 12, size: 9 })),
    ]),
    {
      type: 'paragraph',
      text: `様式と最新の案内（出入国在留管理庁）\n${procedure.sourceUrl}`,
      size: 9,
      spaceBefore: 5,
    },
    { type: 'paragraph', text: '以上', align: 'right' },
  ];
}

/**
 * Lays out what the user hands to their employer: a request in Japanese and, if the employer fills them in, its sheets.
 *
 * @param {import('../layout/types.js').LayoutContext} context
 * @returns {import('../layout/types.js').DocumentLayout}
 */
export function layoutEmployerPacket(context) {
  const { resolvedCase, fontSet } = context;
  const formSlot = resolvedCase.documentSlots.find(({ template }) => template.employerSheetIds);
  const sheetPages =
    formSlot && isEmployerFilling(resolvedCase)
      ? layoutForm({ ...formSlot, sheetIds: formSlot.template.employerSheetIds }, context).pages
      : [];
  const requestPages = layoutFlow(buildRequestBlocks(resolvedCase, sheetPages.length > 0), {
    fontSet,
    typeface: 'mincho',
  });
  return { pages: [...requestPages, ...sheetPages] };
}
