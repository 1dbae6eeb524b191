export function formatResponseTime(responseMs: number): string {
  return `${(responseMs / 1000).toFixed(1)} s`;
}
