import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { CATEGORY_TYPES } from '../common/enums.js';
import { JsonResponse } from '../common/json-response.decorator.js';
import { BUILT_IN_CATEGORIES, type BuiltInCategory } from './built-in-categories.js';

const builtInCategorySchema = z
  .object({
    id: z.uuid(),
    key: z.enum(BUILT_IN_CATEGORIES.map(({ key }) => key)),
    parentId: z.uuid().nullable(),
    type: z.enum(CATEGORY_TYPES),
  })
  .meta({ id: 'BuiltInCategory' });

@Controller('categories')
export class CategoriesController {
  @Get()
  @JsonResponse(z.array(builtInCategorySchema))
  listCategories(): readonly BuiltInCategory[] {
    return BUILT_IN_CATEGORIES;
  }
}
