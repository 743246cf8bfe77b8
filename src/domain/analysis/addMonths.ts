/** Adds calendar months. A day that the resulting month lacks becomes that month's last day. */
export function addMonths(isoDate: string, monthCount: number): string {
  const [year, month, day] = isoDate.split('-').map(Number);
  const monthIndex = month - 1 + monthCount;
  const timestamp = Math.min(Date.UTC(year, monthIndex, day), Date.UTC(year, monthIndex + 1, 0));
  return new Date(timestamp).toISOString().slice(0, 10);
}
