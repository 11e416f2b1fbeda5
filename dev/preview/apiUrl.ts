/** The end-to-end tests set `preview.apiUrl`, so that one build works with any server. */
export function getApiUrl(): string {
  return (
    localStorage.getItem('preview.apiUrl') ??
    process.env.EXPO_PUBLIC_API_URL ??
    'http://localhost:8080'
  );
}
