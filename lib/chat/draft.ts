import { defineLocalValue } from '@/lib/database/local-values';

export const draftValue = defineLocalValue('chat.draft', '');
