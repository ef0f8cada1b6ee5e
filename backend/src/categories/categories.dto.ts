import { z } from 'zod';
import { CATEGORY_TYPES } from '../common/enums.js';
import { BUILT_IN_CATEGORIES } from './built-in-categories.js';

const builtInCategorySchema = z
  .object({
    id: z.uuid(),
    key: z.enum(BUILT_IN_CATEGORIES.map(({ key }) => key)),
    parentId: z.uuid().nullable(),
    type: z.enum(CATEGORY_TYPES),
  })
  .meta({ id: 'BuiltInCategory' });

export const builtInCategoryListSchema = z.array(builtInCategorySchema);
