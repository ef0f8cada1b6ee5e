import { Controller, Get } from '@nestjs/common';
import { JsonResponse } from '../common/json-response.decorator.js';
import { BUILT_IN_CATEGORIES, type BuiltInCategory } from './built-in-categories.js';
import { builtInCategoryListSchema } from './categories.dto.js';

@Controller('categories')
export class CategoriesController {
  @Get()
  @JsonResponse(builtInCategoryListSchema)
  listCategories(): readonly BuiltInCategory[] {
    return BUILT_IN_CATEGORIES;
  }
}
