import { zodResolver } from '@hookform/resolvers/zod';
import { DAY_FIELDS, SETTING_FIELDS } from '@sorotta/domain/itinerary/planFields.js';
import { MAX_VISIT_DAY_COUNT } from '@sorotta/domain/limits.js';
import { z } from 'zod';
import { createValueSchema } from '../../components/fields/createValueSchema.js';

/** The error codes that this screen words itself. The domain words every other one. */
export const SCREEN_ERROR_CODES = ['required', 'day_count_range'];

const flagSchema = z.string().transform((value) => value === 'yes');

/**
 * Validates the settings form. Its output is a PlanSettings.
 *
 * @param {Record<string, string>} values
 * @param {{ today: string }} context
 * @param {import('react-hook-form').ResolverOptions} options
 * @returns {Promise<import('react-hook-form').ResolverResult>}
 */
export function resolveSettingsForm(values, context, options) {
  const schema = z.object({
    arrivalDate: createValueSchema(SETTING_FIELDS.arrivalDate, context).refine(Boolean, 'required'),
    dayCount: createValueSchema(SETTING_FIELDS.dayCount, context)
      .transform(Number)
      .refine((dayCount) => dayCount >= 1 && dayCount <= MAX_VISIT_DAY_COUNT, 'day_count_range'),
    pace: z.string(),
    isSponsorWorking: flagSchema,
    arrivalAirport: z.string().optional(),
    departureAirport: z.string().optional(),
  });
  return zodResolver(schema)(values, context, options);
}

/**
 * Validates the day form. Its output is a PlanDay with a destination only for a trip.
 *
 * @param {Record<string, string>} values
 * @param {object} context
 * @param {import('react-hook-form').ResolverOptions} options
 * @returns {Promise<import('react-hook-form').ResolverResult>}
 */
export function resolveDayForm(values, context, options) {
  const clearedSchema = z.string().transform(() => '');
  const schema = z.object({
    activity: z.string(),
    destinationId: values.activity === 'trip' ? z.string().refine(Boolean, 'required') : clearedSchema,
    details: createValueSchema(DAY_FIELDS.details, context).refine(
      (text) => values.activity !== 'custom' || text,
      'required',
    ),
    distanceKm: createValueSchema(DAY_FIELDS.distanceKm, context).transform((text) =>
      text ? Number(text) : undefined,
    ),
    overnight: flagSchema,
    lodging: createValueSchema(DAY_FIELDS.lodging, context),
    contact: createValueSchema(DAY_FIELDS.contact, context),
  });
  return zodResolver(schema)(values, context, options);
}
