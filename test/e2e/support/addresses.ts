let callCount = 0;

export const getAppUrl = () => String(process.env.E2E_APP_URL);

/** Rotates through the API processes, so that consecutive clients talk to different ones. */
export function getNextApiUrl(): string {
  const apiUrls = String(process.env.E2E_API_URLS).split(',');
  return String(apiUrls[callCount++ % apiUrls.length]);
}
