export const OTHER_EXPENSE = {
  key: 'other_expense',
  serial: 2000,
  type: 'expense',
  parentKey: null,
  icon: 'more-horiz',
  hue: 'slate',
} as const;

// The serial numbers make the same ids as the server's. Never change or reuse one.
// prettier-ignore
export const BUILT_IN_CATEGORIES = [
  { key: 'eating_out', serial: 100, type: 'expense', parentKey: null, icon: 'restaurant', hue: 'orange' },
  { key: 'restaurant', serial: 101, type: 'expense', parentKey: 'eating_out', icon: 'restaurant-menu', hue: 'orange' },
  { key: 'coffee', serial: 102, type: 'expense', parentKey: 'eating_out', icon: 'local-cafe', hue: 'orange' },
  { key: 'bar', serial: 103, type: 'expense', parentKey: 'eating_out', icon: 'local-bar', hue: 'orange' },
  { key: 'food_delivery', serial: 104, type: 'expense', parentKey: 'eating_out', icon: 'delivery-dining', hue: 'orange' },
  { key: 'groceries', serial: 200, type: 'expense', parentKey: null, icon: 'shopping-basket', hue: 'green' },
  { key: 'transport', serial: 300, type: 'expense', parentKey: null, icon: 'directions-bus', hue: 'cyan' },
  { key: 'fuel', serial: 301, type: 'expense', parentKey: 'transport', icon: 'local-gas-station', hue: 'cyan' },
  { key: 'public_transport', serial: 302, type: 'expense', parentKey: 'transport', icon: 'train', hue: 'cyan' },
  { key: 'taxi', serial: 303, type: 'expense', parentKey: 'transport', icon: 'local-taxi', hue: 'cyan' },
  { key: 'parking', serial: 304, type: 'expense', parentKey: 'transport', icon: 'local-parking', hue: 'cyan' },
  { key: 'car_maintenance', serial: 400, type: 'expense', parentKey: null, icon: 'car-repair', hue: 'yellow' },
  { key: 'housing', serial: 500, type: 'expense', parentKey: null, icon: 'home', hue: 'blue' },
  { key: 'rent', serial: 501, type: 'expense', parentKey: 'housing', icon: 'vpn-key', hue: 'blue' },
  { key: 'home_repair', serial: 502, type: 'expense', parentKey: 'housing', icon: 'handyman', hue: 'blue' },
  { key: 'furniture', serial: 503, type: 'expense', parentKey: 'housing', icon: 'chair', hue: 'blue' },
  { key: 'bills', serial: 600, type: 'expense', parentKey: null, icon: 'receipt-long', hue: 'indigo' },
  { key: 'utilities', serial: 601, type: 'expense', parentKey: 'bills', icon: 'bolt', hue: 'indigo' },
  { key: 'internet_phone', serial: 602, type: 'expense', parentKey: 'bills', icon: 'wifi', hue: 'indigo' },
  { key: 'insurance', serial: 603, type: 'expense', parentKey: 'bills', icon: 'shield', hue: 'indigo' },
  { key: 'health', serial: 700, type: 'expense', parentKey: null, icon: 'favorite', hue: 'pink' },
  { key: 'pharmacy', serial: 701, type: 'expense', parentKey: 'health', icon: 'local-pharmacy', hue: 'pink' },
  { key: 'doctor', serial: 702, type: 'expense', parentKey: 'health', icon: 'medical-services', hue: 'pink' },
  { key: 'fitness', serial: 800, type: 'expense', parentKey: null, icon: 'fitness-center', hue: 'teal' },
  { key: 'shopping', serial: 900, type: 'expense', parentKey: null, icon: 'shopping-bag', hue: 'purple' },
  { key: 'clothing', serial: 901, type: 'expense', parentKey: 'shopping', icon: 'checkroom', hue: 'purple' },
  { key: 'electronics', serial: 902, type: 'expense', parentKey: 'shopping', icon: 'devices', hue: 'purple' },
  { key: 'entertainment', serial: 1000, type: 'expense', parentKey: null, icon: 'local-activity', hue: 'teal' },
  { key: 'subscriptions', serial: 1100, type: 'expense', parentKey: null, icon: 'subscriptions', hue: 'pink' },
  { key: 'travel', serial: 1200, type: 'expense', parentKey: null, icon: 'luggage', hue: 'cyan' },
  { key: 'flights', serial: 1201, type: 'expense', parentKey: 'travel', icon: 'flight', hue: 'cyan' },
  { key: 'lodging', serial: 1202, type: 'expense', parentKey: 'travel', icon: 'hotel', hue: 'cyan' },
  { key: 'education', serial: 1300, type: 'expense', parentKey: null, icon: 'school', hue: 'indigo' },
  { key: 'personal_care', serial: 1400, type: 'expense', parentKey: null, icon: 'spa', hue: 'purple' },
  { key: 'gifts', serial: 1500, type: 'expense', parentKey: null, icon: 'card-giftcard', hue: 'yellow' },
  { key: 'children', serial: 1600, type: 'expense', parentKey: null, icon: 'child-care', hue: 'orange' },
  { key: 'pets', serial: 1700, type: 'expense', parentKey: null, icon: 'pets', hue: 'brown' },
  { key: 'tax_payment', serial: 1800, type: 'expense', parentKey: null, icon: 'request-quote', hue: 'brown' },
  { key: 'fees', serial: 1900, type: 'expense', parentKey: null, icon: 'percent', hue: 'slate' },
  OTHER_EXPENSE,
  { key: 'salary', serial: 5100, type: 'income', parentKey: null, icon: 'payments', hue: 'income' },
  { key: 'freelance', serial: 5200, type: 'income', parentKey: null, icon: 'work', hue: 'income' },
  { key: 'gift_income', serial: 5300, type: 'income', parentKey: null, icon: 'redeem', hue: 'income' },
  { key: 'refund', serial: 5400, type: 'income', parentKey: null, icon: 'undo', hue: 'income' },
  { key: 'investment', serial: 5500, type: 'income', parentKey: null, icon: 'trending-up', hue: 'income' },
  { key: 'other_income', serial: 5600, type: 'income', parentKey: null, icon: 'savings', hue: 'income' },
] as const;

export type BuiltInCategoryKey = (typeof BUILT_IN_CATEGORIES)[number]['key'];

export const BUILT_IN_CATEGORY_IDS = Object.fromEntries(
  BUILT_IN_CATEGORIES.map(({ key, serial }) => [
    key,
    `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`,
  ]),
) as Record<BuiltInCategoryKey, string>;
