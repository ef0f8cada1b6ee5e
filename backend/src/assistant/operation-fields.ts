import { z } from 'zod';

// These schemas also become a model server's grammar, so patterns are anchored and use [0-9].

export const decimalStringSchema = z.string().regex(/^[0-9]{1,16}(\.[0-9]{1,4})?$/);
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);
export const calendarDateSchema = z.string().regex(/^[0-9]{4}-[0-9]{2}-[0-9]{2}$/);
export const localTimeSchema = z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/);
export const nameSchema = z.string().min(1).max(80);

/** The key of a built-in category, or the id of one of the user's own. */
export const categoryReferenceSchema = z.string().min(1).max(40);

/** The id of a row in the interpreter's context. */
export const contextIdSchema = z.string().min(1).max(40);
