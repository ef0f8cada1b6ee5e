import type { ApiSchemas } from '@/lib/api/api-client';

export type Insights = ApiSchemas['Insights'];
export type Tip = ApiSchemas['Tip'];
export type Discovery = ApiSchemas['Discovery'];
export type WeeklySummary = ApiSchemas['WeeklySummary'];
export type WeekFigures = ApiSchemas['WeekFigures'];
export type WeekDetails = ApiSchemas['WeekDetails'];
export type WeekPreview = ApiSchemas['WeekPreview'];
export type MonthlyReport = ApiSchemas['MonthlyReport'];
export type RankingCard = ApiSchemas['RankingCard'];
export type ActiveDay = ApiSchemas['ActiveDay'];
