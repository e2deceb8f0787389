import { readCard } from './card/readCard.js';
import { padBox, rotateBox } from './ocr/geometry.js';
import { findTextRegion, scanPage } from './ocr/scanPage.js';
import { hasMrzFillers, readPassport } from './passport/readPassport.js';
import { mergeBoxes } from './text/rows.js';

/**
 * @typedef {object} DocumentRead
 * @property {'residenceCard' | 'residenceCardBack' | 'passport' | null} documentType Null when none was found.
 * @property {Record<string, string>} fields Normalised values by Member field name. A doubtful field is absent.
 */

/**
 * @typedef {object} PageRead
 * @property {DocumentRead['documentType']} documentType
 * @property {Record<string, string | undefined>} fields
 * @property {import('./ocr/types.js').Box[]} boxes The lines that mark the document's extent on the page.
 */

// The detector's resolutions, in pixels, for finding the text and then for separating its lines.
const FIRST_PASS = { searchSideLength: 640, scanSideLength: 960 };
const SECOND_PASS = { searchSideLength: 1440, scanSideLength: 1216 };
const DOCUMENT_MARGIN_RATIO = 0.12;

/** A second pass runs when one of these is missing. */
const ESSENTIAL_FIELD_NAMES = {
  residenceCard: ['fullName', 'birthDate', 'cardNumber', 'cardExpiry'],
  residenceCardBack: [],
  passport: ['fullName', 'birthDate', 'passportNumber', 'passportExpiry'],
};

function getDocumentRegion(boxes, pageAngle) {
  const bounds = mergeBoxes(boxes);
  return rotateBox(padBox(bounds, DOCUMENT_MARGIN_RATIO * bounds.width), pageAngle);
}

// The order affects only the time: the likelier reader goes first.
async function readPage(page, { postalTable, today }) {
  if (await hasMrzFillers(page)) return (await readPassport(page, today)) ?? readCard(page, postalTable);
  return (await readCard(page, postalTable)) ?? readPassport(page, today);
}

async function runPass(image, context, { searchSideLength, scanSideLength, knownRegion }) {
  const { engine } = context;
  const region = knownRegion ?? (await findTextRegion(engine, image, searchSideLength));
  if (!region) return null;
  const page = await scanPage(engine, image, region, scanSideLength);
  const pageRead = await readPage(page, context);
  if (!pageRead) return null;
  return {
    documentType: pageRead.documentType,
    fields: Object.fromEntries(Object.entries(pageRead.fields).filter(([, value]) => value)),
    region: getDocumentRegion(pageRead.boxes, region.angle),
  };
}

// A field on which the passes disagree is dropped.
function mergeFields(firstFields, secondFields) {
  const entries = Object.entries({ ...firstFields, ...secondFields });
  const { familyName, givenName, ...otherFields } = Object.fromEntries(
    entries.filter(([fieldName, value]) => (firstFields[fieldName] ?? value) === value),
  );
  const isNameConsistent = familyName && [familyName, givenName].join(' ').trim() === otherFields.fullName;
  return isNameConsistent ? { ...otherFields, familyName, ...(givenName && { givenName }) } : otherFields;
}

/**
 * Reads the residence card or passport in `image`.
 *
 * @param {import('./ocr/types.js').RasterImage} image
 * @param {object} context
 * @param {import('./ocr/ocrEngine.js').OcrEngine} context.engine
 * @param {import('@sorotta/domain/postal/postalTable.js').PostalTable} context.postalTable
 * @param {string} context.today ISO date.
 * @returns {Promise<DocumentRead>}
 */
export async function readDocument(image, context) {
  const first = await runPass(image, context, FIRST_PASS);
  const isComplete = first && ESSENTIAL_FIELD_NAMES[first.documentType].every((fieldName) => first.fields[fieldName]);
  const second = isComplete ? null : await runPass(image, context, { ...SECOND_PASS, knownRegion: first?.region });

  const { documentType = null, fields = {} } = first ?? second ?? {};
  return { documentType, fields: second?.documentType === documentType ? mergeFields(fields, second.fields) : fields };
}
