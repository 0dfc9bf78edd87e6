/** User-facing messages by field path, such as "budgetMin" or "searchArea.radiusKm". */
export type FieldErrors = Record<string, string>;
