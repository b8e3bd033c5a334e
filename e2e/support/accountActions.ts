import type { Page } from '@playwright/test';

export function locateButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function locateField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function fillCredentials(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await locateField(page, 'E-mail').fill(email);
  await locateField(page, 'Password').fill(password);
}

export async function signInWithPassword(
  page: Page,
  credentials: { email: string; password: string },
) {
  await fillCredentials(page, credentials);
  await locateButton(page, 'Sign in').click();
}

export async function requestLink(
  page: Page,
  email: string,
  buttonName = 'E-mail me a magic link',
) {
  await locateField(page, 'E-mail').fill(email);
  await locateButton(page, buttonName).click();
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
}
