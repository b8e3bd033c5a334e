import type { NewSession } from '../../src/api/generated';

/** How the app starts. Browser tests pass these in the page's query string. */
export interface LaunchOptions {
  /** The URL that launches the app. */
  link?: string;
  /** Stored on the device before the app starts, as an earlier sign-in would have. */
  session?: NewSession;
}

export function buildLaunchQuery(options: LaunchOptions): string {
  return new URLSearchParams({ launch: JSON.stringify(options) }).toString();
}

export function getLaunchOptions(): LaunchOptions {
  return JSON.parse(new URLSearchParams(location.search).get('launch') ?? '{}') as LaunchOptions;
}
