import { z } from 'zod';

import { MAX_LENGTH, MAX_QUANTITY } from '@/constants/limits';
import { UNITS } from '@/constants/units';

// Zod measures strings in code points, the unit of MAX_LENGTH.
export const idSchema = z.string().min(1).max(MAX_LENGTH.id);
export const singleLineSchema = z.string().max(MAX_LENGTH.singleLine);
export const noteSchema = z.string().max(MAX_LENGTH.note);
export const draftSchema = z.string().max(MAX_LENGTH.draft);
export const addressSchema = z.string().min(1).max(MAX_LENGTH.address);
export const quantitySchema = z.int().min(1).max(MAX_QUANTITY);
export const unitSchema = z.enum(UNITS);
export const timestampSchema = z.iso.datetime().max(MAX_LENGTH.timestamp);
export const localDateSchema = z.iso.date();
