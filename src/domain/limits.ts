/** Text limits count Unicode code points, as the server does. */
export const LIMITS = {
  title: 200,
  creator: 200,
  address: 300,
  reason: 1000,
  note: 2000,
  link: 2000,
  personName: 60,
  displayName: 60,
  folderName: 40,
  rankedListName: 40,
  message: 280,
  rankedListItems: 100,
  goalTarget: 1000,
  seasons: 200,
} as const;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateToCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}
